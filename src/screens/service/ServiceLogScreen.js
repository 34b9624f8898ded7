import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ChoiceChip, FilterChips } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Filters } from '../../components/layout';
import { SERVICE_TYPES } from '../../redux/rules/records/vocabulary';
import { selectServiceLog } from '../../redux/selectors/service';
import { DrawerScreen } from '../shared/frames';
import { ServiceRow } from '../shared/ServiceRow';

const NO_FILTERS = { type: null, leaksOnly: false };

const renderRow = (entry, style) => <ServiceRow {...{ entry, style }} />;

export function ServiceLogScreen({ navigation }) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const entries = useSelector((state) => selectServiceLog(state, filters));
  const { type, leaksOnly } = filters;
  const isFiltered = Boolean(type) || leaksOnly;

  function add() {
    // A filter could hide the new entry.
    setFilters(NO_FILTERS);
    navigation.navigate('ServiceForm');
  }

  const chips = (
    <Filters role="group" aria-label="Filter entries">
      <ChoiceChip
        label="Leaks only"
        isOn={leaksOnly}
        onPress={() => setFilters({ type, leaksOnly: !leaksOnly })}
      />
      <FilterChips
        choices={Object.entries(SERVICE_TYPES)}
        value={type}
        onChange={(chosen) => setFilters({ leaksOnly, type: chosen })}
      />
    </Filters>
  );

  const empty = isFiltered ? (
    <EmptyState icon="search" title="No matches" message="Tap a filter again to clear it." />
  ) : (
    <EmptyState
      icon="gauge"
      title="No service entries yet"
      message="Log bombardments, vacuum tests, fills and leaks as you process the glass."
    >
      <Button kind="primary" label="Create entry" onPress={add} />
    </EmptyState>
  );

  return (
    <DrawerScreen title="Service Log" addLabel="Add service entry" onAdd={add}>
      <List
        restartOn={`${type} ${leaksOnly}`}
        data={entries}
        renderRow={renderRow}
        header={isFiltered || entries.length > 0 ? chips : null}
        empty={empty}
      />
    </DrawerScreen>
  );
}
