import { useEffect, useState } from 'react';

// Longer than the gap in a double tap.
export const SETTLE_MS = 500;

/**
 * False for a moment after mounting and after `key` changes. A control that has just appeared
 * under a finger waits for this, so that the second tap of a pair does not land on it.
 */
export function useSettled(key) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ key }), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      setSettled(null);
    };
  }, [key]);
  return settled !== null && settled.key === key;
}
