import { Text } from './Text';
import { themedStyles } from './themedStyles';

const useStyles = themedStyles(({ colors, radius, space }) => ({
  mark: {
    flexShrink: 0,
    minWidth: 20,
    paddingVertical: 1,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.s,
    borderColor: colors.outline,
  },
}));

export const NumberMark = ({ number }) => (
  <Text variant="chip" tone="muted" centred style={useStyles().mark}>
    {number}
  </Text>
);
