import { startTransition, useEffect, useState } from 'react';

/**
 * The value, from just after the frame in which it changed, and `first` until the first frame is over. It is for work
 * that React cannot interrupt, such as a pass over every task, which `useDeferredValue` may start before that frame.
 * What `isPressing` is drawn ahead of the rest.
 */
export const useAfterPaint = (value, first = value, { isPressing = false } = {}) => {
  const [painted, setPainted] = useState(first);
  useEffect(() => {
    if (value === painted) return undefined;
    const follow = () => setPainted(value);
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(isPressing ? follow : () => startTransition(follow));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value, painted, isPressing]);
  return painted;
};
