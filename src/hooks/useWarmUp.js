import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { warmUp } from '../redux/selectors/warmUp';
import { inSlices } from './inSlices';

// Long enough for the screen to draw and to slide in.
const DRAW_FIRST_MS = 400;
const SLICE_MS = 8;

/** Runs the warm-up after launch and after each change, once the screen has drawn. */
export function useWarmUp() {
  const store = useStore();
  useEffect(() => {
    let steps;
    let timer;
    function stop() {
      clearTimeout(timer);
      steps?.return();
    }
    function restart() {
      stop();
      steps = warmUp(store.getState());
      timer = setTimeout(() => inSlices(steps, SLICE_MS), DRAW_FIRST_MS);
    }
    restart();
    const unsubscribe = store.subscribe(restart);
    return () => {
      unsubscribe();
      stop();
    };
  }, [store]);
}
