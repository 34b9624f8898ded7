import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListRow } from '../../../components/List';
import { Text } from '../../../components/Text';
import { powerMismatch, tubeDetails, tubeName } from '../../../redux/rules/trade/library';
import { joinParts } from '../../../redux/rules/format/text';
import { formatFeet } from '../../../redux/rules/format/units';
import { selectSettings } from '../../../redux/selectors/workshop';
import { Mismatch } from '../detail/LinkRow';

export function SegmentRow({ segment, project }) {
  const navigation = useNavigation();
  const { pressureUnit } = useSelector(selectSettings);
  const { id, label, tube, hardware } = segment;

  return (
    <ListRow
      title={label}
      onLongPress={() => navigation.navigate('Reorder', { id, projectId: project.id })}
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
