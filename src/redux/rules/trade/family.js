import { compareText, joinParts } from '../format/text';

const oldestFirst = (a, b) =>
  compareText(a.createdAt, b.createdAt) ||
  Boolean(a.sourceProjectId) - Boolean(b.sourceProjectId) ||
  compareText(a.id, b.id);

/** Every project joined to this one by repeats, oldest first. A member's place is its number. */
export function familyOf({ get, where }, project) {
  const members = new Map([[project.id, project]]);
  // A map's loop also visits what is added on the way.
  members.forEach(({ id, sourceProjectId }) => {
    for (const kin of [
      get('projects', sourceProjectId),
      ...where('projects', 'sourceProjectId', id),
    ]) {
      if (kin) members.set(kin.id, kin);
    }
  });
  return [...members.values()].sort(oldestFirst);
}

/** "Repeat 2", or '' for the oldest. */
export function repeatLabel(family, project) {
  const number = family.findIndex(({ id }) => id === project.id);
  return number > 0 ? `Repeat ${number}` : '';
}

export const projectTitle = (family, project) =>
  joinParts(project.name, repeatLabel(family, project));

/** A deleted project's repeats, linked to its source or, failing that, to the oldest of them. */
export function rejoined(repeats, deleted) {
  const headId = deleted.sourceProjectId ?? [...repeats].sort(oldestFirst)[0]?.id;
  return repeats.map((one) => ({ ...one, sourceProjectId: one.id === headId ? null : headId }));
}
