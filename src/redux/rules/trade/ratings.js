import { compareText } from '../format/text';
import { buildOf } from './build';
import { unrecordedTransformers } from './hardwareMatch';
import { glassKindOf } from './library';
import { segmentsOn } from './segments';
import { hasRating, sameRating, transformersOf } from './transformers';

const COMMON_RATINGS = [
  [6, 30],
  [7.5, 30],
  [9, 30],
  [12, 30],
  [15, 30],
  [15, 60],
].map(([transformerKv, transformerMa]) => ({ transformerKv, transformerMa }));

export const ratingKey = ({ transformerKv, transformerMa }) => `${transformerKv}/${transformerMa}`;

/** A use is one rated transformer of one project: { rating, project, transformer, number }. */
export function ratingUsesIn(projects) {
  const uses = [];
  for (const project of projects) {
    transformersOf(project).forEach((transformer, i) => {
      if (!hasRating(transformer)) return;
      uses.push({ rating: ratingKey(transformer), project, transformer, number: i + 1 });
    });
  }
  return uses;
}

/** The shop's most used ratings, from each one's list of uses, topped up with the common ones. */
export function suggestRatings(useLists) {
  const used = useLists
    .map((uses) => ({ ...uses[0].transformer, count: uses.length }))
    .sort((a, b) => b.count - a.count || a.transformerKv - b.transformerKv)
    .slice(0, COMMON_RATINGS.length)
    .map(({ transformerKv, transformerMa }) => ({ transformerKv, transformerMa }));
  const topUp = COMMON_RATINGS.filter((common) => !used.some((own) => sameRating(own, common)));
  return [...used, ...topUp].slice(0, COMMON_RATINGS.length);
}

/** Among one rating's uses, the last trustworthy { glass, maxFt, project } for each kind of glass. */
export function recordedMaximums(records, uses) {
  function kindIn(segment) {
    const tube = records.get('tubes', segment?.tubeId);
    return tube && glassKindOf(tube);
  }
  const latestFirst = uses
    .filter(({ transformer }) => transformer.transformerMaxFt && !transformer.maxFtUnchecked)
    .reverse()
    .sort((a, b) => compareText(b.project.updatedAt, a.project.updatedAt));

  const latest = new Map();
  for (const { project, transformer, number } of latestFirst) {
    const segments = segmentsOn(number, records.where('segments', 'projectId', project.id));
    const glass = kindIn(segments[0]);
    if (!glass || latest.has(glass) || segments.some((other) => kindIn(other) !== glass)) continue;
    if (unrecordedTransformers(buildOf(records, project))) continue;
    latest.set(glass, { glass, maxFt: transformer.transformerMaxFt, project });
  }
  return [...latest.values()];
}
