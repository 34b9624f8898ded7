import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from './Icon';
import { SCROLLS_WITH_KEYBOARD } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { space } from './theme';

// The end of a list scrolls clear of the floating add button.
const { content } = StyleSheet.create({ content: { paddingBottom: 92 } });

const keyOf = (item) => item.id;
const FROM_THE_TOP = { disabled: true };

/** When `restartOn` changes, as a search or filter does, the list goes back to its first rows. */
export function List({ restartOn, ...props }) {
  const list = useRef(null);
  useLayoutEffect(() => {
    list.current.scrollToTop({ animated: false });
  }, [restartOn]);

  return (
    <FlashList
      ref={list}
      keyExtractor={keyOf}
      maintainVisibleContentPosition={FROM_THE_TOP}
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
