import { useMutation } from '@tanstack/react-query';
import Chip from '../../components/Chip';
import { setSharing } from '../../services/live-position';
import { tell, warn } from '../../services/toast';
import { useSession } from '../../stores/session.store';

const SharingToggle = () => {
  const sharing = useSession(({ member }) => Boolean(member?.sharingLocation));
  const { mutate, isPending } = useMutation({
    mutationFn: setSharing,
    onSuccess: (_, on) => tell(on ? 'Admins and editors can see where you are.' : 'Your position is no longer shared.'),
    onError: ({ message }) => warn(message),
  });
  return (
    <Chip
      role="switch"
      label="Share my position"
      title={sharing ? 'Sharing position' : 'Share my position'}
      icon={sharing ? 'radio' : 'radio-outline'}
      selected={sharing}
      disabled={isPending}
      onPress={() => mutate(!sharing)}
    />
  );
};

export default SharingToggle;
