import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, LinkButton } from '../../../components/Button';
import { List } from '../../../components/List';
import { SectionHead, SectionText } from '../../../components/Section';
import { BAR_TEXT_SCALE } from '../../../components/Text';
import { Stack } from '../../../components/layout';
import { transformerNumberOf, transformersOf } from '../../../redux/rules/trade/transformers';
import { selectProjectDetail } from '../../../redux/selectors/projectDetail';
import { DeletedScreen, PushedScreen } from '../../shared/frames';
import { SegmentRow } from '../segments/SegmentRow';
import { ChangeNotice } from './ChangeNotice';
import { PowerCard } from './PowerCard';
import { ProjectActions } from './ProjectActions';
import { ProjectRecords } from './ProjectRecords';
import { ProjectSummary, fitsInBar } from './ProjectSummary';

export function ProjectDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const detail = useSelector((state) => selectProjectDetail(state, id));
  const [lastChange, setLastChange] = useState(null);
  const open = (screen, params) => navigation.navigate(screen, { projectId: id, ...params });
  // A family shares one screen, so that repeats do not pile up.
  const showProject = (otherId) => navigation.setParams({ id: otherId });

  function edit(focus, number) {
    setLastChange(null);
    open('ProjectForm', focus && { focus, number });
  }

  if (!detail) return <DeletedScreen title="Project" />;
  const { project, segments } = detail;
  const hasSeveral = transformersOf(project).length > 1;

  const header = (
    <>
      <Stack gap="m">
        <ProjectSummary project={project} family={detail.family} />
        <ProjectActions project={project} onChange={setLastChange} onRepeat={showProject} />
        <PowerCard detail={detail} onEdit={edit} />
      </Stack>
      <SectionHead title="Segments">
        {segments.length > 1 && <LinkButton label="Reorder" onPress={() => open('Reorder')} />}
      </SectionHead>
    </>
  );

  return (
    <PushedScreen
      title={fitsInBar(project.name) ? project.name : 'Project'}
      onEdit={edit}
      footer={
        <>
          {lastChange && (
            <ChangeNotice
              change={lastChange}
              project={project}
              onChange={setLastChange}
              onEdit={edit}
            />
          )}
          <Button
            kind="primary"
            icon="add"
            label="Add segment"
            maxScale={BAR_TEXT_SCALE}
            onPress={() => open('SegmentForm')}
          />
        </>
      }
    >
      <List
        restartOn={id}
        data={segments}
        renderRow={(segment, style) => (
          <SegmentRow
            {...segment}
            mark={hasSeveral && transformerNumberOf(segment)}
            style={style}
          />
        )}
        header={header}
        empty={<SectionText>No segments. Add one for each piece of glass.</SectionText>}
        footer={<ProjectRecords detail={detail} onChange={setLastChange} onOpenKin={showProject} />}
      />
    </PushedScreen>
  );
}
