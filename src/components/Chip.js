import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Inset, Row } from './layout';
import { radius, space, touch } from './theme';

const GROUNDS = { warning: 'warningSoft', accent: 'accentSoft', muted: 'sunken' };

const Tag = styled.View`
  max-width: 100%;
  padding: 3px ${space('s')};
  border-radius: ${radius('s')};
  background-color: ${({ theme, $tone }) => theme.colors[GROUNDS[$tone]]};
`;

export function Chip({ label, tone = 'muted' }) {
  return (
    <Tag $tone={tone}>
      <Text variant="chip" tone={tone} figures>
        {label}
      </Text>
    </Tag>
  );
}

const Target = styled(Touchable)`
  min-height: ${touch};
  min-width: ${touch};
  justify-content: center;
`;

const Pill = styled.View`
  padding: ${space('s')} 10px;
  border-radius: 40px;
  border-width: 1px;
  border-color: ${({ theme, $on }) => theme.colors[$on ? 'accent' : 'border']};
  background-color: ${({ theme, $on }) => theme.colors[$on ? 'accentSoft' : 'surface']};
`;

export function ChoiceChip({ label, isOn, onPress, role = 'checkbox' }) {
  return (
    <Target role={role} aria-checked={isOn} onPress={onPress}>
      <Pill $on={isOn}>
        <Text variant="label" tone={isOn ? 'accent' : 'text'} centred>
          {label}
        </Text>
      </Pill>
    </Target>
  );
}

/** A scrolling line of filters. `choices` are [value, label]; tapping the chosen one clears it. */
export function FilterChips({ label, choices, value, onChange, children }) {
  return (
    <Row role="group" aria-label={label}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Inset>
          <Row>
            {children}
            {choices.map(([choice, text]) => (
              <ChoiceChip
                key={choice}
                label={text}
                isOn={choice === value}
                onPress={() => onChange(choice === value ? null : choice)}
              />
            ))}
          </Row>
        </Inset>
      </ScrollView>
    </Row>
  );
}
