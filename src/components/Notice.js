import styled from 'styled-components/native';
import { Text } from './Text';
import { Column, Row, Wrap } from './layout';
import { radius, space } from './theme';
import { useAnnouncement } from './useAnnouncement';

const Box = styled(Wrap)`
  column-gap: ${space('l')};
  padding: 0 ${space('l')};
  border-radius: ${radius('m')};
  background-color: ${({ theme, $isWarning }) => theme.colors[$isWarning ? 'warningSoft' : 'accentSoft']};
`;

const Words = styled(Column)`
  padding: ${space('s')} 0;
`;

/** Its children are the LinkButtons that answer it. */
export function Notice({ title, message, isWarning, children }) {
  useAnnouncement(title);
  return (
    <Box role="status" $isWarning={isWarning}>
      <Words>
        <Text variant="link">{title}</Text>
        {Boolean(message) && <Text variant="small">{message}</Text>}
      </Words>
      {children && <Row gap="l">{children}</Row>}
    </Box>
  );
}
