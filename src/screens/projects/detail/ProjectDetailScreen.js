import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { BAR_TEXT_SCALE } from '../../../components/Text';
import { useCommand } from '../../../hooks/useCommand';
import { useOneAtATime } from '../../../hooks/useOneAtATime';
import { repeatProject } from '../../../redux/commands/projects';
import { createProjectDetailSelector } from '../../../redux/selectors/projectDetail';
import { DeletedScreen, PushedScreen } from '../../shared/frames';
import { SegmentList } from '../segments/SegmentList';
import { ProjectRecords } from './ProjectRecords';
import { ProjectSummary } from './ProjectSummary';

function DuplicateButton({ project }) {
  const navigation = useNavigation();
  const run = useCommand();
  const oneAtATime = useOneAtATime();
  const duplicate = oneAtATime(async () => {
    const done = await run(repeatProject({ sourceId: project.id }));
    if (done) navigation.push('ProjectDetail', { id: done.result, isCopy: true });
  });

  return (
    <Button
      kind="primary"
      icon="repeat"
      label="Duplicate as repeat order"
      maxScale={BAR_TEXT_SCALE}
      onPress={duplicate}
    />
  );
}

export function ProjectDetailScreen({ navigation, route }) {
  const { id, isCopy } = route.params;
  const detail = useSelector(useMemo(() => createProjectDetailSelector(id), [id]));
  if (!detail) return <DeletedScreen title="Project" />;

  const { project, segments } = detail;
  function edit(focus) {
    if (isCopy) navigation.setParams({ isCopy: false });
    navigation.navigate('ProjectForm', { projectId: id, focus });
  }
  const isJustCopied = isCopy && project.updatedAt === project.createdAt;
  return (
    <PushedScreen
      title="Project"
      onEdit={() => edit()}
      footer={<DuplicateButton project={project} />}
    >
      <SegmentList
        project={project}
        segments={segments}
        above={<ProjectSummary detail={detail} isJustCopied={isJustCopied} onEdit={edit} />}
        below={<ProjectRecords detail={detail} />}
      />
    </PushedScreen>
  );
}
