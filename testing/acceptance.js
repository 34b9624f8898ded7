import { formatDay, localDay } from '../src/redux/rules/format/dates';
import { generateRecords } from './generator';
import { aProject, aSegment, aTube, recordsOf } from './records';

async function createProject(app, fields) {
  await app.tap('Add project');
  await app.fill(fields);
  await app.tap('Save');
}

async function addSegment(app, fields, unit = 'Feet') {
  await app.tap('Add segment');
  await app.tap(unit);
  await app.fill(fields);
  await app.tap('Save');
}

async function editAndSave(app, opener, fields) {
  await app.tap(opener);
  await app.fill(fields);
  await app.tap('Save');
}

async function createEditAndDeleteEverything(app) {
  await app.open('Tube Library');
  for (const colour of ['Ruby', 'Spare']) {
    await editAndSave(app, 'Add tube', {
      Manufacturer: 'Northglass',
      'Colour code': colour,
      'Diameter mm': '12',
    });
  }
  await app.tap('Ruby');
  await editAndSave(app, 'Edit', { Coating: 'Clear' });
  await app.tap('Back');
  for (const name of ['Spare', 'Delete', 'Delete tube']) await app.tap(name);

  await app.open('Hardware');
  for (const Name of ['Shell', 'Extra']) await editAndSave(app, 'Add hardware', { Name });
  await app.tap('Shell');
  await editAndSave(app, 'Edit', { Rating: '9' });
  await app.tap('Back');
  for (const name of ['Extra', 'Delete', 'Delete hardware item']) await app.tap(name);

  await app.open('Projects');
  await createProject(app, { Name: 'Dropped' });
  for (const name of ['Delete', 'Delete project']) await app.tap(name);
  await createProject(app, { Name: 'Kept' });
  await editAndSave(app, 'Edit', { 'Client location': 'Quay Street' });
  for (const Label of ['Arrow', 'Offcut']) await addSegment(app, { Label, Length: '2' });
  await editAndSave(app, 'Arrow', { Length: '4' });
  for (const name of ['Offcut', 'Delete', 'Delete segment']) await app.tap(name);
  for (const name of ['Link hardware', 'Hardware', 'Shell', 'Save']) await app.tap(name);
  await editAndSave(app, 'Shell', { Quantity: '4' });
  for (const name of ['Add service entry', 'Save', 'Bombardment', 'Delete', 'Delete entry']) {
    await app.tap(name);
  }
  for (const name of ['Add service entry', 'Save']) await app.tap(name);
  await editAndSave(app, 'Bombardment', { 'Gauge reading': '2' });
}

