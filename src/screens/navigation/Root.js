import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import { useCopySchedule } from '../../hooks/backup/useCopySchedule';
import { selectIsReady, selectReadProblem } from '../../redux/selectors/workshop';
import { CrashScreen } from '../settings/CrashScreen';
import { RecoveryScreen } from '../settings/RecoveryScreen';
import { Navigator } from './Navigator';

const PROJECT_LIST = { routes: [{ name: 'Home' }] };

export function Root() {
  useCopySchedule();
  const isReady = useSelector(selectIsReady);
  const problem = useSelector(selectReadProblem);
  // After a crash or a recovery, a browser's address still names the screen from before.
  const [initialState, setInitialState] = useState();
  if (problem && !initialState) setInitialState(PROJECT_LIST);
  if (problem) return <RecoveryScreen problem={problem} />;
  // Bare while loading, so that no empty state flashes.
  if (!isReady) return <Screen />;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => setInitialState(PROJECT_LIST)}>
      <Navigator initialState={initialState} />
    </ErrorBoundary>
  );
}
