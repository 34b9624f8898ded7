import { refusal } from '../rules/refusal';
import { repeatOf } from '../rules/trade/repeat';
import { inLayoutOrder } from '../rules/trade/segments';
import { sameStatusAndDate, statusAndDateAfter, statusAndDateOf } from '../rules/trade/status';
import { command, existing, saveForm } from './command';
import { deleteRecord } from './deleting';

export const saveProject = command('save the project', (records, form, { now }) =>
  saveForm(records, 'projects', form, {
    ifNew: { status: 'active', createdAt: now },
    ifChanged: { updatedAt: now },
  }),
);

/** Resolves with the change, which undoStatusChange takes. */
export const changeStatus = command(
  'change the status',
  (records, { id, status, useToday }, { now, today }) => {
    const project = existing(records, 'projects', id);
    const after = statusAndDateAfter(project, status, { today, useToday });
    records.save('projects', { ...project, ...after, updatedAt: now });
    return { id, before: statusAndDateOf(project), after };
  },
);

export const undoStatusChange = command('undo that', (records, { id, before, after }, { now }) => {
  const project = existing(records, 'projects', id);
  if (!sameStatusAndDate(project, after)) {
    throw refusal('The status or date has changed since then.');
  }
  records.save('projects', { ...project, ...before, updatedAt: now });
});

/** Resolves with the repeat's id. */
export const repeatProject = command('make the repeat', (records, { sourceId }, { now, newId }) => {
  const id = newId();
  const source = {
    project: existing(records, 'projects', sourceId),
    segments: inLayoutOrder(records.where('segments', 'projectId', sourceId)),
    links: records.where('projectHardware', 'projectId', sourceId),
  };
  const { project, segments, links } = repeatOf(source, { id, newId, now });
  records.save('projects', project);
  segments.forEach((segment) => records.save('segments', segment));
  links.forEach((link) => records.save('projectHardware', link));
  return id;
});

export const deleteProject = command('delete the project', (records, { id }) =>
  deleteRecord(records, 'projects', id),
);
