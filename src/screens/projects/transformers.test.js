import { app } from '../../../testing/phoneDriver';
import { aHardwareItem, backupOf } from '../../../testing/records';
import { ROSA, SHOWROOM, glassFor } from '../../../testing/showroom';

const verdicts = () => app.texts(/ of [\d.]+ ft$|^Over footage$|^Overload$/);
const storedRosa = async () => (await app.stored()).projects.find(({ id }) => id === ROSA);
const feeds = async () =>
  (await app.stored()).segments
    .filter(({ projectId }) => projectId === ROSA)
    .map((one) => one.transformerNumber ?? 1);

async function openRosa() {
  await app.launch(SHOWROOM);
  await app.tap(ROSA);
}

test('two transformers get two verdicts, after a restart, an export and import, and a repeat', async () => {
  const expectVerdicts = () =>
    expect(verdicts().slice(0, 3)).toEqual(['33 of 26 ft', 'Over footage', '22 of 42 ft']);
  await app.launch();
  await app.tap('Add project');
  await app.fill({ Name: 'Rosa', 'Maximum footage': '26', 'Estimated load mA': '24' });
  await app.tapEach('9 kV / 30 mA', 'Add transformer');
  await app.inGroup('Transformer 2', async () => {
    await app.tap('12 kV / 30 mA');
    await app.fill({ 'Maximum footage': '42', 'Estimated load mA': '25' });
  });
  await app.tapEach('Save', 'Add segment');
  for (const [Label, Length, ...taps] of [
    ['A', '16'],
    ['B', '15'],
    ['C', '10', 'Transformer 2'],
    ['D', '10'],
  ]) {
    await app.fill({ Label, Length });
    await app.tapEach(...taps, 'Save and next');
  }
  await app.tap('Cancel');
  expectVerdicts();

  await app.restart();
  await app.open('Settings');
  await app.importFile((await app.exportFile()).text);
  await app.tapEach('Replace everything', 'Open menu', 'Projects');
  await app.see('25 of 30 mA +1');
  expect(verdicts()).toEqual(['Over footage']);
  await app.tap('Rosa');
  expectVerdicts();
  await app.tap('Duplicate as repeat order');
  await app.see('Same build as Rosa');
  expectVerdicts();
});

test('joining a section takes its transformer, and passing through its number does not', async () => {
  await openRosa();
  await app.tap('Add segment');
  await app.fill({ Label: 'Accent', Length: '1', 'Section number': '1' });
  expect(app.control('Transformer 1')).toBeChecked();
  expect(verdicts()).toEqual(['34 of 26 ft', 'Over footage']);
  await app.type('Section number', '12');
  expect(verdicts()).toEqual(['24 of 42 ft']);
  await app.type('Section number', '2');
  await app.tap('Save');
  expect(await feeds()).toEqual([1, 1, 2, 2, 1]);

  await app.tapEach('Accent', 'Transformer 2');
  await app.see(/^Saving moves the whole of section 2, with its 1 other segment, to transformer 2/);
  await app.tap('Save');
  expect(await feeds()).toEqual([1, 2, 2, 2, 2]);
  expect(verdicts()).toEqual(['17 of 26 ft', '39 of 42 ft']);
});

test('removing one of two transformers says where its glass goes', async () => {
  await openRosa();
  await app.tapEach('Edit', 'Remove transformer');
  await app.see('It feeds 2 segments. That glass moves to Transformer 2, 12 kV / 30 mA.');
  await app.tapEach('Remove and move the glass', 'Save');
  expect(await storedRosa()).toMatchObject({
    transformerKv: 12,
    transformerMaxFt: 42,
    estimatedLoadMa: 25,
    extraTransformers: null,
  });
  expect(verdicts()).toEqual(['55 of 42 ft', 'Over footage']);
});

test('removing one of three asks where, and the numbers close up', async () => {
  await openRosa();
  await app.tapEach('Edit', 'Add transformer');
  await app.inGroup('Transformer 3', () => app.tap('15 kV / 30 mA'));
  await app.tapEach('Remove transformer', 'Transformer 3', 'Save');
  expect(await storedRosa()).toMatchObject({
    transformerKv: 12,
    extraTransformers: [{ transformerKv: 15 }],
  });
  expect(await feeds()).toEqual([2, 2, 1, 1]);
});

test('a wrong figure is marked on its own transformer, and an unchanged form writes nothing', async () => {
  await openRosa();
  const before = await app.stored();
  await app.tapEach('Edit', 'Save', 'Border top', 'Save', 'Edit');
  await app.inGroup('Transformer 2', () => app.type('Transformer kV', '12000'));
  await app.tap('Save');
  await app.inGroup('Transformer 2', () => app.see('Enter kilovolts: 12000 V is 12 kV'));
  expect(await app.stored()).toEqual(before);
});

