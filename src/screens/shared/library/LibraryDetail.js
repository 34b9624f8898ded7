import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { useFeedback } from '../../../components/Feedback';
import { List } from '../../../components/List';
import { Facts, SectionHead, SectionText } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Inset, Panel } from '../../../components/layout';
import { useCommand } from '../../../hooks/useCommand';
import { deleteLibraryItem } from '../../../redux/commands/library';
import { COLLECTIONS } from '../../../redux/rules/records/collections';
import { PROJECTS_NAMED, inUseMessage } from '../../../redux/rules/trade/library';
import { quoted } from '../../../redux/rules/format/text';
import { selectProjectsUsing } from '../../../redux/selectors/library';
import { PushedScreen } from '../frames';
import { renderWithStatus, useOpenProject } from '../ProjectRow';

const renderProject = ({ item }) => renderWithStatus(item);

/** A tube or hardware item, with the projects that use it. `ifDeleted` says what else that changes. */
export function LibraryDetail({ collection, item, title, name, facts, formScreen, ifDeleted }) {
  const navigation = useNavigation();
  const openProject = useOpenProject();
  const run = useCommand();
  const { ask, confirm } = useFeedback();
  const projects = useSelector((state) => selectProjectsUsing(state, collection, item.id));
  const { noun } = COLLECTIONS[collection];

  async function explainInUse() {
    const projectId = await ask({
      title: `This ${noun} is in use`,
      message: inUseMessage(noun, projects),
      actions: projects
        .slice(0, PROJECTS_NAMED)
        .map((project) => ({ label: `Open ${project.name}`, value: project.id })),
      cancelLabel: 'Close',
    });
    if (projectId) openProject(projectId);
  }

  async function remove() {
    const isConfirmed = await confirm({
      title: `Delete ${quoted(name)}?`,
      message: ifDeleted ?? 'No project uses it.',
      label: `Delete ${noun}`,
    });
    const command = deleteLibraryItem({ collection, id: item.id });
    if (isConfirmed && (await run(command))) navigation.goBack();
  }

  const header = (
    <>
      <Inset $gap="l">
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Panel $gap="l">
          <Facts facts={facts} />
          {Boolean(item.notes) && <Text selectable>{item.notes}</Text>}
        </Panel>
        <Button kind="danger" label="Delete" onPress={projects.length ? explainInUse : remove} />
      </Inset>
      <SectionHead title="Used in" />
    </>
  );

  return (
    <PushedScreen title={title} onEdit={() => navigation.navigate(formScreen, { id: item.id })}>
      <List
        data={projects}
        renderItem={renderProject}
        ListHeaderComponent={header}
        ListEmptyComponent={<SectionText>No project uses this {noun}.</SectionText>}
      />
    </PushedScreen>
  );
}
