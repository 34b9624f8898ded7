import { useEffect } from 'react';
import { Modal, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Button } from './Button';
import { Text } from './Text';
import { Padded, Stack } from './layout';
import { color, radius } from './theme';
import { useSettled } from './useSettled';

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

// Only iOS takes time to close a modal, and only there does Modal say when it has.
const REPORTS_DISMISSAL = Platform.OS === 'ios';

/** `actions` are { label, value, kind }. `onClosed` follows once the dialog has left the screen. */
export function Dialog({ title, message, actions, cancelLabel, isOpen, onChoose, onClosed }) {
  const isSettled = useSettled();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!isOpen && !REPORTS_DISMISSAL) onClosed();
  }, [isOpen, onClosed]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen}
      animationType={REPORTS_DISMISSAL ? 'fade' : 'none'}
      onRequestClose={() => onChoose(undefined)}
      onDismiss={REPORTS_DISMISSAL ? onClosed : undefined}
    >
      <Scrim>
        <Sheet style={{ marginTop: top, marginBottom: bottom }}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Padded $gap="l">
              <Stack>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                <Text tone="muted">{message}</Text>
              </Stack>
              <Stack>
                {[...actions, { label: cancelLabel, kind: 'quiet' }].map((action, i) => (
                  <Button
                    key={i}
                    label={action.label}
                    kind={action.kind}
                    disabled={!isSettled}
                    onPress={() => onChoose(action.value)}
                  />
                ))}
              </Stack>
            </Padded>
          </ScrollView>
        </Sheet>
      </Scrim>
    </Modal>
  );
}
