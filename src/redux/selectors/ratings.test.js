import { aHardwareItem, aProject, aTube, recordsOf } from '../../../testing/records';
import { glassFor } from '../../../testing/showroom';
import { launchWith } from '../../../testing/storeDriver';
import { selectRecordedMaximums, selectSuggestedRatings } from './ratings';

const RATING = { transformerKv: 10, transformerMa: 35 };

// Oldest first. Each is [its maximum, its tubes, its other fields].
const SIGNS = {
  Older: [20, ['Ruby']],
  Thin: [14, ['Thin']],
  Latest: [26, ['Ruby', 'Rose']],
  Mixed: [31, ['Ruby', 'Thin']],
  Unchecked: [32, ['Ruby'], { maxFtUnchecked: true }],
  Summed: [52, ['Ruby']],
  'Other mA': [33, ['Ruby'], { transformerMa: 60 }],
  'No maximum': [null, ['Ruby']],
  Own: [34, ['Ruby']],
};

let state;
beforeAll(async () => {
  const signs = Object.entries(SIGNS);
  const app = await launchWith(
    recordsOf({
      projects: signs
        .map(([name, [transformerMaxFt, , fields]], i) =>
          aProject(name, {
            ...RATING,
            transformerMaxFt,
            updatedAt: `201${i}-01-01T00:00:00.000Z`,
            ...fields,
          }),
        )
        .reverse(),
      segments: signs.flatMap(([name, [, tubes]]) =>
        glassFor(name, ...tubes.map((tube) => [tube, 2, tube])),
      ),
      tubes: [aTube('Ruby'), aTube('Rose'), aTube('Thin', { diameterMm: 8 })],
      hardware: [aHardwareItem('Coil')],
      projectHardware: [{ projectId: 'Summed', hardwareId: 'Coil', quantity: 2 }],
    }),
  );
  state = app.getState();
});

test('the shop’s own ratings come first', () => {
  expect(selectSuggestedRatings(state).map((one) => Object.values(one).join('/'))).toEqual([
    '10/35',
    '10/60',
    '6/30',
    '7.5/30',
    '9/30',
    '12/30',
  ]);
});

test('only the last trustworthy maximum is offered for each kind of glass', () => {
  expect(selectRecordedMaximums(state, RATING, 'Own')).toMatchObject([
    { maxFt: 26, glass: '12 mm neon', title: 'Latest' },
    { maxFt: 14, glass: '8 mm neon', title: 'Thin' },
  ]);
});
