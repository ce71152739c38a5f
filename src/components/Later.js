import { useDeferredValue } from 'react';

/** Draws its children just after the rest of a new screen, so that the click that opened it is answered first. */
const Later = ({ children }) => useDeferredValue(true, false) && children;

export default Later;
