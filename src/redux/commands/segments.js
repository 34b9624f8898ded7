import { inLayoutOrder, moved, nextPosition } from '../rules/trade/segments';
import { command, existing, markUpdated, saveForm, unlink } from './command';

export const saveSegment = command((records, { projectId, ...form }, { now }) => {
  const saved = saveForm(records, 'segments', form, {
    ifNew: { projectId, position: nextPosition(records.where('segments', 'projectId', projectId)) },
  });
  if (saved) markUpdated(records, saved, now);
});

export const moveSegment = command((records, { id, toIndex }, { now }) => {
  const segment = existing(records, 'segments', id);
  const layout = inLayoutOrder(records.where('segments', 'projectId', segment.projectId));
  moved(layout, layout.indexOf(segment), toIndex).forEach((other, position) => {
    if (other.position !== position) records.save('segments', { ...other, position });
  });
  markUpdated(records, segment, now);
});

export const deleteSegment = command((records, { id }, { now }) => {
  const segment = existing(records, 'segments', id);
  records.delete('segments', segment);
  markUpdated(records, segment, now);
  unlink(records, 'serviceEntries', records.where('serviceEntries', 'segmentId', id), [
    'segmentId',
  ]);
});
