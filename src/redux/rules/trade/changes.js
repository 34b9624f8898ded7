import { formatAmount } from '../format/numbers';
import { quoted, startOf } from '../format/text';
import { formatPressure } from '../format/units';
import { gasName, hardwareDetails, tubeName } from './library';

// How one thing differs from what it was, in words; '' if it does not.

const AMOUNT = /^([\d.]+) (\S+)$/;
const NOTES_SHOWN = 80;

/** "Ruby to Blue", or for one unit, "12 to 14 torr". */
export function change(was, is) {
  if ((was || '') === (is || '')) return '';
  const [before, after] = [AMOUNT.exec(was), AMOUNT.exec(is)];
  const isOneUnit = before && before[2] === after?.[2];
  return `${(isOneUnit ? before[1] : was) || 'none'} to ${is || 'none'}`;
}

export const amountChange = (was, is, unit) =>
  change(was && formatAmount(was, unit, 3), is && formatAmount(is, unit, 3));

/** Quotes only what was added, where the rest still stands. */
export function notesChange(was, is) {
  if ((was || '') === (is || '')) return '';
  if (!is) return 'removed';
  return was && is.startsWith(was)
    ? `added ${quoted(startOf(is.slice(was.length), NOTES_SHOWN))}`
    : `now ${quoted(startOf(is, NOTES_SHOWN))}`;
}

const partsChanged = (was, is, shows) =>
  shows
    .map((show) => change(show(was), show(is)))
    .filter(Boolean)
    .join(', ');

export const tubeChange = (was, is, pressureUnit) =>
  was && is
    ? partsChanged(was, is, [
        (tube) => tube.colorCode,
        (tube) => formatAmount(tube.diameterMm, 'mm'),
        gasName,
        (tube) => tube.gas !== 'other' && tube.gasNote,
        (tube) => tube.pressureTorr && formatPressure(tube.pressureTorr, pressureUnit),
        (tube) => tube.manufacturer,
        (tube) => tube.productCode,
        (tube) => tube.coating,
      ])
    : change(was && tubeName(was), is && tubeName(is));

export const hardwareChange = (was, is) =>
  change(was?.name, is?.name) || change(hardwareDetails(was), hardwareDetails(is));
