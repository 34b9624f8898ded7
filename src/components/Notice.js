import styled from 'styled-components/native';
import { Text } from './Text';
import { Stack } from './layout';
import { color, radius, space } from './theme';

const Box = styled(Stack)`
  padding: ${space('m')} ${space('l')};
  border-radius: ${radius('m')};
  background-color: ${color('accentSoft')};
`;

export function Notice({ title, message, children }) {
  return (
    <Box role="status" aria-live="polite">
      {title && <Text variant="strong">{title}</Text>}
      {message && <Text variant="small">{message}</Text>}
      {children}
    </Box>
  );
}
