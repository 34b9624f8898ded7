import { Pressable, StyleSheet } from 'react-native';

const styles = StyleSheet.create({ pressed: { opacity: 0.55 } });

/** A button that shows that it is pressed. */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}
