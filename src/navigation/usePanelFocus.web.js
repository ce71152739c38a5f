import { useEffect, useRef } from 'react';

/** Props for a panel's view. While it `isOpen` the keyboard goes on from there, and afterwards from where it was. */
export const usePanelFocus = (isOpen) => {
  const ref = useRef(null);
  useEffect(() => {
    if (!isOpen) return;
    const opener = document.activeElement;
    if (!ref.current.contains(opener)) ref.current.focus({ preventScroll: true });
    return () => {
      if (document.activeElement === document.body) opener.focus({ preventScroll: true });
    };
  }, [isOpen]);
  return { ref, tabIndex: isOpen ? -1 : undefined };
};
