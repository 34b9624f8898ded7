import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { selectCopies } from '../../redux/selectors/workshop';

export function CopyTrouble() {
  const { hasFailed, flaw } = useSelector(selectCopies);
  return (
    <>
      {hasFailed && (
        <Notice
          isWarning
          title="The last safety copy failed"
          message="The phone’s storage may be full. Your records are unharmed, and the app will try again."
        />
      )}
      {flaw && (
        <Notice
          isWarning
          title="The newest safety copy could not be restored"
          message={`${flaw}. Older copies are kept until that record is corrected.`}
        />
      )}
    </>
  );
}