/** The product's acceptance checks, for any driver: Jest as each phone, and Chromium. */
export function describeAcceptanceChecks(app, { offline = (actions) => actions() } = {}) {
  describe('acceptance check', () => {
    test('1: empty start', async () => {
      await app.launch();
      await app.see('No active jobs yet');
      await app.see('Create project');
      await app.tap('Open menu');
      await app.see('0 active');
      await app.see('0 open leaks');
    });

    test('2: create a project', async () => {
      await app.launch();
      await createProject(app, {
        Name: 'Cafe script',
        'Transformer mA': '30',
        'Estimated load mA': '25',
      });
      await app.see('16.7% headroom');
      await app.tap('Back');
      await app.see('Cafe script');
      await app.see('25 of 30 mA');
      await app.tap('Installed');
      await app.seeNo('Cafe script');
    });

    test('3: overload warning', async () => {
      await app.launch(recordsOf({ projects: [aProject('Arrow', { transformerMa: 30 })] }));
      await app.seeNo('Overload');
      await app.tap('Arrow');
      await editAndSave(app, 'Edit', { 'Estimated load mA': '35' });
      await app.see('Overload');
      await app.see('35 of 30 mA, 5 mA over');
      await app.tap('Back');
      await app.seeNo('Duplicate');
      await app.see('Overload');
    });

    test('4: length total', async () => {
      await app.launch(recordsOf({ projects: [aProject('Arrow')] }));
      await app.tap('Arrow');
      await addSegment(app, { Label: 'Shaft', Length: '3.5' });
      await app.see('Total tube length 3.5 ft · 1 section');
      await addSegment(app, { Label: 'Head', Length: '24' }, 'Inches');
      await app.see('Total tube length 5.5 ft · 2 sections');
      expect((await app.stored()).projects[0]).toMatchObject({
        totalLengthFt: 5.5,
        sectionCount: 2,
      });
    });

    test('5: tube validation', async () => {
      await app.launch();
      await app.open('Tube Library');
      await editAndSave(app, 'Add tube', {
        Manufacturer: 'Northglass',
        'Colour code': 'Ruby',
        'Diameter mm': '40',
      });
      await app.see('Diameter must be 4–25 mm');
      expect((await app.stored()).tubes).toEqual([]);
    });

    test('6: tube in use', async () => {
      await app.launch(
        recordsOf({
          projects: [aProject('Arrow')],
          tubes: [aTube('Ruby')],
          segments: [aSegment('Arrow', 'Shaft', { tubeId: 'Ruby' })],
        }),
      );
      await app.open('Tube Library');
      await app.tap('Ruby');
      await app.tap('Delete');
      await app.see(/It is used by “Arrow”\. Reassign the tube/);
      await app.tap('Open Arrow');
      await app.see('Shaft');
      expect((await app.stored()).tubes).toHaveLength(1);
    });

    test('7: status flow', async () => {
      await app.launch(recordsOf({ projects: [aProject('Arrow')] }));
      await app.tap('Arrow');
      await app.tap('Mark installed');
      await app.see('Marked installed');
      await app.tap('Back');
      await app.see('No active jobs yet');
      await app.tap('Installed');
      await app.see('Arrow');
      const today = localDay(new Date());
      await app.see(formatDay(today));
      expect((await app.stored()).projects[0].installDate).toBe(today);
    });

    test('8: repeat order', async () => {
      const records = generateRecords({ projects: 1, segments: 3, entries: 2 });
      const [original] = records.projects;
      Object.assign(original, { status: 'installed', installDate: '2025-03-05' });
      await app.launch(records);
      await app.tap('Installed');
      await app.tap(original.name);
      await app.tap('Duplicate as repeat order');
      await app.see(`${original.name} (repeat)`);
      await app.see(/ · Active · No installation date$/);
      await app.see('No service entries.');
      for (const { label } of records.segments) await app.see(label);

      const { projects, segments, serviceEntries } = await app.stored();
      const ofRepeat = (record) => record.projectId === projects[1].id;
      expect(projects.map((project) => project.status)).toEqual(['installed', 'active']);
      expect(segments.filter(ofRepeat)).toHaveLength(3);
      expect(serviceEntries.map(ofRepeat)).toEqual([false, false]);
    });

    test('9: leak badge', async () => {
      await app.launch();
      await app.open('Service Log');
      await app.tap('Add service entry');
      await app.select('Type', 'Vacuum test');
      for (const name of ['Leak detected', 'Save', 'Open menu']) await app.tap(name);
      await app.see('1 open leak');
      for (const name of ['Service Log', 'Open leak', 'Resolved', 'Save']) await app.tap(name);
      await app.see('Leak resolved');
      await app.tap('Open menu');
      await app.see('0 open leaks');
      expect((await app.stored()).serviceEntries).toMatchObject([{ type: 'vacuum_test' }]);
    });

    test('10: offline', async () => {
      await app.launch();
      await offline(async () => {
        await createEditAndDeleteEverything(app);
        await app.see(/2 torr$/);
      });
      await app.restart();
      await app.tap('Kept');
      await app.see('Total tube length 4 ft · 1 section');
      expect(await app.stored()).toMatchObject({
        projects: [{ name: 'Kept', clientLocation: 'Quay Street' }],
        segments: [{ label: 'Arrow', lengthFt: 4 }],
        tubes: [{ colorCode: 'Ruby', coating: 'Clear' }],
        hardware: [{ name: 'Shell', ratingValue: 9 }],
        projectHardware: [{ quantity: 4 }],
        serviceEntries: [{ gaugeReading: 2 }],
      });
    });

    test('11: bad import', async () => {
      await app.launch(generateRecords({ projects: 3 }));
      const before = await app.stored();
      await app.open('Settings');
      await app.importFile('{"schemaVersion":1,"projects":[{"id":');
      await app.see(/This file is cut off or damaged/);
      await app.tap('Close');
      expect(await app.stored()).toEqual(before);
    });
  });
}
