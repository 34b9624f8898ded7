import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { useFeedback } from '../../components/Feedback';
import { Text } from '../../components/Text';
import { useReplace } from '../../hooks/backup/useReplace';
import { openWorkshop } from '../../redux/commands/workshop';
import { formatInstant } from '../../redux/rules/format/dates';
import { selectCopies } from '../../redux/selectors/workshop';
import { BackupActions } from './BackupActions';
import { TroubleScreen } from './TroubleScreen';

export function RecoveryScreen({ problem }) {
  const dispatch = useDispatch();
  const { showFailure, clearFailure } = useFeedback();
  const { restore } = useReplace();
  const copies = useSelector(selectCopies).list.filter((copy) => copy.isRestorable);
  const [latest] = copies;

  async function retry() {
    if (await dispatch(openWorkshop())) clearFailure();
    else showFailure('The records still cannot be read.');
  }

  return (
    <TroubleScreen
      title="Your records could not be read"
      message={`${problem} The app has changed nothing. A restore or an import first keeps whatever is still readable.`}
    >
      {latest && (
        <>
          <Text variant="label" centred>
            {`The latest safety copy is from\n${formatInstant(latest.takenAt)}`}
          </Text>
          <Button kind="primary" label="Restore latest copy" onPress={() => restore(copies)} />
        </>
      )}
      <Button kind={latest ? 'secondary' : 'primary'} label="Retry" onPress={retry} />
      <BackupActions exportLabel="Export readable data" />
    </TroubleScreen>
  );
}
