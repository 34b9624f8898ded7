import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Text } from './Text';
import { Padded } from './layout';
import { color, radius } from './theme';
import { useAnnouncement } from './useAnnouncement';

const SHOWN_MS = 6000;
// Above the add button and a screen's footer.
const CLEARANCE = 76;

const Place = styled(Padded)`
  position: absolute;
  left: 0;
  right: 0;
  align-items: center;
  pointer-events: none;
`;

const Box = styled(Padded)`
  border-radius: ${radius('m')};
  background-color: ${color('text')};
`;

export function Toast({ toast, onExpire }) {
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(toast.message);
  useEffect(() => {
    const timer = setTimeout(onExpire, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, onExpire]);

  return (
    <Place style={{ bottom: bottom + CLEARANCE }}>
      <Box role="alert" accessible>
        <Text variant="label" tone="background">
          {toast.message}
        </Text>
      </Box>
    </Place>
  );
}
