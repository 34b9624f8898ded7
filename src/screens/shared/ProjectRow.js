import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { WarningChips } from '../../components/Chip';
import { ListRow, RowLine } from '../../components/ListRow';
import { Swatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { formatDay, formatNearDay } from '../../redux/rules/format/dates';
import { joinParts } from '../../redux/rules/format/text';
import { sameValue } from '../../redux/rules/records/collections';
import { STATUSES } from '../../redux/rules/records/vocabulary';
import { selectRepeatLabel } from '../../redux/selectors/families';
import { matchedNotes, selectRowSummary } from '../../redux/selectors/projectList';

const MOST_DOTS = 5;

export function useOpenProject() {
  const navigation = useNavigation();
  return (id) => {
    Keyboard.dismiss();
    navigation.push('ProjectDetail', { id });
  };
}

/** Given `today`, an active job's date is told from it. Given a `query`, matching notes show. */
export function ProjectRow({ project, showsStatus, today, query, style, onOpen }) {
  const { id, name, clientLocation, status, installDate } = project;
  const { headline, warnings, swatches } = useSelector(
    (state) => selectRowSummary(state, project),
    sameValue,
  );
  const repeatLabel = useSelector((state) => selectRepeatLabel(state, project));
  const isDue = today && status === 'active';

  return (
    <ListRow
      title={name}
      after={swatches.slice(0, MOST_DOTS).map((swatch, i) => (
        <Swatch key={i} name={swatch} />
      ))}
      end={
        installDate && (
          <Text variant="label" tone={isDue && installDate < today ? 'warning' : 'text'}>
            {isDue ? formatNearDay(installDate, today) : formatDay(installDate)}
          </Text>
        )
      }
      style={style}
      onPress={() => onOpen(id)}
    >
      <RowLine
        wraps
        text={joinParts(clientLocation, repeatLabel, showsStatus && STATUSES[status])}
        after={warnings.length > 0 && <WarningChips labels={warnings} />}
        end={
          headline && (
            <Text variant="small" tone="muted" figures>
              {headline}
            </Text>
          )
        }
      />
      <RowLine text={matchedNotes(project, query)} tone="text" />
    </ListRow>
  );
}