test('a summed maximum gets no all-clear, before or after the second transformer is added', async () => {
  await app.openArrow(
    { transformerKv: 9, transformerMa: 30, transformerMaxFt: 68 },
    {
      segments: glassFor('Arrow', ['Shaft', 32]),
      hardware: [aHardwareItem('Coil')],
      projectHardware: [{ projectId: 'Arrow', hardwareId: 'Coil', quantity: 2 }],
    },
  );
  await app.see(/^This sign links 2 transformers but records 1/);
  await app.tap('Add segment');
  await app.see(/^This sign links 2 transformers but records 1/);
  await app.tapEach('Cancel', 'Add transformer', 'Save');
  await app.see('33 of 68 ft');
  expect(app.texts(/^(This sign links|Recheck)/)).toEqual(['Recheck the maximum footage']);
  await app.tap('Still right');
  await app.seeNo('Recheck the maximum footage');
});

test('the shop’s last maximum is offered, and fills in only when tapped', async () => {
  await app.launch(SHOWROOM);
  await app.tapEach('Add project', '12 kV / 30 mA');
  expect(app.field('Maximum footage')).toHaveDisplayValue('');
  await app.tap(`42 ft with 12 mm argon-mercury, on ${ROSA}`);
  expect(app.field('Maximum footage')).toHaveDisplayValue('42');
});

test.each([
  [`26' 6"`, 26.5, '= 26.5 ft'],
  ['26½', 26.5, 'ft'],
  ['25 1/2', 25.5, 'ft'],
  ['300 in', 25, '= 25 ft'],
  ['8 m', 26.2467, '= 26.25 ft'],
])('a maximum typed as %s is %d ft', async (typed, feet, beside) => {
  await app.openArrow();
  await app.tap('Edit');
  await app.type('Maximum footage', typed);
  await app.see(beside);
  await app.tap('Save');
  expect((await app.stored()).projects[0].transformerMaxFt).toBeCloseTo(feet, 4);
});

test('a mismatch shows while linking, and then in the power card', async () => {
  await app.launch(SHOWROOM);
  await app.tapEach('Motel blade (repeat)', 'Link hardware', 'Hardware', 'Thin cable');
  const message = '“Thin cable” is rated 5 kV, below this project’s 9 kV';
  await app.see(message);
  await app.tap('Save');
  await app.see('Segments');
  await app.see(message);
});

test.each([
  [
    'Replaced on site',
    [
      {
        type: 'repair',
        projectId: 'Arrow',
        performedAt: '2027-01-06T18:00:00.000Z',
        notes: 'Replaced on site. Transformer: 9 kV / 30 mA to 12 kV / 30 mA.',
      },
    ],
  ],
  ['Correct the record', []],
])('a new rating on a finished sign asks: %s', async (choice, serviceEntries) => {
  await app.openArrow({ transformerKv: 9, transformerMa: 30 });
  await app.tapEach('Mark installed', 'Edit', '12 kV / 30 mA', 'Save', choice);
  expect(await app.stored()).toMatchObject({ projects: [{ transformerKv: 12 }], serviceEntries });
});

test('so does a new transformer in place of the old', async () => {
  await app.openArrow({ transformerKv: 9, transformerMa: 30 });
  await app.tapEach('Mark installed', 'Edit', 'Add transformer');
  await app.inGroup('Transformer 2', () => app.tap('12 kV / 30 mA'));
  await app.tapEach('Remove transformer', 'Save', 'Replaced on site');
  expect((await app.stored()).serviceEntries).toMatchObject([
    {
      notes:
        'Replaced on site. Transformer removed: 9 kV / 30 mA. Transformer added: 12 kV / 30 mA.',
    },
  ]);
});

test('a measured current stands under the transformer of its segment', async () => {
  await openRosa();
  await app.tapEach('Add service entry', 'Segment', 'Border top');
  await app.type('Measured mA', '23,5');
  await app.tap('Save');
  await app.inGroup('Transformer 2', () => app.see('Measured 23.5 mA on Jan 6, 2027'));
  expect(app.texts(/^Measured/)).toHaveLength(1);
});

test.each([
  [
    { transformerNumber: 3 },
    /^Segment 2, “Café”: it is on transformer 3, which its project does not/,
  ],
  [
    { sectionNumber: 1, transformerNumber: 2 },
    /^Segment 2, “Café”: section 1 is split between transformers 1 and 2/,
  ],
])('Import refuses a segment with %j', async (fields, cause) => {
  const segments = SHOWROOM.segments.map((one, i) => (i === 1 ? { ...one, ...fields } : one));
  await app.launch();
  await app.open('Settings');
  await app.importFile(JSON.stringify(backupOf({ ...SHOWROOM, segments })));
  await app.see(cause);
});
