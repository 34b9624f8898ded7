import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Chip } from '../../components/Chip';
import { ListRow, RowLine } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatInstant } from '../../redux/rules/format/dates';
import { formatAmount } from '../../redux/rules/format/numbers';
import { joinParts, startOf } from '../../redux/rules/format/text';
import { SERVICE_TYPES } from '../../redux/rules/records/vocabulary';
import { isOpenLeak } from '../../redux/rules/trade/service';
import { selectSubject } from '../../redux/selectors/service';

const NOTES_SHOWN = 90;

export function ServiceRow({ entry, hidesProject, style }) {
  const navigation = useNavigation();
  const subject = useSelector((state) => selectSubject(state, entry, hidesProject));
  const readings = joinParts(
    entry.gaugeReading && formatAmount(entry.gaugeReading, entry.gaugeUnit),
    entry.measuredMa && formatAmount(entry.measuredMa, 'mA'),
  );
  return (
    <ListRow
      title={SERVICE_TYPES[entry.type]}
      end={
        <Text variant="small" tone="muted">
          {formatInstant(entry.performedAt)}
        </Text>
      }
      style={style}
      onPress={() => navigation.navigate('ServiceForm', { id: entry.id })}
    >
      <RowLine
        text={subject}
        end={
          readings && (
            <Text variant="label" figures>
              {readings}
            </Text>
          )
        }
      />
      {entry.leakDetected && (
        <RowLine
          wraps
          before={
            isOpenLeak(entry) ? (
              <Chip label="Open leak" tone="warning" />
            ) : (
              <Chip label="Leak resolved" />
            )
          }
          text={entry.leakLocation}
          tone="text"
        />
      )}
      {Boolean(entry.notes) && <RowLine text={startOf(entry.notes, NOTES_SHOWN)} tone="text" />}
    </ListRow>
  );
}
