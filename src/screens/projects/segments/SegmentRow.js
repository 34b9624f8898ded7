import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/List';
import { Text } from '../../../components/Text';
import { touch } from '../../../components/theme';
import { powerMismatch, tubeDetails, tubeName } from '../../../redux/rules/trade/library';
import { joinParts } from '../../../redux/rules/format/text';
import { formatFeet } from '../../../redux/rules/format/units';
import { selectSettings } from '../../../redux/selectors/workshop';
import { Mismatch } from '../detail/LinkRow';
import { HANDLE_STYLE } from './dragSupport';

const Handle = styled(Pressable)`
  width: ${touch};
  align-self: stretch;
  align-items: center;
  justify-content: center;
`;

/** With `moves` ({ up, down }) the row has buttons to move it; with `onDrag`, a handle. */
export function SegmentRow({ segment, project, moves, onDrag, onHandlePress }) {
  const navigation = useNavigation();
  const { pressureUnit } = useSelector(selectSettings);
  const { id, label, tube, hardware } = segment;

  const buttons = moves && (
    <>
      <IconButton label={`Move ${label} up`} icon="up" disabled={!moves.up} onPress={moves.up} />
      <IconButton
        label={`Move ${label} down`}
        icon="down"
        disabled={!moves.down}
        onPress={moves.down}
      />
    </>
  );
  const handle = onDrag && (
    <Handle
      role="button"
      aria-label={`Drag ${label}`}
      style={HANDLE_STYLE}
      onPressIn={onDrag}
      onAccessibilityTap={onHandlePress}
    >
      <Icon name="grip" tone="muted" />
    </Handle>
  );

  return (
    <ListRow
      title={label}
      after={buttons || handle}
      onPress={() => navigation.navigate('SegmentForm', { id, projectId: project.id })}
    >
      <Text variant="label" figures>
        {joinParts(formatFeet(segment.lengthFt), tube ? tubeName(tube) : 'No tube')}
      </Text>
      <Text variant="small" tone="muted">
        {[
          tube && tubeDetails(tube, pressureUnit),
          joinParts(`Electrode pair ${segment.sectionNumber}`, hardware?.name),
        ]
          .filter(Boolean)
          .join('\n')}
      </Text>
      {hardware && <Mismatch message={powerMismatch(hardware, project)} />}
    </ListRow>
  );
}
