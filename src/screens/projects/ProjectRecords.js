import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { useFeedback } from '../../components/Feedback';
import { Facts, Section, SectionHead, SectionText } from '../../components/Section';
import { Padded } from '../../components/layout';
import { useCommand } from '../../hooks/useCommand';
import { useGoBack } from '../../hooks/useGoBack';
import { deleteProject } from '../../redux/commands/projects';
import { formatDayOf } from '../../redux/rules/dates';
import { counted, quoted } from '../../redux/rules/text';
import { LinkRow } from '../hardware/LinkRow';
import { SteadyButton } from '../navigation/frames';
import { ServiceRow } from '../service/ServiceRow';
import { EarlierBuilds } from './EarlierBuilds';
import { renderWithStatus } from './ProjectRow';

function DeleteButton({ detail: { project, segments, links, entries, repeats } }) {
  const goBack = useGoBack();
  const run = useCommand();
  const { confirm } = useFeedback();

  async function remove() {
    const goes = `${counted(segments.length, 'segment')} and ${counted(links.length, 'hardware link')}`;
    const stays = `${counted(entries.length, 'service entry')} and ${counted(repeats.length, 'repeat')}`;
    const isConfirmed = await confirm({
      title: `Delete ${quoted(project.name)}?`,
      message: `Deleted for good: the project, with ${goes}.\n\nKept, without their link to it: ${stays}. Tubes and hardware stay in their libraries.`,
      label: 'Delete project',
    });
    if (isConfirmed && (await run(deleteProject({ id: project.id })))) goBack();
  }

  return <SteadyButton kind="danger" label="Delete" onPress={remove} />;
}

/** The part of a project's screen below its segments. */
export function ProjectRecords({ detail }) {
  const navigation = useNavigation();
  const { project, links, entries, earlier, repeats } = detail;
  const addButton = (label, text, screen) => (
    <Button
      kind="quiet"
      icon="add"
      {...{ label, text }}
      onPress={() => navigation.navigate(screen, { projectId: project.id })}
    />
  );
  return (
    <>
      <Section
        title="Hardware"
        action={addButton('Link hardware', 'Link', 'HardwareLink')}
        items={links}
        renderItem={(link) => <LinkRow key={link.hardwareId} link={link} project={project} />}
        empty="No hardware linked."
      />
      {Boolean(project.notes) && (
        <>
          <SectionHead title="Notes" />
          <SectionText tone="text" selectable>
            {project.notes}
          </SectionText>
        </>
      )}
      <Section
        title="Service entries"
        action={addButton('Add service entry', 'Add', 'ServiceForm')}
        items={entries}
        renderItem={(entry) => <ServiceRow key={entry.id} entry={entry} hidesProject />}
        empty="No service entries."
      />
      <Section title="Repeats" items={repeats} renderItem={renderWithStatus} />
      <EarlierBuilds builds={earlier} />
      <Padded $gap="l">
        <Facts
          facts={{
            Created: formatDayOf(project.createdAt),
            Updated: formatDayOf(project.updatedAt),
          }}
        />
        <DeleteButton detail={detail} />
      </Padded>
    </>
  );
}
