import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDay } from '../redux/rules/format/dates';

function watchTheDay(onChange) {
  let timer;
  function waitForMidnight() {
    clearTimeout(timer);
    onChange();
    timer = setTimeout(waitForMidnight, new Date().setHours(24, 0, 0, 0) - Date.now());
  }
  waitForMidnight();
  // Timers stop while the phone sleeps.
  const waking = AppState.addEventListener('change', waitForMidnight);
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

const today = () => localDay(new Date());

/** The local day, which moves on at midnight. */
export const useToday = () => useSyncExternalStore(watchTheDay, today);
