import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from '../components/Feedback';
import { useOneAtATime } from './useOneAtATime';
import { useUnloadWarning } from './useUnloadWarning';

/**
 * Asks before a screen with unsaved changes is left by any route.
 * - `leave(navigate)` goes without asking; by default, back.
 * - `whileSaving(promise)` holds the question back, since a write under way cannot be discarded.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const oneAtATime = useOneAtATime();
  const mayLeave = useRef(false);
  const saving = useRef(null);
  useUnloadWarning(hasChanges);

  function leave(navigate) {
    if (!navigation.isFocused()) return;
    mayLeave.current = true;
    (navigate ?? navigation.goBack)();
  }

  async function askThen(go) {
    const isSettled =
      (await saving.current) ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        label: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (isSettled) leave(go);
  }

  usePreventRemove(hasChanges, ({ data }) => {
    const go = () => navigation.dispatch(data.action);
    return mayLeave.current ? go() : oneAtATime(askThen)(go);
  });

  function whileSaving(isSaved) {
    saving.current = isSaved.finally(() => (saving.current = null));
    return saving.current;
  }

  return { leave, whileSaving };
}
