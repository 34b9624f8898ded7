import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List, ListRow } from '../../components/List';
import { hardwareDetails } from '../../redux/rules/trade/library';
import { selectHardware } from '../../redux/selectors/library';
import { DrawerScreen } from '../shared/frames';

export function HardwareListScreen({ navigation }) {
  const items = useSelector(selectHardware);
  const add = () => navigation.navigate('HardwareForm');
  return (
    <DrawerScreen title="Hardware" addLabel="Add hardware" onAdd={add}>
      <List
        data={items}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            details={[hardwareDetails(item)]}
            onPress={() => navigation.navigate('HardwareDetail', { id: item.id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bolt"
            title="No hardware yet"
            message="List the transformers, electrodes, cable and housings that you build with."
          >
            <Button kind="primary" label="Create hardware" onPress={add} />
          </EmptyState>
        }
      />
    </DrawerScreen>
  );
}
