import { useRef } from 'react';
import { TextInput } from 'react-native';

/** Props that make a ScrollView follow its focused field when the keyboard shrinks it. */
export function useFocusInView() {
  const ref = useRef(null);
  const scrolledTo = useRef(0);

  function onLayout({ nativeEvent: { layout } }) {
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(ref.current.getInnerViewRef(), (left, top, width, height) => {
      const y = top + height - layout.height;
      if (y > scrolledTo.current) ref.current.scrollTo({ y });
    });
  }

  function onScroll({ nativeEvent }) {
    scrolledTo.current = nativeEvent.contentOffset.y;
  }

  return { ref, onLayout, onScroll };
}
