import { formatAmount } from '../format/numbers';
import { counted, quoted } from '../format/text';
import { canConvert, convert } from '../format/units';
import { unitSpelledBy } from '../input/unitSpellings';
import { hardwareRating } from './library';
import { RATING_FIELDS, formatRating, transformerNumberOf, transformersOf } from './transformers';

/** An item's rating in a transformer's own terms, whatever unit it was entered in. */
export function ratingOf({ ratingValue, ratingUnit, currentMa }) {
  const unit = unitSpelledBy(ratingUnit);
  const valueIn = (wanted) =>
    ratingValue != null && canConvert(unit, wanted) ? convert(ratingValue, unit, wanted) : null;
  return { transformerKv: valueIn('kV'), transformerMa: valueIn('mA') ?? currentMa };
}

// The transformer's figure that each of these must be rated for.
const MUST_CARRY = { electrode: ['transformerMa', 'mA'], gto_cable: ['transformerKv', 'kV'] };

const isJudged = (item) =>
  item?.type === 'transformer' ||
  (MUST_CARRY[item?.type] && ratingOf(item)[MUST_CARRY[item.type][0]] != null);

/** A figure that is not recorded cannot disagree. */
function suits(item, transformer) {
  const rated = ratingOf(item);
  const [carried] = MUST_CARRY[item.type] ?? [];
  if (carried) return !(rated[carried] < transformer[carried]);
  return RATING_FIELDS.every(
    (field) => !rated[field] || !transformer[field] || rated[field] === transformer[field],
  );
}

/** { hardwareId, message } for each way in which a build's hardware disagrees with its power. */
export function mismatchesOf({ project, segments, links }) {
  const transformers = transformersOf(project);
  const found = new Map();

  function add(item, unsuited) {
    const [field, unit] = MUST_CARRY[item.type] ?? [];
    const figures = unsuited.map((one) =>
      field ? formatAmount(one[field], unit) : formatRating(one),
    );
    const owner =
      unsuited.length === transformers.length
        ? 'this project'
        : `transformer ${transformers.indexOf(unsuited[0]) + 1}`;
    const message = `${quoted(item.name)} is rated ${hardwareRating(item)}, ${field ? 'below' : 'not'} ${owner}’s ${[...new Set(figures)].join(' or ')}`;
    found.set(item.id + message, { hardwareId: item.id, message });
  }

  const linked = links.map((link) => link.hardware).filter(isJudged);
  for (const item of linked) {
    if (MUST_CARRY[item.type]) {
      const alike = linked.filter(({ type }) => type === item.type);
      const unserved = transformers.filter((one) => !alike.some((other) => suits(other, one)));
      unserved.forEach((one) => add(item, [one]));
    } else if (!transformers.some((one) => suits(item, one))) add(item, transformers);
  }
  for (const segment of segments.filter(({ hardware }) => isJudged(hardware))) {
    const own = transformers[transformerNumberOf(segment) - 1];
    if (!suits(segment.hardware, own)) add(segment.hardware, [own]);
  }
  return [...found.values()];
}

/** What to say if more transformers are linked than recorded, so that a maximum may be a sum. */
export function unrecordedTransformers({ project, links }) {
  const recorded = transformersOf(project).length;
  const linked = links
    .filter(({ hardware }) => hardware.type === 'transformer')
    .reduce((sum, { quantity }) => sum + quantity, 0);
  return linked > recorded
    ? `This sign links ${counted(linked, 'transformer')} but records ${recorded}, so these figures may hide an overload.`
    : null;
}
