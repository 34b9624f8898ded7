import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { FilterChips } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Filters, Wrap } from '../../components/layout';
import { GASES } from '../../redux/rules/records/vocabulary';
import { filterTubes } from '../../redux/rules/trade/library';
import { selectManufacturers } from '../../redux/selectors/library';
import { selectMatchingTubes } from '../../redux/selectors/matches';
import { NoMatches, SearchList } from '../shared/SearchList';
import { DrawerScreen } from '../shared/frames';

export function TubeListScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const [manufacturer, setManufacturer] = useState(null);
  const [gas, setGas] = useState(null);
  const tubes = useSelector((state) => selectMatchingTubes(state, query));
  const manufacturers = useSelector(selectManufacturers);
  const hasTubes = manufacturers.size > 0;
  // A manufacturer's chip goes with its last tube, and its filter with it.
  if (manufacturer && !manufacturers.has(manufacturer)) setManufacturer(null);

  function add() {
    // A search or a filter could hide the new tube.
    setQuery('');
    setManufacturer(null);
    setGas(null);
    navigation.navigate('TubeForm');
  }

  const filters = (
    <>
      <Wrap role="group" aria-label="Filter by manufacturer">
        <FilterChips choices={[...manufacturers]} value={manufacturer} onChange={setManufacturer} />
      </Wrap>
      <Filters role="group" aria-label="Filter by gas">
        <FilterChips choices={Object.entries(GASES)} value={gas} onChange={setGas} />
      </Filters>
    </>
  );

  const noTubes = (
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
      <SearchList
        collection="tubes"
        records={filterTubes(tubes, { manufacturer, gas })}
        query={query}
        restartOn={`${manufacturer} ${gas} ${query}`}
        onSearch={setQuery}
        onOpen={(id) => navigation.navigate('TubeDetail', { id })}
        header={hasTubes ? filters : null}
        empty={hasTubes ? <NoMatches /> : noTubes}
      />
    </DrawerScreen>
  );
}
