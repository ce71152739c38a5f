import { counted } from '@field-service/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import Confirm from '../../components/Confirm';
import { signOut } from '../../services/session/session';
import { countUnsent } from '../../utils/outbox-entries';
import { countUnsentPhotos, usePhotoQueue } from '../../stores/photos.store';
import { useRecords } from '../../stores/records.store';

const SignOutButton = () => {
  const unsent = useRecords(({ waiting }) => countUnsent(waiting)) + usePhotoQueue(countUnsentPhotos);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button title="Sign out" look="danger" onPress={() => (unsent ? setAsking(true) : signOut())} />
      {asking && (
        <Confirm
          title="Sign out with unsent work?"
          message={`${counted(unsent, 'change')} still to send. Unsent work stays on this device, and nobody else sees it until you sign in here again.`}
          action="Sign out anyway"
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default SignOutButton;
