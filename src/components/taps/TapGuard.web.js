import { useEffect } from 'react';
import { touchBegan, touchEnded, typed } from './strayTouches';

const REST_OF_A_TOUCH = ['pointerup', 'touchstart', 'touchend', 'mousedown', 'mouseup', 'dblclick'];

const touchOf = ({ timeStamp, clientX, clientY }) => ({ time: timeStamp, x: clientX, y: clientY });

// A browser clicks and focuses whoever holds the responder, so the events themselves are stopped.
function dropStrayTouches() {
  const listening = new AbortController();
  const on = (type, listener) =>
    addEventListener(type, listener, { capture: true, passive: false, signal: listening.signal });
  let isStray = false;

  function dropIfStray(event) {
    if (!isStray) return;
    event.stopPropagation();
    if (event.cancelable) event.preventDefault();
  }

  on('pointerdown', (event) => {
    isStray = touchBegan(touchOf(event));
    dropIfStray(event);
  });
  on('pointerup', (event) => touchEnded(touchOf(event)));
  REST_OF_A_TOUCH.forEach((type) => on(type, dropIfStray));
  // A click from a keyboard or a screen reader has no count.
  on('click', (event) => event.detail > 0 && dropIfStray(event));
  on('input', typed);
  return () => listening.abort();
}

export function TapGuard({ children }) {
  useEffect(() => dropStrayTouches(), []);
  return children;
}
