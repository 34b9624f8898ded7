import { LinkButton } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useCommand } from '../../../hooks/useCommand';
import { useOneAtATime } from '../../../hooks/useOneAtATime';
import { installToday, undoChange } from '../../../redux/commands/projects';
import { formatDay } from '../../../redux/rules/format/dates';
import { isUnchangedSince } from '../../../redux/rules/trade/status';

/** Says what was just done, until the project changes again. A new repeat has no `before`. */
export function ChangeNotice({ change, project, onChange, onEdit }) {
  const run = useCommand();
  const oneAtATime = useOneAtATime();
  const { title, before, keptDay } = change;

  const takeToday = oneAtATime(async () => {
    const done = await run(installToday(change));
    if (done) onChange({ ...done.result, title });
  });

  const undo = oneAtATime(() => run(undoChange(change)));

  if (!isUnchangedSince(change, project)) return null;
  return before ? (
    <Notice title={title} message={keptDay && `Kept the date, ${formatDay(keptDay)}`}>
      {keptDay && <LinkButton label="Use today" onPress={takeToday} />}
      <LinkButton label="Undo" onPress={undo} />
    </Notice>
  ) : (
    <Notice title={title} message="Check its location, date and notes.">
      <LinkButton label="Check details" onPress={onEdit} />
    </Notice>
  );
}
