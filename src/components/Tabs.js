import { View } from 'react-native';
import { BAR_TEXT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';
import { themedStyles } from './themedStyles';

const useStyles = themedStyles(({ colors, touch }) => ({
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  tab: {
    flex: 1,
    minHeight: touch,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  on: { borderColor: colors.accent },
}));

function Tab({ value, label, isOn, onChange }) {
  const { tab, on } = useStyles();
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isOn}
      style={[tab, isOn && on]}
      onPress={() => onChange(value)}
    >
      <Text variant="label" tone={isOn ? 'accent' : 'muted'} maxScale={BAR_TEXT_SCALE} centred>
        {label}
      </Text>
    </Touchable>
  );
}

/** `tabs` are { value, label }. */
export const Tabs = ({ tabs, value, onChange }) => (
  <View role="tablist" style={useStyles().bar}>
    {tabs.map((tab) => (
      <Tab key={tab.value} {...tab} isOn={tab.value === value} onChange={onChange} />
    ))}
  </View>
);
