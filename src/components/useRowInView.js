import { useEffect, useRef, useState } from 'react';

/** Props for a ScrollView of `count` equal rows, which keep the one at `index` in view. */
export function useRowInView(scroller, index, count) {
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const scrolledTo = useRef(0);

  useEffect(() => {
    const rowHeight = contentHeight / count;
    const top = index * rowHeight;
    const y = Math.min(top, Math.max(scrolledTo.current, top + rowHeight - viewHeight));
    if (viewHeight > 0 && y >= 0 && y !== scrolledTo.current) {
      scroller.current.scrollTo({ y, animated: false });
    }
  }, [scroller, index, count, viewHeight, contentHeight]);

  return {
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => setViewHeight(nativeEvent.layout.height),
    onContentSizeChange: (width, height) => setContentHeight(height),
    onScroll({ nativeEvent }) {
      scrolledTo.current = nativeEvent.contentOffset.y;
    },
  };
}
