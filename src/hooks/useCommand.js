import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useFeedback } from '../components/Feedback';
import { isRefusal } from '../redux/rules/refusal';

const WRITE_FAILED = 'Could not save, so nothing was changed. The phone’s storage may be full.';

/** Runs a command. Resolves with { result }, or with null after a toast has said why it failed. */
export function useCommand() {
  const dispatch = useDispatch();
  const { toast } = useFeedback();
  return useCallback(
    async (command) => {
      try {
        return { result: await dispatch(command) };
      } catch (error) {
        toast(isRefusal(error) ? error.message : WRITE_FAILED);
        return null;
      }
    },
    [dispatch, toast],
  );
}
