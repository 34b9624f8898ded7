import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { Padded, Stack } from './layout';
import { color, radius } from './theme';

export const Scrim = styled(Padded)`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${color('scrim')};
`;

export const Sheet = styled.View`
  width: 100%;
  max-width: 420px;
  flex-shrink: 1;
  border: 1px solid ${color('border')};
  border-radius: ${radius('l')};
  background-color: ${color('surface')};
`;

const Answer = styled(Button)`
  border: 1px solid ${({ theme, kind }) => (kind === 'quiet' ? 'transparent' : theme.colors.border)};
`;

/** `actions` are { label, value, kind }. */
export function Dialog({ title, message, actions = [], cancelLabel = 'Cancel', onChoose }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay testID="dialog" aria-label={title} onRequestClose={() => onChoose(undefined)}>
      <Scrim>
        <Sheet style={{ marginTop: top, marginBottom: bottom }}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Padded gap="l">
              <Stack>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                <Text tone="muted">{message}</Text>
              </Stack>
              <Stack>
                {[...actions, { label: cancelLabel, kind: 'quiet' }].map((action, i) => (
                  <Answer
                    key={i}
                    label={action.label}
                    kind={action.kind}
                    onPress={() => onChoose(action.value)}
                  />
                ))}
              </Stack>
            </Padded>
          </ScrollView>
        </Sheet>
      </Scrim>
    </Overlay>
  );
}
