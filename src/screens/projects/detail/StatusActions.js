import { useState } from 'react';
import { Button } from '../../../components/Button';
import { useFeedback } from '../../../components/Feedback';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { Column, Columns, Fill, Row, Stack } from '../../../components/layout';
import { useCommand } from '../../../hooks/useCommand';
import { useOneAtATime } from '../../../hooks/useOneAtATime';
import { changeStatus, undoStatusChange } from '../../../redux/commands/projects';
import { formatDay, localDay } from '../../../redux/rules/format/dates';
import { STATUS_MOVES, isDatedAhead, sameStatusAndDate } from '../../../redux/rules/trade/status';

const MOVES = {
  installed: { label: 'Mark installed', done: 'Marked installed' },
  archived: { label: 'Archive', done: 'Moved to Archived' },
  active: { label: 'Reactivate', done: 'Moved back to Active' },
};

export function StatusActions({ project }) {
  const run = useCommand();
  const oneAtATime = useOneAtATime();
  const { ask } = useFeedback();
  const [lastMove, setLastMove] = useState(null);

  const askForDay = () =>
    ask({
      title: 'Installed today?',
      message: `The installation date, ${formatDay(project.installDate)}, is still to come.`,
      actions: [
        { label: 'Use today', value: 'today', kind: 'primary' },
        { label: 'Keep the date', value: 'kept' },
      ],
    });

  const move = oneAtATime(async (status) => {
    const isEarly = status === 'installed' && isDatedAhead(project, localDay(new Date()));
    const day = isEarly ? await askForDay() : 'kept';
    if (!day) return;
    const done = await run(changeStatus({ id: project.id, status, useToday: day === 'today' }));
    if (done) setLastMove(done.result);
  });

  const undo = oneAtATime(async () => {
    if (await run(undoStatusChange(lastMove))) setLastMove(null);
  });

  return (
    <Stack>
      <Columns>
        {STATUS_MOVES[project.status].map((status) => (
          <Column key={status}>
            <Button label={MOVES[status].label} onPress={() => move(status)} />
          </Column>
        ))}
      </Columns>
      {lastMove && sameStatusAndDate(project, lastMove.after) && (
        <Notice>
          <Row>
            <Fill>
              <Text variant="label">{MOVES[project.status].done}</Text>
            </Fill>
            <Button kind="quiet" label="Undo" onPress={undo} />
          </Row>
        </Notice>
      )}
    </Stack>
  );
}
