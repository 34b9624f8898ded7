import { useNavigation } from '@react-navigation/native';
import { TileButton } from '../../../components/Button';
import { useFeedback } from '../../../components/Feedback';
import { Wrap } from '../../../components/layout';
import { useCommand } from '../../../hooks/useCommand';
import { useOneAtATime } from '../../../hooks/useOneAtATime';
import { changeStatus, repeatProject } from '../../../redux/commands/projects';
import { formatDay, localDay } from '../../../redux/rules/format/dates';
import { STATUS_MOVES } from '../../../redux/rules/trade/status';

const MOVES = {
  installed: { label: 'Mark installed', icon: 'check', done: 'Marked installed' },
  archived: { label: 'Archive', icon: 'archive', done: 'Moved to Archived' },
  active: { label: 'Reactivate', icon: 'bolt', done: 'Moved back to Active' },
};

/** `onChange` gets each change that is made here, for ChangeNotice. */
export function ProjectActions({ project: { id, status, installDate }, onChange, onRepeat }) {
  const navigation = useNavigation();
  const run = useCommand();
  const oneAtATime = useOneAtATime();
  const { ask } = useFeedback();

  const askForDay = () =>
    ask({
      title: 'Installed today?',
      message: `The installation date, ${formatDay(installDate)}, is still to come.`,
      actions: [
        { label: 'Use today', value: 'today', kind: 'primary' },
        { label: 'Keep the date', value: 'kept' },
      ],
    });

  const moveTo = oneAtATime(async (next) => {
    const today = localDay(new Date());
    const planned = (next === 'installed' && installDate) || today;
    const day = planned > today ? await askForDay() : 'kept';
    const done = day && (await run(changeStatus({ id, status: next, useToday: day === 'today' })));
    if (done)
      onChange({ ...done.result, title: MOVES[next].done, keptDay: planned < today && planned });
  });

  const duplicate = oneAtATime(async () => {
    const done = await run(repeatProject({ sourceId: id }));
    if (!done) return;
    onChange({ after: done.result, title: 'Repeat order created' });
    onRepeat(done.result.id);
  });

  return (
    <Wrap gap="s">
      {STATUS_MOVES[status].map((next) => (
        <TileButton key={next} {...MOVES[next]} onPress={() => moveTo(next)} />
      ))}
      <TileButton
        label="Duplicate as repeat order"
        text="Duplicate"
        icon="repeat"
        onPress={duplicate}
      />
      <TileButton
        label="Build sheet"
        icon="sheet"
        onPress={() => navigation.navigate('BuildSheet', { projectId: id })}
      />
    </Wrap>
  );
}
