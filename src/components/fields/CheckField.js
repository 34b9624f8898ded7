import styled from 'styled-components/native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { color, radius, space, touch } from '../theme';

const Line = styled(Touchable)`
  min-height: ${touch};
  flex-direction: row;
  align-items: center;
  gap: ${space('m')};
  padding: ${space('m')} ${space('l')};
  background-color: ${color('surface')};
`;

const Square = styled.View`
  width: 24px;
  height: 24px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius('s')};
  border-width: 2px;
  border-color: ${({ theme, $on }) => theme.colors[$on ? 'accent' : 'outline']};
  background-color: ${({ theme, $on }) => theme.colors[$on ? 'accent' : 'surface']};
`;

export function CheckField({ label, value, onChange }) {
  return (
    <Line role="checkbox" aria-label={label} aria-checked={value} onPress={() => onChange(!value)}>
      <Square $on={value}>{value && <Icon name="check" tone="surface" size={18} />}</Square>
      <Text>{label}</Text>
    </Line>
  );
}
