import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from '../components/Feedback';
import { useUnloadWarning } from './useUnloadWarning';

/**
 * Asks before a screen with unsaved changes is left by any route.
 * Returns `leave(navigate)`, which goes without asking; by default, back.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const mayLeave = useRef(false);
  useUnloadWarning(hasChanges);

  usePreventRemove(hasChanges, async ({ data }) => {
    const goes =
      mayLeave.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        label: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (goes) navigation.dispatch(data.action);
  });

  return (navigate = navigation.goBack) => {
    if (!navigation.isFocused()) return;
    mayLeave.current = true;
    navigate();
  };
}
