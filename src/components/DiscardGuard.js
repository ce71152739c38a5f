import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import Confirm from './Confirm';
import { useMarkUnsaved } from './unsaved-work';

/**
 * While `unsaved`, asks before the screen is left, and calls `onDiscard` if the user agrees. `isSaved()` lets a save
 * leave without waiting for a redraw.
 */
const DiscardGuard = ({
  unsaved,
  isSaved,
  onDiscard,
  title = 'Discard your changes?',
  message = 'What you entered has not been saved.',
}) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  useMarkUnsaved(unsaved);
  usePreventRemove(unsaved, ({ data }) => (isSaved?.() ? navigation.dispatch(data.action) : setLeaving(data.action)));
  const discard = () => {
    setLeaving(null);
    onDiscard?.();
    navigation.dispatch(leaving);
  };
  return (
    leaving &&
    unsaved && (
      <Confirm title={title} message={message} action="Discard" onConfirm={discard} onClose={() => setLeaving(null)} />
    )
  );
};

export default DiscardGuard;
