import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, View } from 'react-native';

const IOS_CLOSING_MS = 300;

/** How many modals iOS is still animating away; it presents nothing else meanwhile. */
export const modals = { closing: 0 };

/** As React Native's Modal: onDismiss comes only on iOS, and only after the animation. */
export function FakeModal({ visible, onDismiss, children }) {
  const wasVisible = useRef(false);
  const dismiss = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    const isClosing = wasVisible.current && !visible && Platform.OS === 'ios';
    wasVisible.current = visible;
    if (!isClosing) return;
    modals.closing++;
    setTimeout(() => {
      modals.closing--;
      dismiss();
    }, IOS_CLOSING_MS);
  }, [visible]);
  return visible ? <View testID="modal">{children}</View> : null;
}
