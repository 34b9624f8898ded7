import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, Scroll } from '../../components/Screen';
import { Padded } from '../../components/layout';
import { BackupActions } from './BackupActions';

/** What went wrong, a way on, and the ways to get records out or back in. */
export function TroubleScreen({ title, message, label, onPress, exportLabel, onReplaced }) {
  return (
    <Screen>
      <Scroll>
        <EmptyState icon="warning" {...{ title, message }} />
        <Padded $gap="m">
          <Button kind="primary" {...{ label, onPress }} />
          <BackupActions {...{ exportLabel, onReplaced }} />
        </Padded>
      </Scroll>
    </Screen>
  );
}
