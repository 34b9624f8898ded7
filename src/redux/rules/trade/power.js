import { formatAmount, formatNumber, roundHalfUp } from '../format/numbers';
import { counted } from '../format/text';
import { lengthOf, sectionCountOf, sectionsOf, segmentsOn } from './segments';
import { swatchOf } from './swatches';
import { formatRating, transformersOf } from './transformers';

const FEET_PER_ELECTRODE_PAIR = 1;
// Beyond this, digits are the noise of twelfths stored as decimals.
const EXACT_DECIMALS = 9;

/** Load against rating, or null while either is missing. */
export function loadOf({ estimatedLoadMa: loadMa, transformerMa: ratingMa }) {
  if (loadMa == null || ratingMa == null) return null;
  const headroom = ((ratingMa - loadMa) / ratingMa) * 100;
  return {
    headroom,
    isOver: headroom < 0,
    figures: `${formatNumber(loadMa)} of ${formatAmount(ratingMa, 'mA')}`,
    verdict:
      headroom < 0
        ? `${formatAmount(loadMa - ratingMa, 'mA', 8)} over`
        : `${roundHalfUp(headroom, 1).toFixed(1)}% headroom`,
  };
}

/** Footage needed by the segments, against a transformer's maximum if it has one. */
export function footageOf({ transformerMaxFt: maxFt }, segments) {
  const neededFt = lengthOf(segments) + sectionCountOf(segments) * FEET_PER_ELECTRODE_PAIR;
  if (maxFt == null) {
    return { neededFt, isOver: false, figures: `${formatAmount(neededFt, 'ft', 1)} needed` };
  }
  const shownTo = (decimals) => [
    roundHalfUp(neededFt, decimals),
    roundHalfUp(maxFt, Math.max(decimals, 2)),
  ];
  const orderOf = ([needed, max]) => Math.sign(needed - max);
  const order = orderOf(shownTo(EXACT_DECIMALS));
  // As few digits as show the two figures in their true order.
  let decimals = 1;
  while (orderOf(shownTo(decimals)) !== order) decimals++;
  return { neededFt, isOver: order > 0, figures: `${shownTo(decimals).join(' of ')} ft` };
}

export function footageSum(segments) {
  const pairs = sectionCountOf(segments);
  return `${formatAmount(lengthOf(segments), 'ft', 1)} of glass + ${pairs * FEET_PER_ELECTRODE_PAIR} ft for ${counted(pairs, 'electrode pair')}`;
}

/** A transformer, judged alone on the segments that it feeds. */
export function circuitOf(transformer, segments, number) {
  const [load, footage] = [loadOf(transformer), footageOf(transformer, segments)];
  const warnings = [load?.isOver && 'Overload', footage.isOver && 'Over footage'].filter(Boolean);
  return { number, transformer, segments, load, footage, warnings };
}

export const circuitsOf = ({ project, segments }) =>
  transformersOf(project).map((one, i) => circuitOf(one, segmentsOn(i + 1, segments), i + 1));

/** For a load that has no rating to stand against. */
export const loneLoadOf = ({ estimatedLoadMa }) =>
  estimatedLoadMa == null ? '' : `Load ${formatAmount(estimatedLoadMa, 'mA')}`;

/** For a project's row: the load with the least headroom, or else whatever is known. */
export function headlineOf(circuits) {
  const [worst] = circuits
    .flatMap(({ load }) => load ?? [])
    .sort((a, b) => a.headroom - b.headroom);
  const first = (show) => circuits.map(({ transformer }) => show(transformer)).find(Boolean);
  const figure =
    worst?.figures ?? first(loneLoadOf) ?? (first(formatRating) && `Rated ${first(formatRating)}`);
  return figure && circuits.length > 1 ? `${figure} +${circuits.length - 1}` : figure;
}

/** A circuit to scale, in shares of its picture's width: `tubes` of one colour, and the maximum. */
export function stripOf({ transformer: { transformerMaxFt }, segments, footage }) {
  const widthFt = Math.max(footage.neededFt, transformerMaxFt ?? 0) || 1;
  const electrode = FEET_PER_ELECTRODE_PAIR / 2 / widthFt;
  const tubes = [];
  let end = 0;
  for (const section of sectionsOf(segments)) {
    let run;
    end += electrode;
    for (const { tube, lengthFt } of section) {
      const swatch = swatchOf(tube);
      if (!run || run.swatch !== swatch) tubes.push((run = { swatch, start: end }));
      run.end = end += lengthFt / widthFt;
    }
    end += electrode;
  }
  return { tubes, end, mark: transformerMaxFt ? transformerMaxFt / widthFt : null };
}
