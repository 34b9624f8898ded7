import { useState } from 'react';
import { Platform } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import styled from 'styled-components/native';
import { Icon } from './Icon';
import { Inset } from './layout';
import { touch } from './theme';
import { useRowInView } from './useRowInView';

// The library's own choice for Android's New Architecture, which it fails to detect.
const EDGE_SCROLL = Platform.select({
  android: { autoScrollInterval: 300, animateScrollTo: true },
});

const Grip = styled.View`
  width: 56px;
  height: ${touch};
  align-items: center;
  justify-content: center;
`;

export const DragHandle = ({ label }) => (
  <Sortable.Handle>
    <Grip accessible role="button" aria-label={label} tabIndex={-1} style={{ touchAction: 'none' }}>
      <Icon name="grip" tone="muted" />
    </Grip>
  </Sortable.Handle>
);

/**
 * Rows that are dragged by their DragHandle. `onMove(from, to)` follows each drop, and the row at
 * `chosenIndex` is kept in view.
 */
export function DragList({ data, renderItem, chosenIndex, onMove }) {
  const scroller = useAnimatedRef();
  const [liftedKey, setLiftedKey] = useState(null);
  const following = useRowInView(scroller, chosenIndex, data.length);
  return (
    <Animated.ScrollView ref={scroller} {...following}>
      <Inset>
        <Sortable.Grid
          {...{ data, renderItem }}
          customHandle
          scrollableRef={scroller}
          // Left on, the library would wake for every frame, with no drag under way.
          autoScrollEnabled={liftedKey !== null}
          {...EDGE_SCROLL}
          rowGap={4}
          overDrag="vertical"
          dragActivationDelay={0}
          dragActivationFailOffset={48}
          enableActiveItemSnap={false}
          activeItemScale={1.03}
          inactiveItemOpacity={0.7}
          activationAnimationDuration={120}
          dropAnimationDuration={120}
          onDragStart={({ key }) => setLiftedKey(key)}
          onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
          onActiveItemDropped={({ key }) => setLiftedKey((last) => (last === key ? null : last))}
        />
      </Inset>
    </Animated.ScrollView>
  );
}
