import { LIMITS } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Chip from '../../components/Chip';
import { useMe } from '../../hooks/useLocal';
import { isSharing, startSharing, stopSharing } from '../../services/position/sharing';
import { tell, warn } from '../../services/platform/toast';
import { HAS_BACKGROUND } from '../../services/platform/tracker';
import { usePosition } from '../../stores/position.store';
import BackgroundLocationDialog from './BackgroundLocationDialog';

export const STOP_UNSENT = `This device has stopped sharing. Until it reaches the server, others can see your last position for up to ${LIMITS.positionAgeMin} minutes.`;

/** A chip on the map, and in Settings another `Control`. */
const SharingToggle = ({ Control = Chip }) => {
  const member = useMe();
  const sharing = usePosition((device) => isSharing({ member }, device));
  const [explaining, setExplaining] = useState(false);
  const start = async () => {
    await startSharing();
    tell('Admins and editors can see where you are.');
    setExplaining(HAS_BACKGROUND && usePosition.getState().access !== 'always');
  };
  const stop = async () => ((await stopSharing()) ? tell('Your position is no longer shared.') : warn(STOP_UNSENT));
  const { mutate, isPending } = useMutation({
    mutationFn: (change) => change(),
    onError: ({ message }) => warn(message),
  });
  return (
    <>
      <Control
        role="switch"
        label="Share my position"
        title={sharing ? 'Sharing position' : 'Share my position'}
        icon={sharing ? 'radio' : 'radio-outline'}
        selected={sharing}
        disabled={isPending}
        onPress={() => mutate(sharing ? stop : start)}
      />
      {explaining && <BackgroundLocationDialog onClose={() => setExplaining(false)} />}
    </>
  );
};

export default SharingToggle;
