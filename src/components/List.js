import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';
import { SCROLLS_WITH_KEYBOARD } from './Scroll';
import { SectionHead } from './Section';
import { themedStyles } from './themedStyles';

const useStyles = themedStyles(({ colors, radius, space }) => {
  const top = { borderTopLeftRadius: radius.m, borderTopRightRadius: radius.m };
  const bottom = { borderBottomLeftRadius: radius.m, borderBottomRightRadius: radius.m };
  const line = { borderBottomWidth: 1, borderColor: colors.border };
  const noLine = { borderBottomWidth: 1, borderColor: colors.surface };
  return {
    // The end of a list scrolls clear of the floating add button.
    content: { paddingHorizontal: space.l, paddingBottom: 88 },
    only: { ...top, ...bottom, ...noLine },
    first: { ...top, ...line },
    middle: line,
    last: { ...bottom, ...noLine },
  };
});

const FROM_THE_TOP = { disabled: true };
const A_SCREENFUL_AT_ONCE = { initialDrawBatchSize: 16 };
// How far past the screen rows are drawn. Most lists are never scrolled, so one at its top draws few.
const DRAW_DISTANCE = { atTop: 40, scrolled: 400 };

function placeInGroup(data, index) {
  const [hasAbove, hasBelow] = [data[index - 1]?.id, data[index + 1]?.id];
  if (hasAbove) return hasBelow ? 'middle' : 'last';
  return hasBelow ? 'first' : 'only';
}

/**
 * Records in groups, each after a { heading } if `data` has one. `renderRow(record, style)` draws
 * one. When `restartOn` changes, as a search or filter does, the list goes back to its top.
 */
export function List({ data, renderRow, restartOn, header, footer, empty }) {
  const styles = useStyles();
  const list = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const startedOn = useRef(restartOn);
  useLayoutEffect(() => {
    if (restartOn !== startedOn.current) list.current.scrollToTop({ animated: false });
    startedOn.current = restartOn;
  }, [restartOn]);

  return (
    <FlashList
      ref={list}
      data={data}
      // A row that moves gets a new key, so that views are reused in order: a browser reads in that.
      keyExtractor={(item, index) => `${restartOn} ${index} ${item.id ?? item.heading}`}
      renderItem={({ item, index }) =>
        item.heading ? (
          <SectionHead title={item.heading} tone={item.isUrgent ? 'warning' : 'muted'} />
        ) : (
          renderRow(item, styles[placeInGroup(data, index)])
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTop}
      overrideProps={A_SCREENFUL_AT_ONCE}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={styles.content}
      {...SCROLLS_WITH_KEYBOARD}
    />
  );
}
