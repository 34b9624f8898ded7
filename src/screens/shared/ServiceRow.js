import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/List';
import { Text } from '../../components/Text';
import { Wrap } from '../../components/layout';
import { SERVICE_TYPES } from '../../redux/rules/records/vocabulary';
import { formatInstant } from '../../redux/rules/format/dates';
import { tubeName } from '../../redux/rules/trade/library';
import { formatAmount } from '../../redux/rules/format/numbers';
import { isOpenLeak } from '../../redux/rules/trade/service';
import { joinParts } from '../../redux/rules/format/text';
import { selectRecord } from '../../redux/selectors/workshop';

function selectSubject(state, { projectId, segmentId, tubeId }, hidesProject) {
  const tube = selectRecord(state, 'tubes', tubeId);
  return joinParts(
    !hidesProject && selectRecord(state, 'projects', projectId)?.name,
    selectRecord(state, 'segments', segmentId)?.label,
    tube && tubeName(tube),
  );
}

export function ServiceRow({ entry, hidesProject }) {
  const navigation = useNavigation();
  const subject = useSelector((state) => selectSubject(state, entry, hidesProject));
  const reading = entry.gaugeReading && formatAmount(entry.gaugeReading, entry.gaugeUnit);
  return (
    <ListRow
      title={SERVICE_TYPES[entry.type]}
      details={[subject, joinParts(formatInstant(entry.performedAt), reading)]}
      onPress={() => navigation.navigate('ServiceForm', { id: entry.id })}
    >
      {entry.leakDetected && (
        <Wrap>
          {isOpenLeak(entry) ? (
            <Chip label="Open leak" tone="warning" />
          ) : (
            <Chip label="Leak resolved" />
          )}
          {Boolean(entry.leakLocation) && <Text variant="small">{entry.leakLocation}</Text>}
        </Wrap>
      )}
    </ListRow>
  );
}
