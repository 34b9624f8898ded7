import { formatAmount, formatNumber, roundHalfUp } from '../format/numbers';
import { counted } from '../format/text';

const FEET_PER_ELECTRODE_PAIR = 1;
const USUAL_MAX_KV = 15;
const IMPOSSIBLE_KV = 100;

export const hasRating = ({ transformerKv, transformerMa }) =>
  transformerKv != null && transformerMa != null;

export const sameRating = (a, b) =>
  a.transformerKv === b.transformerKv && a.transformerMa === b.transformerMa;

export const formatRating = ({ transformerKv, transformerMa }) =>
  [
    transformerKv != null && formatAmount(transformerKv, 'kV'),
    transformerMa != null && formatAmount(transformerMa, 'mA'),
  ]
    .filter(Boolean)
    .join(' / ');

/** Load against rating, or null while either is missing. */
export function loadOf({ estimatedLoadMa: loadMa, transformerMa: ratingMa }) {
  if (loadMa == null || ratingMa == null) return null;
  const isOverloaded = loadMa > ratingMa;
  const figures = `${formatNumber(loadMa)} of ${formatAmount(ratingMa, 'mA')}`;
  const verdict = isOverloaded
    ? `Overload, ${formatAmount(loadMa - ratingMa, 'mA', 8)} over`
    : `${roundHalfUp(((ratingMa - loadMa) / ratingMa) * 100, 1).toFixed(1)}% headroom`;
  return {
    isOverloaded,
    share: loadMa / ratingMa,
    figures,
    verdict,
    summary: isOverloaded ? verdict : `${figures}, ${verdict}`,
  };
}

/** Footage needed against the maximum, if one is set. Null until the sign has a segment. */
export function footageOf({ totalLengthFt, sectionCount, transformerMaxFt: maxFt }) {
  if (!sectionCount) return null;
  const electrodesFt = sectionCount * FEET_PER_ELECTRODE_PAIR;
  const neededFt = roundHalfUp(totalLengthFt + electrodesFt, 1);
  const glass = `${formatAmount(totalLengthFt, 'ft')} of glass`;
  const sum = `${glass} + ${electrodesFt} ft for ${counted(sectionCount, 'electrode pair')}`;
  if (maxFt == null) return { sum, isOver: false, figures: `${neededFt} ft needed` };
  return {
    sum,
    isOver: neededFt > maxFt,
    share: neededFt / maxFt,
    figures: `${neededFt} of ${formatAmount(maxFt, 'ft', 3)}`,
  };
}

/** What to tell someone who has typed volts where kV belong, if they have. */
export const voltsForKilovolts = (value) =>
  value >= IMPOSSIBLE_KV &&
  `enter kilovolts: ${formatNumber(value)} V is ${formatNumber(value / 1000)} kV`;

export const kilovoltWarning = (transformerKv) =>
  transformerKv > USUAL_MAX_KV
    ? `Over ${USUAL_MAX_KV} kV is unusual for neon. Check the nameplate.`
    : null;

/** Whether kV or mA has moved from the rating that a maximum footage was entered for. */
export const ratingMovedFrom = (earlier, current) =>
  ['transformerKv', 'transformerMa'].some(
    (field) => earlier[field] != null && earlier[field] !== current[field],
  );
