import { useEffect } from 'react';

const isForPage = ({ key, target, ctrlKey, metaKey, repeat, defaultPrevented }) => {
  if (ctrlKey || metaKey || repeat || defaultPrevented || document.querySelector('[aria-modal=true]')) return false;
  return key === 'Escape' || !target.closest('input, textarea');
};

/** Calls `onPress`, if there is one, when this key is pressed outside a dialog and is not being typed into a field. */
export const useKey = (key, onPress) => {
  useEffect(() => {
    if (!onPress) return;
    const listen = (event) => {
      if (event.key !== key || !isForPage(event)) return;
      event.preventDefault();
      onPress();
    };
    // Captured, since a text field lets none of its keys bubble.
    document.addEventListener('keydown', listen, true);
    return () => document.removeEventListener('keydown', listen, true);
  }, [key, onPress]);
};
