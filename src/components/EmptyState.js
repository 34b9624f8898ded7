import styled from 'styled-components/native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Stack } from './layout';
import { color, space } from './theme';

const Centre = styled(Stack)`
  padding: 56px ${space('xl')} ${space('xl')};
  align-items: center;
`;

const Halo = styled.View`
  padding: ${space('xl')};
  border-radius: 48px;
  background-color: ${color('accentSoft')};
`;

export function EmptyState({ icon, title, message, children }) {
  return (
    <Centre gap="m">
      <Halo>
        <Icon name={icon} tone="accent" size={44} />
      </Halo>
      <Text role="heading" aria-level={2} variant="heading" centred>
        {title}
      </Text>
      <Text tone="muted" centred>
        {message}
      </Text>
      {children}
    </Centre>
  );
}
