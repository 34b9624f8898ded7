import { StyleSheet, View } from 'react-native';

// Not a Modal: iOS tries to present one only once, and fails if a sheet is still closing.
export const Overlay = ({ onRequestClose, ...props }) => (
  <View
    style={StyleSheet.absoluteFill}
    accessibilityViewIsModal
    onAccessibilityEscape={onRequestClose}
    {...props}
  />
);
