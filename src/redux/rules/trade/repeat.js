import { NAME_MAX_CHARACTERS } from '../records/limits';
import { shorten } from '../format/text';

const SUFFIX = ' (repeat)';

export const repeatName = (name) =>
  name.endsWith(SUFFIX)
    ? name
    : shorten(name, NAME_MAX_CHARACTERS - SUFFIX.length).trimEnd() + SUFFIX;

/** The oldest repeat of a deleted project has only its name to say so. */
export const isRepeat = ({ sourceProjectId, name }) =>
  Boolean(sourceProjectId) || name.endsWith(SUFFIX);

/** Whole records are copied and then reset, so that a field added later carries over. */
export const repeatOf = ({ project, segments, links }, { id, newId, now }) => ({
  project: {
    ...project,
    id,
    name: repeatName(project.name),
    status: 'active',
    installDate: null,
    sourceProjectId: project.id,
    createdAt: now,
    updatedAt: now,
  },
  segments: segments.map((segment) => ({ ...segment, id: newId(), projectId: id })),
  links: links.map((link) => ({ ...link, projectId: id })),
});
