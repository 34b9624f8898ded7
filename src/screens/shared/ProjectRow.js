import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/List';
import { Text } from '../../components/Text';
import { Spread, Wrap } from '../../components/layout';
import { STATUSES } from '../../redux/rules/records/vocabulary';
import { formatDay } from '../../redux/rules/format/dates';
import { footageOf, formatRating, loadOf } from '../../redux/rules/trade/power';

export function useOpenProject() {
  const navigation = useNavigation();
  return (id) => {
    Keyboard.dismiss();
    if (navigation.isFocused()) navigation.push('ProjectDetail', { id });
  };
}

/** Its status, if asked for, and its warnings. */
export function projectChips(project, showsStatus) {
  return [
    showsStatus && [STATUSES[project.status], project.status === 'active' ? 'accent' : 'muted'],
    loadOf(project)?.isOverloaded && ['Overload', 'warning'],
    footageOf(project)?.isOver && ['Over footage', 'warning'],
  ]
    .filter(Boolean)
    .map(([label, tone]) => <Chip key={label} label={label} tone={tone} />);
}

export function ProjectRow({ project, showsStatus }) {
  const openProject = useOpenProject();
  const load = loadOf(project);
  const chips = projectChips(project, showsStatus);
  return (
    <ListRow
      title={project.name}
      details={[project.clientLocation]}
      onPress={() => openProject(project.id)}
    >
      <Spread $gap="xs">
        <Text variant="small" tone="muted" figures>
          {project.installDate ? formatDay(project.installDate) : 'No date'}
        </Text>
        <Text variant="label" tone={load?.isOverloaded ? 'warning' : 'text'} figures>
          {load?.figures ?? formatRating(project)}
        </Text>
      </Spread>
      {chips.length > 0 && <Wrap $gap="xs">{chips}</Wrap>}
    </ListRow>
  );
}

export const renderWithStatus = (project) => (
  <ProjectRow key={project.id} project={project} showsStatus />
);
