import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { selectMatchingHardware } from '../../redux/selectors/matches';
import { SearchList } from '../shared/SearchList';
import { DrawerScreen } from '../shared/frames';

export function HardwareListScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const records = useSelector((state) => selectMatchingHardware(state, query));

  function add() {
    // A search could hide the new item.
    setQuery('');
    navigation.navigate('HardwareForm');
  }

  return (
    <DrawerScreen title="Hardware" addLabel="Add hardware" onAdd={add}>
      <SearchList
        collection="hardware"
        {...{ records, query }}
        onSearch={setQuery}
        onOpen={(id) => navigation.navigate('HardwareDetail', { id })}
        empty={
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
