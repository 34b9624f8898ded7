import { useNavigation } from '@react-navigation/native';
import { useSelector, useStore } from 'react-redux';
import { Button } from '../../../components/Button';
import { useFeedback } from '../../../components/Feedback';
import { List } from '../../../components/List';
import { Facts, SectionHead, SectionText } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Cell, Group, Row, Stack } from '../../../components/layout';
import { useCommand } from '../../../hooks/useCommand';
import { deleteLibraryItem } from '../../../redux/commands/library';
import { quoted } from '../../../redux/rules/format/text';
import { COLLECTIONS } from '../../../redux/rules/records/collections';
import { PROJECTS_NAMED, inUseMessage } from '../../../redux/rules/trade/library';
import { selectProjectTitle } from '../../../redux/selectors/families';
import { selectProjectsUsing } from '../../../redux/selectors/library';
import { ProjectRow, useOpenProject } from '../ProjectRow';
import { PushedScreen } from '../frames';

/** A tube or hardware item, with the projects that use it. `ifDeleted(state)` says what else changes. */
export function LibraryDetail({ collection, item, title, mark, facts, formScreen, ifDeleted }) {
  const navigation = useNavigation();
  const store = useStore();
  const openProject = useOpenProject();
  const run = useCommand();
  const { ask, confirm } = useFeedback();
  const projects = useSelector((state) => selectProjectsUsing(state, collection, item.id));
  const { noun, titleField } = COLLECTIONS[collection];

  async function explainInUse() {
    const titleOf = (project) => selectProjectTitle(store.getState(), project);
    const projectId = await ask({
      title: `This ${noun} is in use`,
      message: inUseMessage(noun, projects, titleOf),
      actions: projects
        .slice(0, PROJECTS_NAMED)
        .map((project) => ({ label: `Open ${titleOf(project)}`, value: project.id })),
      cancelLabel: 'Close',
    });
    if (projectId) openProject(projectId);
  }

  async function remove() {
    const isConfirmed = await confirm({
      title: `Delete ${quoted(item[titleField])}?`,
      message: ifDeleted?.(store.getState()) ?? 'No project uses it.',
      label: `Delete ${noun}`,
    });
    const command = deleteLibraryItem({ collection, id: item.id });
    if (isConfirmed && (await run(command))) navigation.goBack();
  }

  const header = (
    <>
      <Stack gap="m">
        <Group>
          <Cell>
            <Row gap="m">
              {mark}
              <Text role="heading" aria-level={2} variant="heading">
                {item[titleField]}
              </Text>
            </Row>
            {Boolean(item.notes) && <Text selectable>{item.notes}</Text>}
          </Cell>
          <Facts facts={facts} />
        </Group>
        <Button kind="danger" label="Delete" onPress={projects.length ? explainInUse : remove} />
      </Stack>
      <SectionHead title="Used in" />
    </>
  );

  return (
    <PushedScreen title={title} onEdit={() => navigation.navigate(formScreen, { id: item.id })}>
      <List
        data={projects}
        renderRow={(project, style) => (
          <ProjectRow {...{ project, style }} showsStatus onOpen={openProject} />
        )}
        header={header}
        empty={<SectionText>No project uses this {noun}.</SectionText>}
      />
    </PushedScreen>
  );
}
