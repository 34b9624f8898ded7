import { TroubleScreen } from './TroubleScreen';

export const CrashScreen = ({ resetErrorBoundary }) => (
  <TroubleScreen
    title="This screen could not be shown"
    message="Your saved records have not been changed."
    label="Back to projects"
    onPress={resetErrorBoundary}
    onReplaced={resetErrorBoundary}
  />
);
