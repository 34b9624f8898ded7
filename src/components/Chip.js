import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { themedStyles } from './themedStyles';

const useStyles = themedStyles(({ colors, radius, space, touch }) => ({
  tag: { paddingVertical: 2, paddingHorizontal: 6, borderRadius: radius.s, overflow: 'hidden' },
  warning: { backgroundColor: colors.warningSoft },
  accent: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  muted: { backgroundColor: colors.sunken },
  target: {
    minHeight: touch,
    minWidth: touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  third: { flexGrow: 1, minWidth: '30%' },
  snug: { paddingHorizontal: space.xs },
  pill: {
    paddingVertical: 7,
    paddingHorizontal: 10,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export function Chip({ label, tone = 'muted' }) {
  const styles = useStyles();
  return (
    <Text variant="chip" tone={tone} style={[styles.tag, styles[tone]]}>
      {label}
    </Text>
  );
}

export const WarningChips = ({ labels }) =>
  labels.map((label) => <Chip key={label} label={label} tone="warning" />);

/** `isThird` stretches it, so that three fill a line. */
export function ChoiceChip({ label, isOn, onPress, role = 'checkbox', isThird }) {
  const { target, third, pill, snug, accent } = useStyles();
  return (
    <Touchable role={role} aria-checked={isOn} style={[target, isThird && third]} onPress={onPress}>
      <View style={[pill, isThird && snug, isOn && accent]}>
        <Text variant="label" tone={isOn ? 'accent' : 'text'} centred>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** `choices` are [value, label]. Tapping the chosen one clears it. */
export const FilterChips = ({ choices, value, onChange }) =>
  choices.map(([choice, text]) => (
    <ChoiceChip
      key={choice}
      label={text}
      isOn={choice === value}
      onPress={() => onChange(choice === value ? null : choice)}
    />
  ));
