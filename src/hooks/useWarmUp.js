import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { warmUp } from '../redux/selectors/warmUp';

const PAUSE_MS = 10;

/** Runs the warm-up after the first screen has drawn, leaving room for taps between its steps. */
export function useWarmUp() {
  const store = useStore();
  useEffect(() => {
    const steps = warmUp(store.getState());
    let timer = setTimeout(function step() {
      if (!steps.next().done) timer = setTimeout(step, PAUSE_MS);
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [store]);
}
