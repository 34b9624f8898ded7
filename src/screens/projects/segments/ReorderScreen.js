import { useState } from 'react';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { DragHandle, DragList } from '../../../components/DragList';
import { BAR_TEXT_SCALE, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { Row } from '../../../components/layout';
import { radius, space } from '../../../components/theme';
import { useCommand } from '../../../hooks/useCommand';
import { moveSegment } from '../../../redux/commands/segments';
import { formatFeet } from '../../../redux/rules/format/units';
import { moved } from '../../../redux/rules/trade/segments';
import { selectSegmentsOf } from '../../../redux/selectors/projectDetail';
import { BarButton, PushedScreen } from '../../shared/frames';

const Tile = styled.View`
  flex-direction: row;
  align-items: center;
  border-radius: ${radius('m')};
  background-color: ${({ theme, $on }) => theme.colors[$on ? 'accentSoft' : 'surface']};
`;

const Choice = styled(Touchable)`
  flex: 1;
  align-self: stretch;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${space('s')};
  padding-left: ${space('l')};
`;

const Move = styled(Button)`
  flex-grow: 1;
  flex-shrink: 1;
`;

const SegmentTile = ({ id, label, lengthFt, isChosen, onChoose }) => (
  <Tile $on={isChosen}>
    <Choice role="radio" aria-checked={isChosen} onPress={() => onChoose(id)}>
      <Text variant="strong" tone={isChosen ? 'accent' : 'text'} numberOfLines={1}>
        {label}
      </Text>
      <Text variant="small" tone="muted" figures>
        {formatFeet(lengthFt)}
      </Text>
    </Choice>
    <DragHandle label={`Drag ${label}`} />
  </Tile>
);

export function ReorderScreen({ navigation, route }) {
  const run = useCommand();
  const segments = useSelector((state) => selectSegmentsOf(state, route.params.projectId));
  const [chosenId, setChosenId] = useState(route.params.id ?? segments[0]?.id);
  // The order while it is being saved, so that a dropped row does not jump back first.
  const [pending, setPending] = useState(null);
  const shown = pending ?? segments;
  const place = shown.findIndex(({ id }) => id === chosenId);

  async function move(from, to) {
    if (from === to) return;
    const order = moved(shown, from, to);
    setChosenId(shown[from].id);
    setPending(order);
    await run(moveSegment({ id: shown[from].id, toIndex: to }));
    setPending((current) => (current === order ? null : current));
  }

  const moveButton = (icon, to) => (
    <Move
      staysPut
      maxScale={BAR_TEXT_SCALE}
      icon={icon}
      label={`Move ${icon}`}
      disabled={place < 0 || !shown[to]}
      onPress={() => move(place, to)}
    />
  );

  return (
    <PushedScreen
      title="Reorder"
      right={<BarButton label="Done" onPress={navigation.goBack} />}
      footer={
        <Row>
          {moveButton('up', place - 1)}
          {moveButton('down', place + 1)}
        </Row>
      }
    >
      <DragList
        data={shown}
        renderItem={({ item }) => (
          <SegmentTile {...item} isChosen={item.id === chosenId} onChoose={setChosenId} />
        )}
        chosenIndex={place}
        onMove={move}
      />
    </PushedScreen>
  );
}
