import { DAY_MS } from '../format/dates';
import { formatNumber } from '../format/numbers';
import { formatPressure } from '../format/units';

const USUAL_MAX_KV = 15;
const IMPOSSIBLE_KV = 100;
const [USUAL_MIN_MA, USUAL_MAX_MA] = [1, 300];
const USUAL_MAX_TORR = 30;

/** What to tell someone who has typed volts where kV belong, if they have. This one is an error. */
export const voltsForKilovolts = (value) =>
  value >= IMPOSSIBLE_KV &&
  `enter kilovolts: ${formatNumber(value)} V is ${formatNumber(value / 1000)} kV`;

// The rest are for figures that are unusual, and still save.

export const kilovoltWarning = (kv) =>
  kv > USUAL_MAX_KV ? `Over ${USUAL_MAX_KV} kV is unusual for neon. Check the nameplate.` : null;

export function currentWarning(ma) {
  if (ma == null || (ma >= USUAL_MIN_MA && ma <= USUAL_MAX_MA)) return null;
  const limit = ma < USUAL_MIN_MA ? `Under ${USUAL_MIN_MA}` : `Over ${USUAL_MAX_MA}`;
  return `${limit} mA is unusual for neon. Check that it is in milliamps.`;
}

export function pressureWarning(pressureTorr, unit) {
  const shown = unit === 'torr' ? '' : ` (${formatPressure(USUAL_MAX_TORR, unit, 3)})`;
  return pressureTorr > USUAL_MAX_TORR
    ? `Over ${USUAL_MAX_TORR} torr${shown} is unusual for a fill. It will still save.`
    : null;
}

export const serviceTimeWarning = (instant, now) =>
  Date.parse(instant) - now > DAY_MS ? 'This is more than a day ahead. Check the date.' : null;
