import { formatAmount } from '../format/numbers';
import { sameValue } from '../records/collections';

// Only transformersOf and withTransformers know that the first is stored in the project itself.

export const RATING_FIELDS = ['transformerKv', 'transformerMa'];
const FIELDS = [...RATING_FIELDS, 'transformerMaxFt', 'estimatedLoadMa', 'maxFtUnchecked'];

/** The transformer's fields that any of the records has, with their values in the last. */
function fieldsAmong(...records) {
  const fields = {};
  for (const field of FIELDS) {
    if (records.some((record) => field in record)) {
      fields[field] = records[records.length - 1][field] ?? null;
    }
  }
  return fields;
}

export const transformersOf = (project) => [
  fieldsAmong(project),
  ...(project.extraTransformers ?? []),
];

export const withTransformers = (project, [first, ...extra]) => ({
  ...project,
  ...fieldsAmong(project, first),
  ...((extra.length > 0 || project.extraTransformers?.length > 0) && {
    extraTransformers: extra.length > 0 ? extra.map((one) => fieldsAmong(one)) : null,
  }),
});

export const transformerNumberOf = (segment) => segment.transformerNumber ?? 1;

export const onTransformer = (segment, number) => ({
  ...segment,
  transformerNumber: number === 1 ? null : number,
});

export const transformerName = (number) => `Transformer ${number}`;

/** A sign's only transformer needs no number. */
export const nameAmong = (count, number) => (count > 1 ? transformerName(number) : 'Transformer');

export const hasRating = ({ transformerKv, transformerMa }) =>
  transformerKv != null && transformerMa != null;

export const sameRating = (a, b) => RATING_FIELDS.every((field) => sameValue(a[field], b[field]));

/** Whether a recorded kV or mA has changed. Filling a blank is no change. */
export const ratingMovedFrom = (earlier, current) =>
  RATING_FIELDS.some((field) => earlier[field] != null && earlier[field] !== current[field]);

export const formatRating = ({ transformerKv, transformerMa }) =>
  [
    transformerKv != null && formatAmount(transformerKv, 'kV'),
    transformerMa != null && formatAmount(transformerMa, 'mA'),
  ]
    .filter(Boolean)
    .join(' / ');

export const describeTransformer = (transformer, number) =>
  [transformerName(number), formatRating(transformer)].filter(Boolean).join(', ');
