import { useDeferredValue, useLayoutEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from './Icon';
import { SCROLLS_WITH_KEYBOARD } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { space } from './theme';

// The end of a list scrolls clear of the floating add button.
const { content } = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: 92 } });

/** How many rows to draw at first in a list whose header takes most of the screen. */
export const ROWS_UNDER_HEADER = 4;

const FIRST_ROWS = 7;

// Rows hold no state, so the first ones go on to show whichever records a search puts there.
// The others follow their records, and are not redrawn when one is added above them.
const keyOf = (item, index) => (index < FIRST_ROWS ? `place ${index}` : `record ${item.id}`);

/** When `restartOn` changes, as a search or filter does, the list goes back to its first rows. */
export function List({ data, restartOn, ...props }) {
  const list = useRef(null);
  const isRestarting = useDeferredValue(restartOn) !== restartOn;
  useLayoutEffect(() => {
    if (isRestarting) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [isRestarting]);

  return (
    <FlatList
      ref={list}
      data={isRestarting ? data.slice(0, FIRST_ROWS) : data}
      keyExtractor={keyOf}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={6}
      windowSize={3}
      contentContainerStyle={content}
      {...SCROLLS_WITH_KEYBOARD}
      {...props}
    />
  );
}

// Rows are most of what a list draws, so their styles are built once for each theme.
const rowStyles = new WeakMap();

function useRowStyles() {
  const theme = useTheme();
  if (!rowStyles.has(theme)) {
    const styles = StyleSheet.create({
      ground: {
        backgroundColor: theme.colors.surface,
        borderBottomWidth: 1,
        borderColor: theme.colors.border,
      },
      line: { flexDirection: 'row', alignItems: 'center' },
      fill: { flex: 1 },
      target: {
        minHeight: 56,
        paddingVertical: theme.space.m,
        paddingHorizontal: theme.space.l,
        justifyContent: 'center',
        gap: 2,
      },
    });
    rowStyles.set(theme, styles);
  }
  return rowStyles.get(theme);
}

/** A row leads with its `title`. `details` are lines under it; `after` sits outside the tap target. */
export function ListRow({ title, details = [], onPress, after, children, ...props }) {
  const { ground, line, fill, target } = useRowStyles();
  const row = (
    <Touchable style={[target, after ? fill : ground]} onPress={onPress} {...props}>
      <Text variant="strong">{title}</Text>
      {details.filter(Boolean).map((detail, i) => (
        <Text key={i} variant="small" tone="muted">
          {detail}
        </Text>
      ))}
      {children}
    </Touchable>
  );
  return after ? (
    <View style={[ground, line]}>
      {row}
      {after}
    </View>
  ) : (
    row
  );
}

const Mark = styled.View`
  padding-right: ${space('l')};
`;

export const ChosenMark = () => (
  <Mark>
    <Icon name="check" tone="accent" />
  </Mark>
);
