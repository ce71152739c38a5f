import { useLayoutEffect, useRef } from 'react';

/** A ref to the value of the last render, for handlers that are attached once. */
export const useLatest = (value) => {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
};
