import styled from 'styled-components/native';
import { BAR_TEXT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';
import { color, space, touch } from './theme';

const Bar = styled.View`
  flex-direction: row;
  padding: 0 ${space('s')};
  border-bottom-width: 1px;
  border-color: ${color('border')};
`;

const Target = styled(Touchable)`
  flex: 1 1 auto;
  min-height: ${touch};
  padding: ${space('xs')};
  flex-flow: row wrap;
  align-content: center;
  justify-content: center;
  column-gap: 6px;
  border-bottom-width: 3px;
  border-color: ${({ theme, $on }) => ($on ? theme.colors.accent : 'transparent')};
`;

function Tab({ value, label, count, isOn, onChange }) {
  return (
    <Target
      role="tab"
      aria-label={`${label} ${count}`}
      aria-selected={isOn}
      $on={isOn}
      onPress={() => onChange(value)}
    >
      <Text variant="label" tone={isOn ? 'accent' : 'text'} maxScale={BAR_TEXT_SCALE}>
        {label}
      </Text>
      <Text variant="small" tone="muted" maxScale={BAR_TEXT_SCALE} figures>
        {count}
      </Text>
    </Target>
  );
}

/** `tabs` are { value, label, count }. */
export function Tabs({ tabs, value, onChange }) {
  return (
    <Bar role="tablist">
      {tabs.map((tab) => (
        <Tab key={tab.value} {...tab} isOn={tab.value === value} onChange={onChange} />
      ))}
    </Bar>
  );
}
