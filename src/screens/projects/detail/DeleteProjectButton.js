import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { Button } from '../../../components/Button';
import { useFeedback } from '../../../components/Feedback';
import { useCommand } from '../../../hooks/useCommand';
import { deleteProject } from '../../../redux/commands/projects';
import { counted, countedParts, listed, quoted } from '../../../redux/rules/format/text';
import { projectTitle } from '../../../redux/rules/trade/family';
import { isOpenLeak } from '../../../redux/rules/trade/service';
import { selectProjectDetail } from '../../../redux/selectors/projectDetail';

function questionFor({ project, segments, links, entries, family }) {
  const goes = countedParts({ segment: segments.length, 'hardware link': links.length });
  const repeats = family.filter(({ sourceProjectId }) => sourceProjectId === project.id);
  const stays = countedParts({ 'service entry': entries.length, repeat: repeats.length });
  const leaks = entries.filter(isOpenLeak).length;
  const message = [
    leaks > 0 && `It has ${counted(leaks, 'open leak')}, which will stay in the Service Log.`,
    `Deleted for good: the project${goes.length > 0 ? `, with ${listed(goes)}` : ''}.`,
    stays.length > 0 && `Kept: ${listed(stays)}.`,
    goes.length > 0 && 'Tubes and hardware stay in their libraries.',
  ];
  return {
    title: `Delete ${quoted(projectTitle(family, project))}?`,
    message: message.filter(Boolean).join('\n\n'),
    label: 'Delete project',
  };
}

export function DeleteProjectButton({ id }) {
  const { goBack } = useNavigation();
  const store = useStore();
  const run = useCommand();
  const { confirm } = useFeedback();

  async function remove() {
    const isConfirmed = await confirm(questionFor(selectProjectDetail(store.getState(), id)));
    if (isConfirmed && (await run(deleteProject({ id })))) goBack();
  }

  return <Button kind="danger" label="Delete" onPress={remove} />;
}
