import { refusal } from '../rules/refusal';
import { buildOf } from '../rules/trade/build';
import { withUnchecked } from '../rules/trade/maximum';
import { repeatOf } from '../rules/trade/repeat';
import { inLayoutOrder } from '../rules/trade/segments';
import { blankEntry } from '../rules/trade/service';
import { isUnchangedSince, statusAndDateAfter, statusAndDateOf } from '../rules/trade/status';
import { applyTransformerEdits, ratingChanges } from '../rules/trade/transformerEdits';
import { command, existing, saveChecked, saveForm } from './command';
import { deleteRecord } from './deleting';
import { putOnTransformer } from './glass';

/** `transformers` is the form's list. With `isRepair`, their new ratings are logged as one. */
export const saveProject = command(
  'save the project',
  (records, { id, isNew, isRepair, fields: { transformers, ...own } }, { now, newId }) => {
    const saved = records.get('projects', id) ?? { id };
    const { project, numberFor } = applyTransformerEdits(buildOf(records, saved), transformers);
    saveForm(
      records,
      'projects',
      { id, isNew, fields: { ...project, ...own } },
      { ifNew: { status: 'active', createdAt: now }, ifChanged: { updatedAt: now } },
    );
    for (const segment of records.where('segments', 'projectId', id)) {
      putOnTransformer(records, segment, numberFor(segment));
    }
    if (!isRepair) return;
    saveChecked(records, 'serviceEntries', {
      ...blankEntry(now),
      ...{ id: newId(), projectId: id, type: 'repair', createdAt: now },
      notes: `Replaced on site. ${ratingChanges(saved, transformers).join('. ')}.`,
    });
  },
);

export const confirmMaximum = command('confirm the maximum', (records, { id, number }, { now }) =>
  records.save('projects', {
    ...withUnchecked(existing(records, 'projects', id), [number], false),
    updatedAt: now,
  }),
);

// A command that can be undone resolves with its change: the project `before` and `after`,
// and any `segments` as they were.

function saveChange(records, before, fields, now) {
  const after = { ...before, ...fields, updatedAt: now };
  records.save('projects', after);
  return { before, after, segments: [] };
}

function checkIsLatest(records, change) {
  if (!isUnchangedSince(change, existing(records, 'projects', change.after.id))) {
    throw refusal('The project has changed since then.');
  }
}

export const changeStatus = command(
  'change the status',
  (records, { id, status, useToday }, { now, today }) => {
    const project = existing(records, 'projects', id);
    return saveChange(
      records,
      project,
      statusAndDateAfter(project, status, { today, useToday }),
      now,
    );
  },
);

/** Follows Mark installed, and is undone together with it. */
export const installToday = command('change the date', (records, change, { now, today }) => {
  checkIsLatest(records, change);
  return saveChange(records, change.before, { status: 'installed', installDate: today }, now);
});

export const undoChange = command('undo that', (records, change, { now }) => {
  checkIsLatest(records, change);
  saveChange(records, change.before, statusAndDateOf(change.before), now);
  change.segments.forEach((segment) => saveChecked(records, 'segments', segment));
});

/** Resolves with the repeat. */
export const repeatProject = command('make the repeat', (records, { sourceId }, { now, newId }) => {
  const source = {
    project: existing(records, 'projects', sourceId),
    segments: inLayoutOrder(records.where('segments', 'projectId', sourceId)),
    links: records.where('projectHardware', 'projectId', sourceId),
  };
  const { project, segments, links } = repeatOf(source, { id: newId(), newId, now });
  records.save('projects', project);
  segments.forEach((segment) => records.save('segments', segment));
  links.forEach((link) => records.save('projectHardware', link));
  return project;
});

export const deleteProject = command('delete the project', (records, { id }) =>
  deleteRecord(records, 'projects', id),
);
