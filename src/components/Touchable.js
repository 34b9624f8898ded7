import { Pressable, StyleSheet } from 'react-native';
import { changedUnderFinger } from './taps/strayTouches';

const styles = StyleSheet.create({ pressed: { opacity: 0.55 }, disabled: { opacity: 0.4 } });

/**
 * A control that shows that it is pressed. A button changes what lies under the finger, unless
 * it `staysPut`; tabs, radios and checkboxes always stay.
 */
export function Touchable({ role = 'button', staysPut, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      onPress={() => {
        if (role === 'button' && !staysPut) changedUnderFinger();
        onPress();
      }}
      {...props}
    />
  );
}
