import { daysBetween, formatWeekday } from '../format/dates';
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

/** Whether a project stands as a change left it. Its totals only follow the rest. */
export const isUnchangedSince = ({ after }, { totalLengthFt, sectionCount, ...project }) =>
  Object.keys(project).every((field) => project[field] === after[field]);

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

export const describeInstallation = ({ installDate }) =>
  installDate ? `Installation ${formatWeekday(installDate)}` : 'No installation date';

const OVERDUE = 'Overdue';

/** The heading that an active job stands under. */
function dueGroupOf({ installDate }, today) {
  if (!installDate) return 'No date';
  if (installDate < today) return OVERDUE;
  return daysBetween(today, installDate) <= 7 ? 'Next 7 days' : 'Later';
}

/** Active jobs, in their order, with a { heading } before each group. */
export const underDueHeadings = (projects, today) =>
  projects.flatMap((project, i) => {
    const heading = dueGroupOf(project, today);
    return i > 0 && heading === dueGroupOf(projects[i - 1], today)
      ? project
      : [{ heading, isUrgent: heading === OVERDUE }, project];
  });
