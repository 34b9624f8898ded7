import { useDispatch } from 'react-redux';
import { useFeedback } from '../components/Feedback';
import { failureMessage, isRefusal } from '../redux/rules/refusal';

/** Runs a command. Resolves with { result }, or with null after a toast has said why it failed. */
export function useCommand() {
  const dispatch = useDispatch();
  const { showFailure, clearFailure } = useFeedback();
  return (command) =>
    dispatch(command).then(
      (result) => {
        clearFailure();
        return { result };
      },
      (error) => {
        if (!isRefusal(error)) console.error(`Could not ${command.action}`, error);
        showFailure(failureMessage(command.action, error));
        return null;
      },
    );
}
