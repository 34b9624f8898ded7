import { sameValue } from '../records/collections';
import { glassKindOf } from './library';
import { isRepeat } from './repeat';
import {
  ratingMovedFrom,
  transformerNumberOf,
  transformersOf,
  withTransformers,
} from './transformers';

// A maximum footage holds for one rating and one kind of glass. When either changes after it was
// entered, it is marked unchecked.

export const RECHECK = 'Recheck the maximum footage';

const kindIn = (segment) => segment?.tube && glassKindOf(segment.tube);
const placed = (segment) => `${transformerNumberOf(segment)} ${kindIn(segment)}`;

/** The numbers of the transformers whose glass differs from what it was in a `build`. */
export function numbersWithOtherGlass(build, segments) {
  const earlier = new Map(build.segments.map((segment) => [segment.id, segment]));
  const carried = new Set(build.segments.map(placed));

  function bringsOtherGlass(segment) {
    const was = earlier.get(segment.id);
    if (kindIn(was) && kindIn(was) !== kindIn(segment)) return true;
    const arrives = was
      ? transformerNumberOf(was) !== transformerNumberOf(segment)
      : isRepeat(build.project);
    return arrives && !carried.has(placed(segment));
  }

  return segments.filter(kindIn).filter(bringsOtherGlass).map(transformerNumberOf);
}

export const marked = (transformer, isUnchecked) =>
  isUnchecked === Boolean(transformer.maxFtUnchecked)
    ? transformer
    : { ...transformer, maxFtUnchecked: isUnchecked || null };

/** The project with the maximums of those transformers, where they have one, marked or cleared. */
export const withUnchecked = (project, numbers, isUnchecked = true) =>
  withTransformers(
    project,
    transformersOf(project).map((one, i) =>
      numbers.includes(i + 1) ? marked(one, isUnchecked && one.transformerMaxFt != null) : one,
    ),
  );

export const keepsMaximum = (saved, edited) =>
  saved?.transformerMaxFt != null && sameValue(saved.transformerMaxFt, edited.transformerMaxFt);

/** Whether an edit leaves a maximum unchecked. A lone one may have been the sum of several. */
export function isUncheckedAfter(savedTransformers, edited, countNow) {
  const saved = savedTransformers[edited.was - 1];
  const isJoined = savedTransformers.length === 1 && countNow > 1;
  return (
    keepsMaximum(saved, edited) &&
    Boolean(saved.maxFtUnchecked || isJoined || ratingMovedFrom(saved, edited))
  );
}
