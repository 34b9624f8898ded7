import { generateRecords } from '../testing/generator';
import { driveBrowser } from './browserDriver';

const app = driveBrowser();

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'creates, installs, repeats and finds it all after a reload in %s',
  async (timezoneId) => {
    await app.launch(undefined, { timezoneId, locale: 'en-GB' });
    await app.tap('Create project');
    await app.fill({ Name: 'Cafe script', 'Installation date': '2025-03-05' });
    for (const name of ['9 kV / 30 mA', 'Save', 'Mark installed', 'Duplicate as repeat order']) {
      await app.tap(name);
    }
    await app.see('Same build as Cafe script');
    await app.restart();
    await app.see('Cafe script (repeat)');
    await app.tap('Installed');
    await app.see('5 Mar 2025');
    await app.see('Rated 9 kV / 30 mA');
  },
);

test('the client’s call: three taps to the repeat, three more to its address', async () => {
  const records = generateRecords({ projects: 1000 });
  const source = Object.assign(records.projects[700], {
    name: 'Zoë’s Noodles',
    status: 'installed',
  });
  await app.launch(records);

  await app.field('Search projects').click();
  await app.page.keyboard.type('nood zoe');
  await app.tap(source.name);
  await (await app.control('Duplicate as repeat order')).dblclick();
  await app.see(`Same build as ${source.name}`);

  await app.tap('Check details');
  await app.field('Client location').click();
  await app.type('Client location', '4 New Road');
  await app.tap('Save');
  await app.see(/^4 New Road · Repeat/);

  const { projects } = await app.stored();
  expect(projects).toHaveLength(1001);
  expect(projects.find(({ clientLocation }) => clientLocation === '4 New Road')).toMatchObject({
    sourceProjectId: source.id,
    totalLengthFt: projects[700].totalLengthFt,
  });
});

test('a second tab waits until the first has closed', async () => {
  await app.launch();
  const first = app.page;
  app.page = await app.context.newPage();
  await app.page.goto(first.url());
  await app.see('Neon Sign Workshop is open in another tab');
  await first.close();
  await app.see('No active jobs yet');
});

test('a downloaded backup restores the same records', async () => {
  await app.launch(generateRecords({ projects: 40 }));
  const before = await app.stored();
  await app.open('Settings');
  const { text } = await app.exportFile();
  await app.tap('Delete all data');
  await app.tap('Delete everything');
  await app.see('All data deleted');
  await app.importFile(Buffer.from(text, 'latin1'));
  await app.see(/not UTF-8/);
  await app.tap('Close');
  await app.importFile(`\ufeff${text}\r\n`);
  await app.tap('Replace everything');
  await app.see('Backup imported');
  expect(await app.stored()).toEqual(before);
});
