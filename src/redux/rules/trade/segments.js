import { roundHalfUp } from '../format/numbers';

export const totalsOf = (segments) => ({
  totalLengthFt: roundHalfUp(
    segments.reduce((sum, segment) => sum + segment.lengthFt, 0),
    1,
  ),
  sectionCount: new Set(segments.map((segment) => segment.sectionNumber)).size,
});

export const inLayoutOrder = (segments) => [...segments].sort((a, b) => a.position - b.position);

const oneAfterHighest = (segments, field, first) =>
  segments.reduce((next, segment) => Math.max(next, segment[field] + 1), first);

export const nextPosition = (segments) => oneAfterHighest(segments, 'position', 0);
export const nextSectionNumber = (segments) => oneAfterHighest(segments, 'sectionNumber', 1);

export function moved(items, from, to) {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
