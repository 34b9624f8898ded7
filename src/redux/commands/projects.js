import { refusal } from '../rules/refusal';
import { repeatOf } from '../rules/trade/repeat';
import { inLayoutOrder } from '../rules/trade/segments';
import { sameStanding, standingAfter, standingOf } from '../rules/trade/status';
import { command, existing, saveForm, unlink } from './command';

export const saveProject = command((records, form, { now }) =>
  saveForm(records, 'projects', form, {
    ifNew: { status: 'active', createdAt: now },
    ifChanged: { updatedAt: now },
  }),
);

/** Resolves with the move, which undoMove takes. */
export const moveProject = command((records, { id, status, useToday }, { now, today }) => {
  const project = existing(records, 'projects', id);
  const after = standingAfter(project, status, { today, useToday });
  records.save('projects', { ...project, ...after, updatedAt: now });
  return { id, before: standingOf(project), after };
});

export const undoMove = command((records, { id, before, after }, { now }) => {
  const project = existing(records, 'projects', id);
  if (!sameStanding(project, after)) throw refusal('The status or date has changed since then.');
  records.save('projects', { ...project, ...before, updatedAt: now });
});

const partsOf = (records, projectId) => ({
  segments: inLayoutOrder(records.where('segments', 'projectId', projectId)),
  links: records.where('projectHardware', 'projectId', projectId),
});

/** The caller names the repeat's id, so that asking twice makes one repeat. */
export const repeatProject = command((records, { sourceId, id }, { now, newId }) => {
  if (records.get('projects', id)) return;
  const source = {
    project: existing(records, 'projects', sourceId),
    ...partsOf(records, sourceId),
  };
  const { project, segments, links } = repeatOf(source, { id, newId, now });
  records.save('projects', project);
  segments.forEach((segment) => records.save('segments', segment));
  links.forEach((link) => records.save('projectHardware', link));
});

export const deleteProject = command((records, { id }) => {
  records.delete('projects', existing(records, 'projects', id));
  const { segments, links } = partsOf(records, id);
  segments.forEach((segment) => records.delete('segments', segment));
  links.forEach((link) => records.delete('projectHardware', link));
  const entries = [
    ...records.where('serviceEntries', 'projectId', id),
    ...segments.flatMap((segment) => records.where('serviceEntries', 'segmentId', segment.id)),
  ];
  unlink(records, 'serviceEntries', entries, ['projectId', 'segmentId']);
  unlink(records, 'projects', records.where('projects', 'sourceProjectId', id), [
    'sourceProjectId',
  ]);
});
