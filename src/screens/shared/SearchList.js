import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { SearchBox } from '../../components/fields/TextField';
import { Inset } from '../../components/layout';
import { SCALES } from '../../components/theme';
import { RecordRow } from './RecordRow';
import { PICKABLE } from './forms/pickable';

const styles = StyleSheet.create({ search: { paddingBottom: SCALES.space.s } });

export const NoMatches = () => (
  <EmptyState icon="search" title="No matches" message="Try fewer words, or clear any filter." />
);

/** A search box over a collection's `records`. `empty` shows while nothing is typed. */
export function SearchList({
  collection,
  records,
  query,
  onSearch,
  onOpen,
  chosenId,
  empty,
  ...list
}) {
  return (
    <>
      <Inset style={styles.search}>
        <SearchBox label={PICKABLE[collection].searchLabel} value={query} onChange={onSearch} />
      </Inset>
      <List
        restartOn={query}
        data={records}
        renderRow={(record, style) => (
          <RecordRow
            {...{ collection, record, style }}
            isChosen={record.id === chosenId}
            onPress={() => onOpen(record.id)}
          />
        )}
        empty={query ? <NoMatches /> : empty}
        {...list}
      />
    </>
  );
}
