/** Drops the binary noise of arithmetic on decimals: 1.2 / 12 is 0.1. */
export const denoise = (value) => Number(value.toPrecision(14));

/** Adding 0 turns -0 into 0. */
export function roundHalfUp(value, decimals) {
  const scale = 10 ** decimals;
  return Math.round(Number((value * scale).toFixed(8))) / scale + 0;
}

/** Plain decimal digits, never an exponent. `decimals` rounds, unless that would show 0. */
export function formatNumber(value, decimals) {
  const rounded = decimals === undefined ? 0 : roundHalfUp(value, decimals);
  const text = String(rounded || Number(value.toPrecision(12)));
  const tiny = /^(\d)\.?(\d*)e-(\d+)$/.exec(text);
  return tiny ? `0.${'0'.repeat(tiny[3] - 1)}${tiny[1]}${tiny[2]}` : text;
}

export const formatAmount = (value, unit, decimals) =>
  unit ? `${formatNumber(value, decimals)} ${unit}` : formatNumber(value, decimals);

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');
