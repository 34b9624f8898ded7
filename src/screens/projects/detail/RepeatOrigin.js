import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/List';
import { Notice } from '../../../components/Notice';
import { SectionHead } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Padded } from '../../../components/layout';
import { formatRating } from '../../../redux/rules/trade/power';
import { countedParts, listed } from '../../../redux/rules/format/text';
import { useOpenProject } from '../../shared/ProjectRow';

export function CopiedNotice({ project, segments, links, onCheck }) {
  const hasPower = formatRating(project) || project.estimatedLoadMa || project.transformerMaxFt;
  const copied = listed([
    hasPower ? 'the power figures' : 'the project',
    ...countedParts({ segment: segments.length, 'hardware item': links.length }),
  ]);
  return (
    <Notice
      title="Repeat order created"
      message={`Copied ${copied}. Service entries stay with the original. Check the location, date and notes.`}
    >
      <Button label="Check details" onPress={onCheck} />
    </Notice>
  );
}

export function RecheckNotice({ reason, onEdit }) {
  return (
    <Notice
      title="Recheck the maximum footage"
      message={`The ${reason} differs from the original’s, and the maximum depends on it.`}
    >
      <Button label="Edit maximum footage" onPress={() => onEdit('transformerMaxFt')} />
    </Notice>
  );
}

export function RepeatOrigin({ project, differences }) {
  const openProject = useOpenProject();
  return (
    <View>
      <SectionHead title="Original" />
      <ListRow
        title={`Repeat of ${project.name}`}
        details={[project.clientLocation]}
        onPress={() => openProject(project.id)}
      />
      <Padded>
        <Text variant="label">
          {differences.length > 0 ? 'Differs from the original:' : `Same build as ${project.name}`}
        </Text>
        {differences.map((line, i) => (
          <Text key={i} variant="small">
            {line}
          </Text>
        ))}
      </Padded>
    </View>
  );
}
