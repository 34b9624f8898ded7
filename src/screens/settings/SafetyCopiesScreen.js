import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { Scroll } from '../../components/Scroll';
import { Text } from '../../components/Text';
import { Group, Page } from '../../components/layout';
import { selectCopies } from '../../redux/selectors/workshop';
import { PushedScreen } from '../shared/frames';
import { CopyList } from './CopyList';
import { CopyTrouble } from './CopyTrouble';

const ABOUT =
  'The app makes these by itself after changes, and before it replaces anything. They stay on this phone.';

export function SafetyCopiesScreen() {
  const { list } = useSelector(selectCopies);
  return (
    <PushedScreen title="Safety copies">
      <Scroll>
        <Page>
          <CopyTrouble />
          {list.length > 0 ? (
            <Text tone="muted">{ABOUT}</Text>
          ) : (
            <EmptyState icon="repeat" title="No safety copies yet" message={ABOUT} />
          )}
          <Group>
            <CopyList />
          </Group>
        </Page>
      </Scroll>
    </PushedScreen>
  );
}
