import { cachedByIdentity } from '../cache';
import { fold } from '../input/folding';
import { SWATCHES } from '../records/vocabulary';

const NAMES = Object.keys(SWATCHES);

const SHADES = new Map(
  Object.entries({
    ruby: 'red',
    amber: 'orange',
    coral: 'orange',
    emerald: 'green',
    aqua: 'turquoise',
    cyan: 'turquoise',
    cobalt: 'blue',
    violet: 'purple',
    magenta: 'pink',
    rose: 'pink',
  }),
);

const swatchOfTube = cachedByIdentity(({ swatch, colorCode }) => {
  const words = fold(colorCode)
    .replace(/warm.white/, 'warm_white')
    .split(/[^a-z_]+/);
  const shades = words.map((word) => SHADES.get(word));
  return [swatch, ...words, ...shades].find((name) => NAMES.includes(name)) ?? null;
});

/** The chosen swatch, or else the colour that the colour code names. Null for neutral glass. */
export const swatchOf = (tube) => (tube ? swatchOfTube(tube) : null);
