import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef } from 'react';
import { useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { BAR_TEXT_SCALE } from '../../../components/Text';
import { useCommand } from '../../../hooks/useCommand';
import { repeatProject } from '../../../redux/commands/projects';
import { createProjectDetailSelector } from '../../../redux/selectors/projectDetail';
import { DeletedScreen, PushedScreen, SteadyButton } from '../../shared/frames';
import { SegmentList } from '../segments/SegmentList';
import { ProjectRecords } from './ProjectRecords';
import { ProjectSummary } from './ProjectSummary';

function DuplicateButton({ project }) {
  const navigation = useNavigation();
  const run = useCommand();
  // Taps that come before the repeat opens share its id, and so make one repeat.
  const repeatId = useRef(null);

  async function duplicate() {
    const id = (repeatId.current ??= uuid());
    if (!(await run(repeatProject({ sourceId: project.id, id })))) return;
    if (repeatId.current !== id) return;
    repeatId.current = null;
    if (navigation.isFocused()) navigation.push('ProjectDetail', { id, isCopy: true });
  }

  return (
    <SteadyButton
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
  // What lies below the segments is mostly off the screen, so it is drawn after the rest.
  const isTopDrawn = useDeferredValue(true, false);
  if (!detail) return <DeletedScreen title="Project" />;

  const { project, segments } = detail;
  function edit(focus) {
    if (isCopy) navigation.setParams({ isCopy: false });
    navigation.navigate('ProjectForm', { id, focus });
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
        below={isTopDrawn ? <ProjectRecords detail={detail} /> : null}
      />
    </PushedScreen>
  );
}
