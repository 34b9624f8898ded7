import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { themedStyles } from './themedStyles';

const useStyles = themedStyles(({ colors, space, touch, roomScale }) => ({
  row: {
    minHeight: touch,
    paddingVertical: space.s,
    paddingHorizontal: space.l,
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.accentSoft },
  // The end drops to a line of its own before it squeezes the start.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  start: { flexGrow: 1, flexShrink: 1, flexBasis: 128 * roomScale },
  marked: { flexDirection: 'row', alignItems: 'center', columnGap: 5 },
  wrapping: { flexWrap: 'wrap' },
}));

/** `text` with any marks `before` or `after` it, and what stands at the line's `end`. */
export function RowLine({ text, before, after, end, wraps, ...type }) {
  const styles = useStyles();
  const isMarked = Boolean(before || after);
  const place = end ? styles.start : null;
  const words = (
    <Text variant="small" tone="muted" style={!isMarked && place} {...type}>
      {text}
    </Text>
  );
  const start = isMarked ? (
    <View style={[styles.marked, wraps && styles.wrapping, place]}>
      {before}
      {Boolean(text) && words}
      {after}
    </View>
  ) : (
    words
  );
  if (!end) return (isMarked || Boolean(text)) && start;
  return (
    <View style={styles.line}>
      {start}
      {end}
    </View>
  );
}

/** A row leads with its `title` and has its figure at the `end`. `details` are lines under it. */
export function ListRow({
  title,
  before,
  after,
  end,
  details,
  isChosen,
  isOffer,
  style,
  children,
  ...props
}) {
  const { row, chosen } = useStyles();
  return (
    <Touchable
      style={[row, style, isChosen && chosen]}
      accessibilityState={{ selected: isChosen }}
      {...props}
    >
      <RowLine
        text={title}
        variant={isOffer ? 'label' : 'strong'}
        tone={isOffer || isChosen ? 'accent' : 'text'}
        {...{ before, after, end }}
      />
      {details?.map((detail, i) => (
        <RowLine key={i} text={detail} />
      ))}
      {children}
    </Touchable>
  );
}
