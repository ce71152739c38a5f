import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Chip from '../../components/Chip';
import { useMe } from '../../hooks/useLocal';
import { isSharing, setSharing } from '../../services/position/sharing';
import { tell, warn } from '../../services/platform/toast';
import { HAS_BACKGROUND } from '../../services/platform/tracker';
import { usePosition } from '../../stores/position.store';
import BackgroundLocationDialog from './BackgroundLocationDialog';

/** A chip on the map, and in Settings another `Control`. */
const SharingToggle = ({ Control = Chip }) => {
  const member = useMe();
  const sharing = usePosition((device) => isSharing({ member }, device));
  const [explaining, setExplaining] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: setSharing,
    onSuccess: (_, on) => {
      tell(on ? 'Admins and editors can see where you are.' : 'Your position is no longer shared.');
      setExplaining(on && HAS_BACKGROUND && usePosition.getState().access !== 'always');
    },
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
        onPress={() => mutate(!sharing)}
      />
      {explaining && <BackgroundLocationDialog onClose={() => setExplaining(false)} />}
    </>
  );
};

export default SharingToggle;
