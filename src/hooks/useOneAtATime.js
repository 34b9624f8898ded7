import { useRef } from 'react';

/**
 * Wraps async handlers so that a tap is ignored while any of them is still running.
 * Its `release()` lets taps in again before the running one has ended.
 */
export function useOneAtATime() {
  const running = useRef(null);
  const oneAtATime =
    (handler) =>
    async (...args) => {
      if (running.current) return;
      const turn = (running.current = {});
      try {
        await handler(...args);
      } finally {
        if (running.current === turn) running.current = null;
      }
    };
  oneAtATime.release = () => (running.current = null);
  return oneAtATime;
}
