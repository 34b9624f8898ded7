import { utf8Length } from '../rules/format/text';
import { COLLECTION_NAMES, mapCollections } from '../rules/records/collections';
import { groupInSteps } from '../rules/records/grouping';
import { totalsOf } from '../rules/trade/segments';
import { pageKey } from './documents';
import { locate } from './lookup';
import { packPages, rewritePages } from './pages';

// A draft is what storage will hold: the `workshop`, its pages' `sizes`, its `recordBytes` in a
// backup, and by key the texts that are still `unwritten`.

export const emptyDraft = () => ({
  workshop: mapCollections(() => [[]]),
  sizes: mapCollections(() => ['[]'.length]),
  recordBytes: 0,
  unwritten: mapCollections(() => '[]'),
});

function putPage(draft, name, number, { records, text }) {
  draft.workshop[name] = Object.assign([...draft.workshop[name]], { [number]: records });
  draft.sizes[name] = Object.assign([...draft.sizes[name]], { [number]: text.length });
  draft.unwritten[pageKey(name, number)] = text;
}

/** A record's share of a backup file, with its comma. */
const bytesOf = (record) => (record ? utf8Length(JSON.stringify(record)) + 1 : 0);

/** `changes` holds, for each collection, a map from a key to its new record or null. */
export function draftWithChanges(base, changes, pageCharacters) {
  const { workshop, sizes, recordBytes, unwritten } = base;
  const draft = {
    workshop: { ...workshop },
    sizes: { ...sizes },
    recordBytes,
    unwritten: { ...unwritten },
  };
  for (const name of COLLECTION_NAMES) {
    const edits = new Map();
    const added = [];
    for (const [key, record] of changes[name]) {
      const at = locate(workshop, name, key);
      draft.recordBytes += bytesOf(record) - bytesOf(at && workshop[name][at.page][at.slot]);
      if (at) edits.set(at.page, (edits.get(at.page) ?? new Map()).set(at.slot, record));
      else if (record) added.push(record);
    }
    const collection = { pages: workshop[name], sizes: sizes[name] };
    rewritePages(collection, { edits, added }, pageCharacters).forEach((page, number) =>
      putPage(draft, name, number, page),
    );
  }
  return draft;
}

/** A whole new workshop, with its totals recomputed, in small steps. */
export function* draftOfRecords(records, pageCharacters) {
  const segmentsOf = yield* groupInSteps(records.segments, 'projectId');
  const projects = [];
  for (const project of records.projects) {
    projects.push({ ...project, ...totalsOf(segmentsOf.get(project.id) ?? []) });
    yield;
  }
  const draft = emptyDraft();
  for (const [name, all] of Object.entries({ ...records, projects })) {
    let number = 0;
    for (const page of packPages(all, pageCharacters)) {
      putPage(draft, name, number++, page);
      draft.recordBytes += utf8Length(page.text) - 1;
      yield;
    }
  }
  return draft;
}
