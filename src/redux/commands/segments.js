import { inLayoutOrder, moved, nextPosition } from '../rules/segments';
import { command, existing, saveForm, unlink } from './command';

export const saveSegment = command((records, { projectId, ...form }) =>
  saveForm(records, 'segments', form, {
    ifNew: { projectId, position: nextPosition(records.where('segments', 'projectId', projectId)) },
  }),
);

export const moveSegment = command((records, { id, toIndex }) => {
  const segment = existing(records, 'segments', id);
  const layout = inLayoutOrder(records.where('segments', 'projectId', segment.projectId));
  moved(layout, layout.indexOf(segment), toIndex).forEach((other, position) => {
    if (other.position !== position) records.save('segments', { ...other, position });
  });
});

export const deleteSegment = command((records, { id }) => {
  records.delete('segments', existing(records, 'segments', id));
  unlink(records, 'serviceEntries', records.where('serviceEntries', 'segmentId', id), [
    'segmentId',
  ]);
});
