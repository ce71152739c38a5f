import Button from '../../components/Button';
import Card from '../../components/Card';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { askForNotifications, setAlertsWanted } from '../../services/alerts';
import { notifier } from '../../services/alerts/notifier';
import { warn } from '../../services/platform/toast';
import { browser } from '../../services/platform/browser';
import { useAlerts } from '../../stores/alerts.store';
import PermissionBanner from './PermissionBanner';

const AlertSettings = () => {
  const { wanted, allowed } = useAlerts();
  const toggle = () => setAlertsWanted(!wanted).catch(() => warn('The setting could not be changed. Try again.'));
  return (
    <Card title="Alerts">
      <SwitchRow label="Notifications" icon="notifications-outline" selected={Boolean(wanted)} onPress={toggle} />
      <Text kind="secondary">
        For task reminders, new tasks and nearby sites with your open tasks.
        {browser && ' In a browser they show only while this page is open.'}
      </Text>
      {wanted && !allowed && (
        <PermissionBanner
          effect="This app may not show notifications, so you get no reminders or proximity alerts."
          action="Allow notifications"
          ask={askForNotifications}
        />
      )}
      {wanted && allowed && notifier.mayBeLate() && (
        <>
          <Text kind="secondary">Unless you allow “Alarms & reminders”, Android can show a reminder an hour late.</Text>
          <Button look="secondary" title="Allow exact reminders" onPress={notifier.askForExactAlarms} />
        </>
      )}
    </Card>
  );
};

export default AlertSettings;
