import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

// Not a Modal: iOS tries to present one only once, and fails if a sheet is still closing.
export function Overlay({ onRequestClose, ...props }) {
  useAnnouncement(props['aria-label']);
  return (
    <View
      style={StyleSheet.absoluteFill}
      accessibilityViewIsModal
      onAccessibilityEscape={onRequestClose}
      {...props}
    />
  );
}
