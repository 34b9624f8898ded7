import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  inFront: { flex: 1 },
  covered: { flex: 1, visibility: 'hidden' },
});

const Coverable = ({ children }) => (
  <View style={useIsFocused() ? styles.inFront : styles.covered}>{children}</View>
);

// Under an opaque screen the stack would use display: none, and a list that measures its rows as
// empty loses its place and draws them all again.
export const STACK_PROPS = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }) => <Coverable>{children}</Coverable>,
};
