import sample from '../../../../testing/fixtures/sample-backup.json';
import { createRandom, generateRecords } from '../../../../testing/generator';
import { backupOf } from '../../../../testing/records';
import { SHOWROOM } from '../../../../testing/showroom';
import { finish } from '../../../../testing/steps';
import { exported, importText, launch } from '../../../../testing/storeDriver';
import { selectProjectDetail } from '../../selectors/projectDetail';
import { checkBackup } from './import';
import { isRefusal } from '../refusal';

const VALID = [
  sample,
  backupOf({ ...SHOWROOM, segments: SHOWROOM.segments.slice(0, 4) }),
  backupOf(generateRecords({ projects: 2, segments: 2, entries: 2 })),
];

const ODD_VALUES = [
  ...[null, true, false, [], {}, [null], { length: 3 }],
  ...[0, -1, 0.05, 0.1, 1, 1.5, 25, 100, 121, 9000, 1e9, 1e21, 5e-324],
  ...['', ' ', '7', 'é👩‍🏭', '\ud83d', '\0', 'x'.repeat(81), 'x'.repeat(10_001), '${path}'],
  ...['__proto__', 'constructor', 'toString', 'active', 'neon', 'torr'],
  ...['2027-02-30', '2027-03-05', '2027-03-05T14:10+01:00', '9999-12-31T23:59-05:00'],
];

/** Every [holder, key] in a JSON value. */
const placesIn = (holder) =>
  Object.keys(holder).flatMap((key) => [
    [holder, key],
    ...(holder[key] && typeof holder[key] === 'object' ? placesIn(holder[key]) : []),
  ]);

const copyOf = (value) => JSON.parse(JSON.stringify(value));

function withValuesChanged(backup, { oneOf, between }) {
  const changed = copyOf(backup);
  for (let left = between(1, 2); left > 0; left--) {
    const places = placesIn(changed);
    const [holder, key] = oneOf(places);
    const [other, otherKey] = oneOf(places.filter((place) => place[1] === key));
    oneOf([
      () => (holder[key] = copyOf(oneOf(ODD_VALUES))),
      () => (holder[key] = copyOf(other[otherKey])),
      () => (Array.isArray(holder) ? holder.splice(key, 1) : delete holder[key]),
      () => (holder[oneOf(places)[1].replace(/^\d+$/, 'extra')] = copyOf(holder[key])),
    ])();
  }
  return JSON.stringify(changed);
}

function withTextChanged(backup, { oneOf, between }) {
  const text = JSON.stringify(backup);
  const at = between(0, text.length);
  const inserted = oneOf(['', ...'"\\{}[],:-.e019 \n\0é']);
  return text.slice(0, at) + inserted + text.slice(at + oneOf([0, 1, 1, 20, Infinity]));
}

/** What a file says: without the time of export and the totals, and with instants as numbers. */
const meaningOf = (text) =>
  JSON.parse(text, (key, value) => {
    if (['schemaVersion', 'exportedAt', 'totalLengthFt', 'sectionCount'].includes(key))
      return undefined;
    if (['createdAt', 'updatedAt', 'performedAt'].includes(key)) return Date.parse(value);
    return value === 0 ? 0 : value;
  });

async function outcomeOf(text) {
  let records;
  try {
    ({ records } = finish(checkBackup(text)));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // The cause names the file or a record, in words.
    expect(error.message).toMatch(/^(This (file|backup)|Settings: |[A-Z][a-z ]+ \d+[,:] )/);
    expect(error.message).not.toMatch(/undefined|NaN|\[object/);
    return 'refused';
  }
  const app = await launch();
  await app.dispatch(importText(text));
  const restarted = await launch(app.storage.documents());
  const again = await exported(restarted);
  expect(meaningOf(again)).toEqual(meaningOf(text));
  expect(() => finish(checkBackup(again))).not.toThrow();

  const state = restarted.getState();
  for (const { id } of records.projects) {
    expect(selectProjectDetail(state, id).project.totalLengthFt).toBeGreaterThanOrEqual(0);
  }
  return 'accepted';
}

test.each([
  ['values', withValuesChanged],
  ['text', withTextChanged],
])('a backup with its %s mutated is restored whole or refused with a cause', async (_, mutate) => {
  const random = createRandom(41);
  const tally = { accepted: 0, refused: 0 };
  for (let run = 0; run < 1500; run++) {
    const text = mutate(random.oneOf(VALID), random);
    tally[await outcomeOf(text)]++;
  }
  expect(tally.accepted).toBeGreaterThan(100);
  expect(tally.refused).toBeGreaterThan(500);
});

test('a value that one field accepts is still checked in another', () => {
  const [first, second] = sample.projects;
  const projects = [
    { ...first, transformerMaxFt: 500 },
    { ...second, estimatedLoadMa: 500 },
  ];
  expect(() => finish(checkBackup(JSON.stringify({ ...sample, projects })))).toThrow(
    /^Project 2, .*: load must be 1–120 mA$/,
  );
});
