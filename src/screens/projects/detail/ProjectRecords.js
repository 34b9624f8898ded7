import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { useFeedback } from '../../../components/Feedback';
import { Facts, Section, SectionHead, SectionText } from '../../../components/Section';
import { Padded } from '../../../components/layout';
import { useCommand } from '../../../hooks/useCommand';
import { deleteProject } from '../../../redux/commands/projects';
import { formatDayOf } from '../../../redux/rules/format/dates';
import { countedParts, listed, quoted } from '../../../redux/rules/format/text';
import { LinkRow } from './LinkRow';
import { ServiceRow } from '../../shared/ServiceRow';
import { renderWithStatus } from '../../shared/ProjectRow';

function whatDeletingDoes({ segments, links, entries, repeats }) {
  const goes = countedParts({ segment: segments.length, 'hardware link': links.length });
  const stays = countedParts({ 'service entry': entries.length, repeat: repeats.length });
  return [
    `Deleted for good: the project${goes.length > 0 ? `, with ${listed(goes)}` : ''}.`,
    stays.length > 0 && `Kept, without their link to it: ${listed(stays)}.`,
    goes.length > 0 && 'Tubes and hardware stay in their libraries.',
  ]
    .filter(Boolean)
    .join('\n\n');
}

function DeleteButton({ detail }) {
  const { project } = detail;
  const { goBack } = useNavigation();
  const run = useCommand();
  const { confirm } = useFeedback();

  async function remove() {
    const isConfirmed = await confirm({
      title: `Delete ${quoted(project.name)}?`,
      message: whatDeletingDoes(detail),
      label: 'Delete project',
    });
    if (isConfirmed && (await run(deleteProject({ id: project.id })))) goBack();
  }

  return <Button kind="danger" label="Delete" onPress={remove} />;
}

/** The part of a project's screen below its segments. */
export function ProjectRecords({ detail }) {
  const navigation = useNavigation();
  const { project, links, entries, repeats } = detail;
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
