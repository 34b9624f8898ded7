import { roundHalfUp } from '../format/numbers';
import { groupBy } from '../records/grouping';
import { transformerNumberOf } from './transformers';

/** Unrounded. */
export const lengthOf = (segments) => segments.reduce((sum, { lengthFt }) => sum + lengthFt, 0);

export const sectionCountOf = (segments) =>
  new Set(segments.map((segment) => segment.sectionNumber)).size;

export const totalsOf = (segments) => ({
  totalLengthFt: roundHalfUp(lengthOf(segments), 1),
  sectionCount: sectionCountOf(segments),
});

/** Each section's segments, in the order that the sections first appear. */
export const sectionsOf = (segments) => [...groupBy(segments, 'sectionNumber').values()];

export const segmentsOn = (number, segments) =>
  segments.filter((segment) => transformerNumberOf(segment) === number);

export const sectionMatesOf = ({ id, sectionNumber }, segments) =>
  segments.filter((other) => other.sectionNumber === sectionNumber && other.id !== id);

/** What to pull from the rack: { tube, lengthFt, count } for each tube in a build's segments. */
export const glassTotalsOf = (segments) =>
  Array.from(groupBy(segments, 'tube'), ([tube, own]) => ({
    tube,
    lengthFt: lengthOf(own),
    count: own.length,
  }));

export const inLayoutOrder = (segments) => [...segments].sort((a, b) => a.position - b.position);

const oneAfterHighest = (segments, field, first) =>
  segments.reduce((next, segment) => Math.max(next, segment[field] + 1), first);

export const nextPosition = (segments) => oneAfterHighest(segments, 'position', 0);

/** A new segment starts like the one before, in a section of its own. */
export function proposedSegment(layout) {
  const { tubeId, hardwareId, transformerNumber } = layout[layout.length - 1] ?? {};
  const sectionNumber = oneAfterHighest(layout, 'sectionNumber', 1);
  return { tubeId, hardwareId, transformerNumber, sectionNumber };
}

export function moved(items, from, to) {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
