import { locate, where } from '../storage/lookup';
import { prepareSearch } from './projectList';

// What opening a project looks up.
const LOOKED_UP_BY = {
  projects: ['transformerKv', 'sourceProjectId'],
  segments: ['projectId'],
  projectHardware: ['projectId'],
  serviceEntries: ['projectId'],
};

/** Builds, a page at a step, the indexes that would otherwise delay the first search or tap. */
export function* warmUp({ workshop }) {
  yield* prepareSearch(workshop.projects);
  for (const [collection, fields] of Object.entries(LOOKED_UP_BY)) {
    for (const page of workshop[collection]) {
      const onePage = { [collection]: [page] };
      fields.forEach((field) => where(onePage, collection, field, ''));
      yield locate(onePage, collection, '');
    }
  }
}
