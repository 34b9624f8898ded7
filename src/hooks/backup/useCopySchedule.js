import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { takeSafetyCopy } from '../../redux/commands/backup';
import { delayBeforeCopy } from '../../redux/rules/backup/copies';
import { selectCopies, selectWorkshop } from '../../redux/selectors/workshop';

function scheduleCopies(store) {
  let seen = null;
  let timer;

  function copyIn(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(copy, delayMs);
  }

  async function copy() {
    clearTimeout(timer);
    if (!(await store.dispatch(takeSafetyCopy('change')))) copyIn(delayBeforeCopy(0));
  }

  const unsubscribe = store.subscribe(() => {
    const workshop = selectWorkshop(store.getState());
    if (workshop === seen) return;
    const lastCopyAt = selectCopies(store.getState()).list[0]?.takenAt ?? 0;
    copyIn(seen ? delayBeforeCopy(Date.now() - lastCopyAt) : 0);
    seen = workshop;
  });
  const leaving = AppState.addEventListener('change', (state) => state === 'background' && copy());

  return () => {
    unsubscribe();
    leaving.remove();
    clearTimeout(timer);
  };
}

/** Copies any change that is in no safety copy: at launch, a while after it, and on leaving. */
export function useCopySchedule() {
  const store = useStore();
  useEffect(() => scheduleCopies(store), [store]);
}
