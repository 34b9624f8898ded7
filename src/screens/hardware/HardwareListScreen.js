import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { hardwareDetails } from '../../redux/rules/trade/library';
import { selectHardware } from '../../redux/selectors/library';
import { LibraryRow } from '../shared/library/LibraryRow';
import { DrawerScreen } from '../shared/frames';

const renderItem = ({ item }) => (
  <LibraryRow
    id={item.id}
    title={item.name}
    detail={hardwareDetails(item)}
    screen="HardwareDetail"
  />
);

export function HardwareListScreen({ navigation }) {
  const items = useSelector(selectHardware);
  const add = () => navigation.navigate('HardwareForm');
  return (
    <DrawerScreen title="Hardware" addLabel="Add hardware" onAdd={add}>
      <List
        data={items}
        renderItem={renderItem}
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
