import { refusal } from '../refusal';

/** The statuses that a project can move to from each status. */
export const STATUS_MOVES = {
  active: ['installed', 'archived'],
  installed: ['archived'],
  archived: ['active'],
};

export const statusAndDateOf = ({ status, installDate }) => ({
  status,
  installDate: installDate ?? null,
});

export const sameStatusAndDate = (a, b) =>
  a.status === b.status && statusAndDateOf(a).installDate === statusAndDateOf(b).installDate;

export const isDatedAhead = ({ installDate }, today) => installDate != null && installDate > today;

/** The status and date after a move. Installing keeps a date that is there unless `useToday`. */
export function statusAndDateAfter(project, status, { today, useToday = false }) {
  if (status === project.status) throw refusal(`This project is already ${status}.`);
  if (!STATUS_MOVES[project.status].includes(status)) {
    throw refusal(`This project is ${project.status}, so it cannot become ${status}.`);
  }
  const { installDate } = statusAndDateOf(project);
  const takesToday = status === 'installed' && (useToday || installDate === null);
  return { status, installDate: takesToday ? today : installDate };
}
