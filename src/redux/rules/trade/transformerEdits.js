import { isUncheckedAfter, keepsMaximum, marked, numbersWithOtherGlass } from './maximum';
import {
  formatRating,
  onTransformer,
  ratingMovedFrom,
  transformerName,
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
  const nameOf = (list, i) => (list.length > 1 ? transformerName(i + 1) : 'Transformer');
  const removed = saved.flatMap((one, i) =>
    formatRating(one) && !edited.some(({ was }) => was === i + 1)
      ? `${nameOf(saved, i)} removed: ${formatRating(one)}`
      : [],
  );
  const changed = edited.flatMap((one, i) => {
    const [was, rating] = [saved[one.was - 1], formatRating(one) || 'not recorded'];
    if (!was) return removed.length > 0 ? `${nameOf(edited, i)} added: ${rating}` : [];
    return ratingMovedFrom(was, one)
      ? `${nameOf(edited, i)}: ${formatRating(was)} to ${rating}`
      : [];
  });
  return [...removed, ...changed];
}
