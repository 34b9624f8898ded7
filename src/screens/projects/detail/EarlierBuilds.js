import { ListRow } from '../../../components/List';
import { Section } from '../../../components/Section';
import { formatAmount } from '../../../redux/rules/format/numbers';
import { joinParts } from '../../../redux/rules/format/text';
import { formatFeet } from '../../../redux/rules/format/units';
import { useOpenProject } from '../../shared/ProjectRow';

export function EarlierBuilds({ builds }) {
  const openProject = useOpenProject();
  const renderBuild = ({ project, glass }) => (
    <ListRow
      key={project.id}
      title={project.name}
      details={[
        joinParts(
          formatFeet(project.totalLengthFt),
          project.estimatedLoadMa
            ? `load ${formatAmount(project.estimatedLoadMa, 'mA')}`
            : 'no load recorded',
        ),
        glass || 'No glass recorded',
      ]}
      onPress={() => openProject(project.id)}
    />
  );
  return (
    <Section title="Earlier builds on this transformer" items={builds} renderItem={renderBuild} />
  );
}
