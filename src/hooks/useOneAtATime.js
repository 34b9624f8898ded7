import { useRef } from 'react';

/** Wraps async handlers so that a call is ignored while any of them is still running. */
export function useOneAtATime() {
  const isRunning = useRef(false);
  return (handler) =>
    async (...args) => {
      if (isRunning.current) return;
      isRunning.current = true;
      await handler(...args).finally(() => (isRunning.current = false));
    };
}
