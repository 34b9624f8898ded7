import { capitalise, quoted, shorten } from '../format/text';
import { transformerNumberOf } from '../trade/transformers';
import { COLLECTIONS, COLLECTION_NAMES, mapCollections } from './collections';
import { NAME_MAX_CHARACTERS } from './limits';
import { referenceProblem } from './references';
import { recordProblem } from './schemas';
import { refusal } from '../refusal';

const PROBLEM_MAX_CHARACTERS = 200;

function recordRefusal(collection, index, record, problem) {
  const { noun, titleField } = COLLECTIONS[collection];
  const title = titleField && record?.[titleField];
  const place = collection === 'settings' ? noun : `${noun} ${index + 1}`;
  const named =
    typeof title === 'string' && title.trim()
      ? `, ${quoted(shorten(title, NAME_MAX_CHARACTERS))}`
      : '';
  return refusal(`${capitalise(place)}${named}: ${shorten(problem, PROBLEM_MAX_CHARACTERS)}`);
}

function createSectionChecker() {
  const feeds = new Map();
  return (segment) => {
    if (!feeds.has(segment.projectId)) feeds.set(segment.projectId, {});
    const own = transformerNumberOf(segment);
    const first = (feeds.get(segment.projectId)[segment.sectionNumber] ??= own);
    return (
      own !== first &&
      `section ${segment.sectionNumber} is split between transformers ${first} and ${own}`
    );
  };
}

/**
 * Refuses, naming the record, unless a whole workshop's lists are sound.
 * It yields the share done after each record, so that the caller can keep the screen alive.
 */
export function* checkRecords(records) {
  const steps = 2 * COLLECTION_NAMES.reduce((sum, name) => sum + records[name].length, 0);
  const places = mapCollections(() => new Map());
  const find = (name, key) => records[name][places[name].get(key)];
  const sectionProblem = createSectionChecker();

  function keyProblem(name, record, index) {
    const key = COLLECTIONS[name].keyOf(record);
    const twin = places[name].get(key);
    places[name].set(key, index);
    const repeated = record.id ? 'the id' : 'the project and hardware';
    return twin !== undefined && `it repeats ${repeated} of ${COLLECTIONS[name].noun} ${twin + 1}`;
  }

  let done = 0;
  for (const problemWith of [
    (name, record, index) => recordProblem(name, record) || keyProblem(name, record, index),
    (name, record) =>
      referenceProblem(name, record, find) || (name === 'segments' && sectionProblem(record)),
  ]) {
    for (const name of COLLECTION_NAMES) {
      for (let index = 0; index < records[name].length; index++) {
        const problem = problemWith(name, records[name][index], index);
        if (problem) throw recordRefusal(name, index, records[name][index], problem);
        yield ++done / steps;
      }
    }
  }
}
