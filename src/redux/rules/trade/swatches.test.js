import { swatchOf } from './swatches';

test.each([
  ['Ruby Red', null, 'red'],
  ['3000K WARM-WHITE', null, 'warm_white'],
  ['Coral Pink', null, 'pink'],
  ['Cobalt', null, 'blue'],
  ['Powdered 45', null, null],
  ['Ruby Red', 'gold', 'gold'],
  ['Green', 'chartreuse', 'green'],
])('%s with the swatch %s is drawn %s', (colorCode, swatch, drawn) => {
  expect(swatchOf({ colorCode, swatch })).toBe(drawn);
});
