import { sameValue } from '../records/collections';
import { RATING_FIELDS, onTransformer, transformerNumberOf, transformersOf } from './transformers';

// A repeat's parts keep no link to those that they were copied from, so they are paired by likeness.

/** `likenesses` are lists of fields. Gives the `pairs`, as { was, is }, and the `added` and `removed`. */
export function pairUp(sources, copies, likenesses) {
  const originals = new Map();
  const unpaired = [...sources];
  for (const fields of likenesses) {
    for (const copy of copies.filter((candidate) => !originals.has(candidate))) {
      const index = unpaired.findIndex((other) =>
        fields.every((field) => sameValue(copy[field], other[field])),
      );
      if (index >= 0) originals.set(copy, unpaired.splice(index, 1)[0]);
    }
  }
  return {
    pairs: copies.filter((is) => originals.has(is)).map((is) => ({ was: originals.get(is), is })),
    added: copies.filter((copy) => !originals.has(copy)),
    removed: unpaired,
  };
}

export function pairTransformers(...projects) {
  const [before, after] = projects.map((project) =>
    transformersOf(project).map((one, i) => ({ ...one, number: i + 1 })),
  );
  // Numbers close up after a removal, and then only the figures say which is which.
  const likenesses =
    after.length < before.length ? [[...RATING_FIELDS, 'transformerMaxFt'], RATING_FIELDS] : [];
  return pairUp(before, after, [...likenesses, []]);
}

export const REMOVED = 0;

/** The source's segments, with each transformer numbered as it is in the repeat. */
export const renumbered = (segments, { pairs }) =>
  segments.map((segment) => {
    const pair = pairs.find(({ was }) => was.number === transformerNumberOf(segment));
    return onTransformer(segment, pair?.is.number ?? REMOVED);
  });
