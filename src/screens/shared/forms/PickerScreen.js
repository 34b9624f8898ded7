import { useState } from 'react';
import { useSelector } from 'react-redux';
import { AddButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ChosenMark, List, ListRow } from '../../../components/List';
import { SearchBox } from '../../../components/fields/TextField';
import { Padded } from '../../../components/layout';
import { selectSettings } from '../../../redux/selectors/workshop';
import { PushedScreen } from '../frames';
import { returnPick } from './picking';
import { PICKABLE } from './pickable';

export function PickerScreen({ navigation, route }) {
  const { collection, projectId, chosenId } = route.params;
  const { title, searchLabel, describe, selectMatches, add } = PICKABLE[collection];
  const [query, setQuery] = useState('');
  const records = useSelector((state) => selectMatches(state, query, projectId));
  const settings = useSelector(selectSettings);

  function renderItem({ item }) {
    const [name, detail] = describe(item, settings);
    return (
      <ListRow
        title={name}
        details={[detail]}
        after={item.id === chosenId && <ChosenMark />}
        onPress={() => navigation.isFocused() && returnPick(navigation, item.id)}
      />
    );
  }

  const otherwise = query
    ? 'Check the spelling, or try fewer words.'
    : 'Go back and leave this empty.';
  const addOne = () => navigation.navigate(add.screen, { forPicker: true });
  return (
    <PushedScreen title={title}>
      <Padded>
        <SearchBox label={searchLabel} value={query} onChange={setQuery} />
      </Padded>
      <List
        restartOn={query}
        data={records}
        renderItem={renderItem}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={query ? 'No matches' : 'Nothing to choose yet'}
            message={add ? 'Add it here; your form is kept.' : otherwise}
          />
        }
      />
      {add && <AddButton label={add.label} onPress={addOne} />}
    </PushedScreen>
  );
}
