import { Platform, ScrollView } from 'react-native';
import { useFocusInView } from './useFocusInView';

export const SCROLLS_WITH_KEYBOARD = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.select({ ios: 'on-drag', default: 'none' }),
};

export const Scroll = (props) => (
  <ScrollView {...SCROLLS_WITH_KEYBOARD} {...useFocusInView()} {...props} />
);
