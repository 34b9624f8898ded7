import { inLayoutOrder, moved, nextPosition, sectionMatesOf } from '../rules/trade/segments';
import { transformerNumberOf } from '../rules/trade/transformers';
import { command, existing, markUpdated, saveForm } from './command';
import { deleteRecord } from './deleting';
import { changingGlass, putOnTransformer } from './glass';

/** The rest of the segment's section follows it to its transformer. */
export const saveSegment = command('save the segment', (records, { projectId, ...form }, { now }) =>
  changingGlass(records, [projectId], () => {
    const others = records.where('segments', 'projectId', projectId);
    const ifNew = { projectId, position: nextPosition(others) };
    const saved = saveForm(records, 'segments', form, { ifNew });
    if (!saved) return;
    for (const mate of sectionMatesOf(saved, others)) {
      putOnTransformer(records, mate, transformerNumberOf(saved));
    }
    markUpdated(records, saved, now);
  }),
);

/** Moves a project's segments from one tube to another. Resolves with a change for undoChange. */
export const changeTube = command(
  'change the tube',
  (records, { projectId, fromId, toId }, { now }) => {
    const before = existing(records, 'projects', projectId);
    const tubeId = existing(records, 'tubes', toId).id;
    const segments = records
      .where('segments', 'projectId', projectId)
      .filter((segment) => segment.tubeId === fromId);
    changingGlass(records, [projectId], () =>
      segments.forEach((segment) => records.save('segments', { ...segment, tubeId })),
    );
    markUpdated(records, { projectId }, now);
    return { before, after: records.get('projects', projectId), segments };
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
