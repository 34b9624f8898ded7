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

/** A line for each recorded rating that the edit changes. */
export function ratingChanges(project, edited) {
  const saved = transformersOf(project);
  return edited.flatMap((one, i) => {
    const was = saved[one.was - 1];
    if (!was || !ratingMovedFrom(was, one)) return [];
    const name = edited.length > 1 ? transformerName(i + 1) : 'Transformer';
    return `${name}: ${formatRating(was)} to ${formatRating(one) || 'not recorded'}`;
  });
}
