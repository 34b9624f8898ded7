import { StyleSheet, View } from 'react-native';
import { SCALES } from './theme';
import { themedStyles } from './themedStyles';

const { space, roomScale } = SCALES;

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

function box(rules, usualGap) {
  const { own } = StyleSheet.create({ own: rules });
  return function Box({ gap = usualGap, style, ...props }) {
    return <View style={[gaps[gap], own, style]} {...props} />;
  };
}

const row = { flexDirection: 'row', alignItems: 'center' };
const wrap = { ...row, flexWrap: 'wrap', columnGap: space.s };

export const Fill = box({ flex: 1 });
export const Stack = box({}, 's');
export const Row = box({ ...row, flexShrink: 1 }, 's');
export const Wrap = box(wrap);
export const Filters = box({ ...wrap, paddingBottom: space.s });
export const Spread = box({ ...wrap, justifyContent: 'space-between' });
export const Padded = box({ padding: space.l }, 's');
export const Page = box({ padding: space.l, paddingTop: space.xs }, 'l');
export const Inset = box({ paddingHorizontal: space.l }, 's');

/** Children share a line as Columns, and stack when the line is too narrow for them. */
export const Columns = box({ flexDirection: 'row', flexWrap: 'wrap', gap: 1 });
export const Column = box({ flexGrow: 1, flexShrink: 1, flexBasis: 136 * roomScale });

const useStyles = themedStyles(({ colors, radius }) => ({
  group: { gap: 1, overflow: 'hidden', borderRadius: radius.m, backgroundColor: colors.border },
  cell: {
    gap: space.xs,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
    backgroundColor: colors.surface,
  },
}));

/** Rows, fields or Cells as one rounded surface, with a line between each and the next. */
export const Group = (props) => <View style={useStyles().group} {...props} />;

export const Cell = ({ style, ...props }) => <View style={[useStyles().cell, style]} {...props} />;
