import { startTransition, useEffect, useState } from 'react';

/**
 * The value, from just after the frame in which it changed, and `first` until the first frame is over. It is for work
 * that React cannot interrupt, such as a pass over every task, which `useDeferredValue` may start before that frame.
 */
export const useAfterPaint = (value, first = value) => {
  const [painted, setPainted] = useState(first);
  useEffect(() => {
    if (value === painted) return undefined;
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPainted(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value, painted]);
  return painted;
};
