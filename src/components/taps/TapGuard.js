import { Fill } from '../layout';
import { touchBegan, touchEnded } from './strayTouches';

const touchOf = ({ nativeEvent: { timestamp, pageX, pageY } }) => ({
  time: timestamp,
  x: pageX,
  y: pageY,
});

/** Takes a stray touch for itself. Capture follows React's tree, so it covers a Modal too. */
export const TapGuard = ({ children }) => (
  <Fill
    onStartShouldSetResponderCapture={(event) => touchBegan(touchOf(event))}
    // True asks Android to keep the rest of the touch from native views. iOS ignores it.
    onResponderGrant={() => true}
    onTouchEndCapture={(event) => touchEnded(touchOf(event))}
  >
    {children}
  </Fill>
);
