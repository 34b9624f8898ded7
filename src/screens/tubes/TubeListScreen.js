import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { FilterChips } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { List, ListRow } from '../../components/List';
import { GASES } from '../../redux/rules/records/vocabulary';
import { filterTubes, tubeDetails, tubeName } from '../../redux/rules/trade/library';
import { selectManufacturers, selectTubes } from '../../redux/selectors/library';
import { selectSettings } from '../../redux/selectors/workshop';
import { DrawerScreen } from '../shared/frames';

export function TubeListScreen({ navigation }) {
  const tubes = useSelector(selectTubes);
  const { pressureUnit } = useSelector(selectSettings);
  const manufacturers = useSelector(selectManufacturers);
  const [chosenManufacturer, setManufacturer] = useState(null);
  const [gas, setGas] = useState(null);
  // A manufacturer's chip goes with its last tube, and must not keep filtering.
  const manufacturer = manufacturers.has(chosenManufacturer) ? chosenManufacturer : null;

  function add() {
    // A filter could hide the new tube.
    setManufacturer(null);
    setGas(null);
    navigation.navigate('TubeForm');
  }

  const renderItem = ({ item }) => (
    <ListRow
      title={tubeName(item)}
      details={[tubeDetails(item, pressureUnit)]}
      onPress={() => navigation.navigate('TubeDetail', { id: item.id })}
    />
  );

  const empty =
    tubes.length > 0 ? (
      <EmptyState icon="search" title="No matches" message="Tap a filter again to clear it." />
    ) : (
      <EmptyState
        icon="tube"
        title="Add your first tube"
        message="Keep each colour’s maker, diameter, gas and pressure, to match it later."
      >
        <Button kind="primary" label="Create tube" onPress={add} />
      </EmptyState>
    );

  return (
    <DrawerScreen title="Tube Library" addLabel="Add tube" onAdd={add}>
      {tubes.length > 0 && (
        <>
          <FilterChips
            label="Filter by manufacturer"
            choices={[...manufacturers]}
            value={manufacturer}
            onChange={setManufacturer}
          />
          <FilterChips
            label="Filter by gas"
            choices={Object.entries(GASES)}
            value={gas}
            onChange={setGas}
          />
        </>
      )}
      <List
        restartOn={`${manufacturer} ${gas}`}
        data={filterTubes(tubes, { manufacturer, gas })}
        renderItem={renderItem}
        ListEmptyComponent={empty}
      />
    </DrawerScreen>
  );
}
