import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { askForLocation } from '../../services/position/position';
import { isStopUnsent } from '../../services/position/sharing';
import { HAS_BACKGROUND } from '../../services/platform/tracker';
import { isGranted, usePosition } from '../../stores/position.store';
import { colours } from '../../theme';
import BackgroundLocationDialog from '../shared/BackgroundLocationDialog';
import SharingToggle, { STOP_UNSENT } from '../shared/SharingToggle';
import PermissionBanner from './PermissionBanner';
import Refused from './Refused';

const BackgroundOffer = () => {
  const [step, setStep] = useState(null);
  return (
    <>
      <Text kind="secondary">
        Sharing and proximity alerts stop when you leave the app. To keep them going, allow precise location all the
        time.
      </Text>
      <Button look="secondary" title="Allow background location" onPress={() => setStep('explaining')} />
      {step === 'explaining' && <BackgroundLocationDialog onClose={(asked) => setStep(asked ? 'asked' : null)} />}
      {step === 'asked' && <Refused />}
    </>
  );
};

const LocationSettings = () => {
  const access = usePosition((position) => position.access);
  const isStopping = usePosition(isStopUnsent);
  return (
    <Card title="Location">
      <SharingToggle Control={SwitchRow} />
      <Text kind="secondary">
        {`While this is on, admins and editors see where this device is${access === 'always' ? ', even with the app closed' : ''}.`}
      </Text>
      <Notice colour={colours.warning}>{isStopping && STOP_UNSENT}</Notice>
      {access && !isGranted(access) && (
        <PermissionBanner
          effect="This app is not allowed to use your location, so proximity alerts are off, your position is not shared and visits are saved as unverified."
          action="Allow location"
          ask={askForLocation}
        />
      )}
      {HAS_BACKGROUND && access === 'foreground' && <BackgroundOffer />}
    </Card>
  );
};

export default LocationSettings;
