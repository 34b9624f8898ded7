import { Modal } from 'react-native';

/** Covers the app and takes its focus. Back and Escape call `onRequestClose`. */
export const Overlay = (props) => (
  <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} />
);
