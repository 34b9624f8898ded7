import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Button } from '../../../components/Button';
import { ROWS_UNDER_HEADER } from '../../../components/List';
import { SectionHead, SectionText } from '../../../components/Section';
import { useCommand } from '../../../hooks/useCommand';
import { moveSegment } from '../../../redux/commands/segments';
import { moved } from '../../../redux/rules/trade/segments';
import { SegmentRow } from './SegmentRow';
import { LIST_STYLE, useRowKeys } from './dragSupport';

const { fill } = StyleSheet.create({ fill: { flex: 1 } });

// Past the distance at which scrolling starts, so that the drag gesture does not take it over.
const DRAG_STARTS_AFTER = 16;

// The library's scrolling at the edges starts by itself on a scrolled list, and strands the row.
const NEVER_AT_AN_EDGE = -1;

/** A draggable list cannot sit in a scroll view, so the screen's other parts sit in the list. */
export function SegmentList({ project, segments, above, below }) {
  const navigation = useNavigation();
  const run = useCommand();
  const { keyExtractor, onHeaderLayout } = useRowKeys();
  const [showsMoves, setShowsMoves] = useState(false);
  // The order while it is being saved, so that a dropped row does not jump back first.
  const [pending, setPending] = useState(null);
  const shown = pending ?? segments;
  const canReorder = shown.length > 1;

  async function move(from, to) {
    if (from === to || !shown[from] || !shown[to]) return;
    const order = moved(shown, from, to);
    setPending(order);
    await run(moveSegment({ id: shown[from].id, toIndex: to }));
    setPending((current) => (current === order ? null : current));
  }

  function renderItem({ item, drag }) {
    const index = shown.indexOf(item);
    const moveTo = (to) => (shown[to] ? () => move(index, to) : undefined);
    return (
      <SegmentRow
        segment={item}
        project={project}
        moves={canReorder && showsMoves && { up: moveTo(index - 1), down: moveTo(index + 1) }}
        onDrag={canReorder && drag}
        onHandlePress={() => setShowsMoves(true)}
      />
    );
  }

  const header = (
    <View onLayout={onHeaderLayout}>
      {above}
      <SectionHead title="Segments">
        {canReorder && (
          <Button
            kind="quiet"
            label={showsMoves ? 'Done' : 'Reorder'}
            onPress={() => setShowsMoves(!showsMoves)}
          />
        )}
        <Button
          kind="quiet"
          icon="add"
          label="Add segment"
          text="Add"
          onPress={() => navigation.navigate('SegmentForm', { projectId: project.id })}
        />
      </SectionHead>
      {shown.length === 0 && (
        <SectionText>No segments. Add one for each piece of glass.</SectionText>
      )}
    </View>
  );

  return (
    <DraggableFlatList
      data={shown}
      keyExtractor={keyExtractor}
      initialNumToRender={ROWS_UNDER_HEADER}
      renderItem={renderItem}
      onDragEnd={({ from, to }) => move(from, to)}
      activationDistance={DRAG_STARTS_AFTER}
      autoscrollThreshold={NEVER_AT_AN_EDGE}
      containerStyle={fill}
      style={LIST_STYLE}
      ListHeaderComponent={header}
      ListFooterComponent={below}
    />
  );
}
