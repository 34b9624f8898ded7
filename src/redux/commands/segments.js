import { inLayoutOrder, moved, nextPosition } from '../rules/trade/segments';
import { command, existing, markUpdated, saveForm } from './command';
import { deleteRecord } from './deleting';

export const saveSegment = command(
  'save the segment',
  (records, { projectId, ...form }, { now }) => {
    const saved = saveForm(records, 'segments', form, {
      ifNew: {
        projectId,
        position: nextPosition(records.where('segments', 'projectId', projectId)),
      },
    });
    if (saved) markUpdated(records, saved, now);
  },
);

export const moveSegment = command('move the segment', (records, { id, toIndex }, { now }) => {
  const segment = existing(records, 'segments', id);
  const layout = inLayoutOrder(records.where('segments', 'projectId', segment.projectId));
  moved(layout, layout.indexOf(segment), toIndex).forEach((other, position) => {
    if (other.position !== position) records.save('segments', { ...other, position });
  });
  markUpdated(records, segment, now);
});

export const deleteSegment = command('delete the segment', (records, { id }, { now }) =>
  markUpdated(records, deleteRecord(records, 'segments', id), now),
);
