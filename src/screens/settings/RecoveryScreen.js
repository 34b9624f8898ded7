import { useDispatch } from 'react-redux';
import { useFeedback } from '../../components/Feedback';
import { openWorkshop } from '../../redux/commands/workshop';
import { TroubleScreen } from './TroubleScreen';

export function RecoveryScreen({ problem }) {
  const dispatch = useDispatch();
  const { showFailure, clearFailure } = useFeedback();
  async function retry() {
    if (await dispatch(openWorkshop())) clearFailure();
    else showFailure('The records still cannot be read.');
  }
  return (
    <TroubleScreen
      title="Your records could not be read"
      message={`${problem} The app has changed nothing. Export what is readable before you import or delete.`}
      label="Retry"
      onPress={retry}
      exportLabel="Export readable data"
    />
  );
}
