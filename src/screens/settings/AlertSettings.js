import { useState } from 'react';
import { Linking } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { askForBackground, askForLocation, setAlertsWanted } from '../../services/alerts';
import { HAS_FENCES } from '../../services/alerts/fences';
import { warn } from '../../services/toast';
import { useAlerts } from '../../stores/alerts.store';

const AlertSettings = () => {
  const { wanted, notifications, location, background } = useAlerts();
  const [asked, setAsked] = useState(false);
  const on = Boolean(wanted && notifications);
  const attempt = (change) => () =>
    change().then(
      () => setAsked(true),
      () => warn('The alert setting could not be changed. Try again.'),
    );
  const blocked = asked && wanted && !notifications;
  return (
    <Card title="Alerts">
      <Text kind="secondary">
        {`Notifications are ${on ? 'on' : 'off'} for task reminders, new tasks and nearby sites with your open tasks.`}
      </Text>
      {!HAS_FENCES && <Text kind="secondary">In a browser they show only while this page is open.</Text>}
      <Button
        look="secondary"
        title={`Turn notifications ${on ? 'off' : 'on'}`}
        onPress={attempt(() => setAlertsWanted(!on))}
      />
      {blocked && <Notice>Notifications are blocked. Allow them in the phone’s settings.</Notice>}
      {on && !location && (
        <>
          <Notice>Proximity alerts are off because this app may not use your location.</Notice>
          <Button look="secondary" title="Allow location" onPress={attempt(askForLocation)} />
        </>
      )}
      {on && location && HAS_FENCES && !background && (
        <>
          <Text kind="secondary">
            To get proximity alerts while the app is closed, allow precise location all the time. Alerts do not send
            your position to anyone.
          </Text>
          <Button look="secondary" title="Allow background location" onPress={attempt(askForBackground)} />
        </>
      )}
      {HAS_FENCES && asked && wanted && !(on && background) && (
        <Button look="link" title="Open phone settings" onPress={() => Linking.openSettings()} />
      )}
    </Card>
  );
};

export default AlertSettings;
