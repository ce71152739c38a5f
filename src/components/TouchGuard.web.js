import { useEffect } from 'react';
import { isSecondTap } from './second-tap';

// The first would move the focus, and the last would zoom a map.
const EVENTS = ['mousedown', 'click', 'dblclick'];

const swallowSecondTap = (event) => {
  if (!isSecondTap(event)) return;
  event.preventDefault();
  event.stopPropagation();
};

const TouchGuard = ({ children }) => {
  useEffect(() => {
    EVENTS.forEach((name) => window.addEventListener(name, swallowSecondTap, true));
    return () => EVENTS.forEach((name) => window.removeEventListener(name, swallowSecondTap, true));
  }, []);
  return children;
};

export default TouchGuard;
