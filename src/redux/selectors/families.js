import { cachedByIdentity } from '../rules/cache';
import { familyOf, projectTitle, repeatLabel } from '../rules/trade/family';
import { readerOf } from '../storage/lookup';

// By member's id. A family is found when one of its members is first shown.
const familiesIn = cachedByIdentity(() => new Map());

export function selectFamily({ workshop }, project) {
  const families = familiesIn(workshop.projects);
  if (!families.has(project.id)) {
    const family = familyOf(readerOf(workshop), project);
    family.forEach(({ id }) => families.set(id, family));
  }
  return families.get(project.id);
}

export const selectRepeatLabel = (state, project) =>
  repeatLabel(selectFamily(state, project), project);

export const selectProjectTitle = (state, project) =>
  projectTitle(selectFamily(state, project), project);
