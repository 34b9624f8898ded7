import { Button } from '../../components/Button';
import { BackupActions } from './BackupActions';
import { TroubleScreen } from './TroubleScreen';

export const CrashScreen = ({ resetErrorBoundary }) => (
  <TroubleScreen
    title="This screen could not be shown"
    message="Your saved records have not been changed."
  >
    <Button kind="primary" label="Back to projects" onPress={resetErrorBoundary} />
    <BackupActions onReplaced={resetErrorBoundary} />
  </TroubleScreen>
);
