import { isUncheckedAfter, keepsMaximum, marked, numbersWithOtherGlass } from './maximum';
import {
  formatRating,
  nameAmong,
  onTransformer,
  ratingMovedFrom,
  transformerNumberOf,
  transformersOf,
  withTransformers,
} from './transformers';

// `edited` is the project form's list of transformers, each with its `was` and `feeds`.

/** The project with the edited transformers, and `numberFor(segment)`, where its glass now goes. */
export function applyTransformerEdits(build, edited) {
  const saved = transformersOf(build.project);
  const numberFor = (segment) =>
    1 + edited.findIndex(({ feeds }) => feeds.includes(transformerNumberOf(segment)));
  // By the saved numbers, since closing them up moves no glass.
  const withOtherGlass = numbersWithOtherGlass(
    build,
    build.segments.map((segment) =>
      onTransformer(segment, edited[numberFor(segment) - 1].was ?? 0),
    ),
  );
  const transformers = edited.map((one) => {
    const was = saved[one.was - 1];
    const isUnchecked =
      isUncheckedAfter(saved, one, edited.length) ||
      (keepsMaximum(was, one) && withOtherGlass.includes(one.was));
    return marked({ ...was, ...one }, isUnchecked);
  });
  return { project: withTransformers(build.project, transformers), numberFor };
}

/** A line for each recorded rating that the edit changes or removes, and for what replaces it. */
export function ratingChanges(project, edited) {
  const saved = transformersOf(project);
  const removed = saved.flatMap((one, i) =>
    formatRating(one) && !edited.some(({ was }) => was === i + 1)
      ? `${nameAmong(saved.length, i + 1)} removed: ${formatRating(one)}`
      : [],
  );
  const changed = edited.flatMap((one, i) => {
    const [was, rating] = [saved[one.was - 1], formatRating(one) || 'not recorded'];
    const name = nameAmong(edited.length, i + 1);
    if (!was) return removed.length > 0 ? `${name} added: ${rating}` : [];
    return ratingMovedFrom(was, one) ? `${name}: ${formatRating(was)} to ${rating}` : [];
  });
  return [...removed, ...changed];
}
