import { useState } from 'react';
import { useSelector } from 'react-redux';
import { AddButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SearchList } from '../SearchList';
import { PushedScreen } from '../frames';
import { PICKABLE } from './pickable';
import { returnPick } from './picking';

export function PickerScreen({ navigation, route }) {
  const { collection, projectId, chosenId } = route.params;
  const { title, selectMatches, add } = PICKABLE[collection];
  const [query, setQuery] = useState('');
  const records = useSelector((state) => selectMatches(state, query, projectId));

  return (
    <PushedScreen title={title}>
      <SearchList
        {...{ collection, records, query, chosenId }}
        onSearch={setQuery}
        onOpen={(id) => navigation.isFocused() && returnPick(navigation, id)}
        empty={
          <EmptyState
            icon="search"
            title="Nothing to choose yet"
            message={add ? 'Add it here; your form is kept.' : 'Go back and leave this empty.'}
          />
        }
      />
      {add && (
        <AddButton
          label={add.label}
          onPress={() => navigation.navigate(add.screen, { forPicker: true })}
        />
      )}
    </PushedScreen>
  );
}
