import repeatsBackup from '../../testing/fixtures/format-1-repeats/backup.json';
import repeatsDocuments from '../../testing/fixtures/format-1-repeats/documents.json';
import firstBackup from '../../testing/fixtures/format-1/backup.json';
import firstDocuments from '../../testing/fixtures/format-1/documents.json';
import secondBackup from '../../testing/fixtures/format-2/backup.json';
import secondDocuments from '../../testing/fixtures/format-2/documents.json';
import { app } from '../../testing/phoneDriver';
import { undated } from '../../testing/records';

const RECHECK = 'Recheck the maximum footage';

const openedBothWays = (documents, backup) => [
  ['stored', () => app.launchOn(documents)],
  [
    'exported',
    async () => {
      await app.launch();
      await app.open('Settings');
      await app.importFile(JSON.stringify(backup));
      await app.tapEach('Replace everything', 'Open menu', 'Projects');
    },
  ],
];

async function seeOnPage(name, texts) {
  await app.type('Search projects', name);
  await app.tap(name);
  for (const text of texts) await app.see(text);
}

async function expectExportOf(backup) {
  await app.open('Settings');
  expect(undated(JSON.parse((await app.exportFile()).text))).toEqual(undated(backup));
}

test.each(openedBothWays(firstDocuments, firstBackup))(
  'format 1, %s, opens whole, with its figures',
  async (how, open) => {
    await open();
    for (const [name, rating, footage, load, total] of [
      [
        'Golden Bakery blade',
        '12 kV / 30 mA',
        '19.8 of 39 ft',
        '35 of 30 mA, 5 mA over',
        '17.8 ft · 2',
      ],
      [
        'Northside Tattoo script',
        '7.5 kV / 30 mA',
        '16.8 of 21 ft',
        '25 of 30 mA, 16.7% headroom',
        '13.8 ft · 3',
      ],
      [
        'Lucky Arcade clock',
        '15 kV / 30 mA',
        '42.8 of 51 ft',
        '29 of 30 mA, 3.3% headroom',
        '37.8 ft · 5',
      ],
      [
        'Old Mill Lounge marquee',
        '15 kV / 30 mA',
        '38.3 ft needed',
        '29 of 30 mA, 3.3% headroom',
        '34.3 ft · 4',
      ],
      [
        'Señorita Records clock',
        '15 kV / 60 mA',
        '24.8 of 58 ft',
        '65 of 60 mA, 5 mA over',
        '21.8 ft · 3',
      ],
      [
        'Old Mill Garage blade',
        '15 kV / 30 mA',
        '41.5 of 51 ft',
        '24 of 30 mA, 20.0% headroom',
        '37.5 ft · 4',
      ],
    ]) {
      await seeOnPage(name, [rating, footage, load, `Total tube length ${total} sections`]);
      expect(app.texts(/^Recheck|is rated|may hide/)).toEqual([]);
      await app.tap('Back');
    }
    await expectExportOf(firstBackup);
  },
);

test.each(openedBothWays(repeatsDocuments, repeatsBackup))(
  'format 1 repeats, %s, keep their recheck notices',
  async (how, open) => {
    await open();
    const unchecked = (await app.stored()).projects.filter((one) => one.maxFtUnchecked);
    expect(unchecked.map(({ name }) => name)).toEqual([
      'Other kV',
      'No mA',
      'Other diameter',
      'Other gas',
    ]);
    await seeOnPage('Other gas', ['18.5 of 26 ft', RECHECK]);
    await app.tap('Back');
    await seeOnPage('Summed', ['18.5 of 52 ft', /^This sign links 2 transformers but records 1/]);
  },
);

test.each(openedBothWays(secondDocuments, secondBackup))(
  'format 2, %s, opens whole, with every new field',
  async (how, open) => {
    await open();
    await seeOnPage('Café Luz window (repeat)', [
      '12 kV / 60 mA',
      '17 of 26 ft',
      '7.5 kV / 30 mA',
      '13.5 of 20.5 ft',
    ]);
    expect(app.texts(RECHECK)).toHaveLength(2);
    await app.tap('Café Luz window');
    for (const text of [
      'Pattern on roll 22.',
      '33 of 26 ft',
      '21 of 42 ft',
      'Measured 23.5 mA on Sep 14, 2026',
      'Total tube length 51 ft (15.54 m) · 3 sections',
      'Transformer · 9000 V / 30 mA',
      'Repair',
    ]) {
      await app.see(text);
    }
    await app.tap('Back');
    await app.open('Service Log');
    await app.see('Pier arrow (deleted)');
    expect(await app.stored()).toMatchObject({
      tubes: [{ swatch: null }, { colorCode: 'No. 40', swatch: 'turquoise' }],
      serviceEntries: [{ createdAt: '2026-09-15T15:00:00.000Z' }, { gaugeReading: 40 }],
    });
    await expectExportOf(secondBackup);
  },
);

test('format 2 keeps this phone’s time of the last export', async () => {
  await app.launchOn(secondDocuments);
  await app.open('Settings');
  await app.see(/^Last export: Jan 5, 2027/);
});
