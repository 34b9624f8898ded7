import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { color } from './theme';

const Ground = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${color('background')};
`;

/** Goes once around the whole app, since a screen opened under a raised keyboard never hears of it. */
export function AboveKeyboard({ children }) {
  // Screens already keep clear of the home bar, which the keyboard covers.
  const { bottom } = useSafeAreaInsets();
  return (
    <Ground behavior="padding" keyboardVerticalOffset={-bottom}>
      {children}
    </Ground>
  );
}
