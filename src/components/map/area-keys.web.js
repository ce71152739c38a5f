import { useEffect, useState } from 'react';

export const DRAWING_SURFACE = { cursor: 'crosshair', touchAction: 'none', userSelect: 'none' };

/** Whether Shift is held with the pointer over the `area` view. Escape calls `onEscape`, if given, and nothing else. */
export const useAreaKeys = (area, onEscape) => {
  const [isShiftHeld, setShiftHeld] = useState(false);
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    let isDragging = false;
    const follow = ({ shiftKey, buttons = isDragging }) => {
      isDragging = Boolean(buttons);
      // A box that was begun is finished, even if Shift is let go first.
      if (!isDragging) setShiftHeld(Boolean(shiftKey && area.current?.matches(':hover')));
    };
    const escape = (event) => {
      if (event.key !== 'Escape') return;
      event.stopPropagation();
      onEscape();
    };
    for (const name of ['keydown', 'keyup', 'pointermove']) window.addEventListener(name, follow, options);
    if (onEscape) window.addEventListener('keydown', escape, options);
    return () => listening.abort();
  }, [area, onEscape]);
  return { isShiftHeld };
};
