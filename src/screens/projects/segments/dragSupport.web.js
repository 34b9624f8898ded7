import { useCallback, useRef, useState } from 'react';

// A browser would take the scroll position off each row's measured offset. It does not when the
// scrolling element is neither positioned nor transformed.
export const LIST_STYLE = { flex: 1, position: 'static', transform: 'none' };

// Without this a browser takes a touch on the handle for scrolling.
export const HANDLE_STYLE = { touchAction: 'none', cursor: 'grab' };

/** A browser does not report that a row has moved, so rows remount when the header's height changes. */
export function useRowKeys() {
  const [shifts, setShifts] = useState(0);
  const lastHeight = useRef(0);
  const keyExtractor = useCallback((segment) => `${shifts} ${segment.id}`, [shifts]);

  function onHeaderLayout({ nativeEvent: { layout } }) {
    // A covered screen has no height, and all of it is measured again when it returns.
    if (lastHeight.current && layout.height && layout.height !== lastHeight.current) {
      setShifts(shifts + 1);
    }
    lastHeight.current = layout.height;
  }
  return { keyExtractor, onHeaderLayout };
}
