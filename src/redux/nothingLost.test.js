import frozenBackup from '../../testing/fixtures/format-1/backup.json';
import frozenDocuments from '../../testing/fixtures/format-1/documents.json';
import sample from '../../testing/fixtures/sample-backup.json';
import { createRandom, documentsOf, generateRecords } from '../../testing/generator';
import { recordsIn } from '../../testing/memoryStorage';
import { backupOf } from '../../testing/records';
import {
  NOW,
  ONE_TRANSFORMER,
  SMALL_PAGES,
  exported,
  importText,
  launch,
} from '../../testing/storeDriver';
import { buildRescueFile } from './commands/backup';
import * as library from './commands/library';
import * as projects from './commands/projects';
import * as segments from './commands/segments';
import * as service from './commands/service';
import * as workshop from './commands/workshop';
import { DEFAULT_SETTINGS, LIST_NAMES } from './rules/records/collections';
import { isRefusal } from './rules/refusal';
import { createSortedView } from './selectors/sortedView';

const DISK_FULL = 'database or disk is full';

const newProject = (id, notes) =>
  projects.saveProject({
    id,
    isNew: true,
    fields: { name: id, notes, transformers: ONE_TRANSFORMER },
  });

function smallWorkshop(seed) {
  const records = generateRecords({ projects: 2, segments: 2, entries: 1, seed });
  records.tubes.unshift({ ...records.tubes[0], id: 'spare' });
  records.serviceEntries[0].tubeId = 'spare';
  records.projects[1].sourceProjectId = records.projects[0].id;
  records.projects[1].status = 'archived';
  return records;
}

const REWIRINGS = [[{ was: 1, feeds: [1, 2] }], [{ feeds: [2] }, { was: 1, feeds: [1] }]];

// `pick` names a record of a collection; `random` supplies everything else.
const COMMANDS = {
  'add a project': (pick, random) => newProject(random.id()),
  'edit a project': (pick, random) =>
    projects.saveProject({
      id: pick('projects').id,
      fields: { notes: 'é'.repeat(random.between(1, 500)), transformers: random.oneOf(REWIRINGS) },
    }),
  'move a project': (pick) => {
    const { id, status } = pick('projects');
    return projects.changeStatus({ id, status: status === 'active' ? 'installed' : 'active' });
  },
  'undo a move': (pick) => {
    const after = pick('projects');
    return projects.undoChange({ before: { ...after, status: 'archived' }, after, segments: [] });
  },
  'repeat a project': (pick) => projects.repeatProject({ sourceId: pick('projects').id }),
  'delete a project': (pick) => projects.deleteProject(pick('projects')),
  'add a segment': (pick, random) =>
    segments.saveSegment({
      id: random.id(),
      isNew: true,
      projectId: pick('projects').id,
      fields: {
        label: 'Tail',
        sectionNumber: random.between(1, 4),
        lengthFt: random.between(2, 400) / 20,
        tubeId: pick('tubes').id,
        hardwareId: pick('hardware').id,
      },
    }),
  'edit a segment': (pick, random) => {
    const { id, projectId } = pick('segments');
    const fields = { lengthFt: random.between(2, 400) / 20, notes: 'x'.repeat(300) };
    return segments.saveSegment({ id, projectId, fields });
  },
  'move a segment': (pick) => segments.moveSegment({ id: pick('segments').id, toIndex: 1 }),
  'delete a segment': (pick) => segments.deleteSegment(pick('segments')),
  'edit a tube': (pick) =>
    library.saveTube({
      id: pick('tubes').id,
      fields: { notes: 'Low' },
    }),
  'delete a tube': (pick) =>
    library.deleteLibraryItem({ collection: 'tubes', id: pick('tubes').id }),
  'delete hardware': (pick) =>
    library.deleteLibraryItem({ collection: 'hardware', id: pick('hardware').id }),
  'link hardware': (pick) => {
    const { projectId, hardwareId: replaces } = pick('projectHardware');
    const hardwareId = pick('hardware').id;
    return library.linkHardware({ projectId, hardwareId, quantity: 3, replaces });
  },
  'unlink hardware': (pick) => library.unlinkHardware(pick('projectHardware')),
  'add a service entry': (pick, random) => {
    const { id: segmentId, projectId } = pick('segments');
    const fields = { type: 'fill', performedAt: NOW, leakDetected: false, leakResolved: false };
    return service.saveServiceEntry({
      id: random.id(),
      isNew: true,
      fields: { ...fields, projectId, segmentId, tubeId: pick('tubes').id },
    });
  },
  'delete a service entry': (pick) => service.deleteServiceEntry(pick('serviceEntries')),
  'save settings': () => workshop.saveSettings({ pressureUnit: 'mbar' }),
  'import a backup': () =>
    importText(JSON.stringify(backupOf(generateRecords({ projects: 1, segments: 2 })))),
  'delete all data': () => workshop.deleteAllData(),
};

let start;
beforeAll(async () => {
  start = documentsOf(smallWorkshop(1), SMALL_PAGES);
});

describe('format 1', () => {
  test('stored documents open with every record of their backup', async () => {
    const backup = JSON.parse(await exported(await launch(frozenDocuments)));
    expect(backup).toEqual({ ...frozenBackup, schemaVersion: 2, exportedAt: NOW });
  });

  test.each([
    ['frozen', frozenBackup],
    ['sample', sample],
  ])('the %s backup imports and exports with the same records', async (name, backup) => {
    const app = await launch();
    await app.dispatch(importText(JSON.stringify(backup)));
    const text = await exported(await launch(app.storage.documents()));
    expect(JSON.parse(text)).toEqual({ ...backup, schemaVersion: 2, exportedAt: NOW });
  });
});

test('overlapping saves are all kept', async () => {
  const app = await launch();
  await Promise.all(['a', 'b', 'c'].map((id) => app.dispatch(newProject(id))));
  const stored = await recordsIn(app.storage.documents());
  expect(stored.projects.map(({ id }) => id).sort()).toEqual(['a', 'b', 'c']);
});

function expectTotals(records) {
  for (const project of records.projects) {
    const own = records.segments.filter(({ projectId }) => projectId === project.id);
    // In whole hundredths, so that the check shares no rounding with the app.
    const hundredths = own.reduce((sum, { lengthFt }) => sum + Math.round(lengthFt * 100), 0);
    expect(project.totalLengthFt).toBe(Math.floor((hundredths + 5) / 10) / 10);
    expect(project.sectionCount).toBe(new Set(own.map((part) => part.sectionNumber)).size);
  }
}

async function runSequence(seed) {
  const random = createRandom(Math.imul(seed, 2654435761));
  const compare = (a, b) => a.lengthFt - b.lengthFt || (a.id < b.id ? -1 : 1);
  const include = ({ position }) => position !== 1;
  const view = createSortedView(compare, include);
  let app = await launch(start, { newId: random.id });
  let saves = 0;

  for (let round = 0; round < 4; round++) {
    const shown = app.shown();
    const pick = (name) => random.oneOf(shown[name]) ?? { id: 'gone', projectId: 'gone' };
    app.storage.failWhen = () => random.chance(0.15);
    const overlapping = Array.from({ length: random.between(1, 4) }, () =>
      app.dispatch(random.oneOf(Object.values(COMMANDS))(pick, random)),
    );
    for (const { status, reason } of await Promise.allSettled(overlapping)) {
      if (status === 'fulfilled') saves++;
      else if (!isRefusal(reason) && !reason.message.includes(DISK_FULL)) throw reason;
    }
    app.storage.failWhen = null;

    const stored = await recordsIn(app.storage.documents());
    expect(JSON.stringify(app.shown())).toBe(JSON.stringify(stored));
    expectTotals(stored);
    expect(view(app.getState().workshop.segments)).toEqual(
      stored.segments.filter(include).sort(compare),
    );
    if (random.chance(0.3)) app = await launch(app.storage.documents(), { newId: random.id });
  }

  // The import refuses a dangling reference or a repeated id.
  const other = await launch();
  await other.dispatch(importText(await exported(app)));
  const [original, restored] = [app.shown(), other.shown()];
  LIST_NAMES.forEach((name) => expect(restored[name]).toEqual(original[name]));
  expect(restored.settings[0]).toEqual(original.settings[0] ?? DEFAULT_SETTINGS);
  return saves;
}

test('1,000 random sequences keep totals, references, order and backups right', async () => {
  let saves = 0;
  for (let seed = 1; seed <= 1000; seed++) {
    saves += await runSequence(seed).catch((error) => {
      error.message = `Seed ${seed}: ${error.message}`;
      throw error;
    });
  }
  expect(saves).toBeGreaterThan(5000);
});

test.each([
  ['a cut-off page', /damaged/, (values) => values.set('segments.1', '[{"id":')],
  ['a page of the wrong shape', /damaged/, (values) => values.set('segments.1', '[null]')],
  ['an emptied page', /damaged/, (values) => values.set('serviceEntries', '[]')],
  [
    'a page that gained records',
    /damaged/,
    (values) => values.set('settings', values.get('settings').replace(/{.*}/, '$&,$&')),
  ],
  ['a missing page', /missing/, (values) => values.delete('segments.1')],
  ['a missing format', /missing/, (values) => values.delete('format')],
  ['an uncounted page', /damaged/, (values) => values.set('tubes.99', values.get('tubes'))],
  ['a newer version', /newer version/, (values) => values.set('format', '{"version":3}')],
])('%s blocks saving and overwrites nothing', async (name, cause, damage) => {
  const values = new Map(Object.entries(start));
  damage(values);
  const documents = Object.fromEntries(values);
  const app = await launch(documents);
  expect(app.getState()).toMatchObject({
    workshop: null,
    readProblem: expect.stringMatching(cause),
  });
  await expect(app.dispatch(newProject('a'))).rejects.toThrow('Nothing can be saved');
  const { pieces } = await app.dispatch(buildRescueFile());
  expect(JSON.parse(pieces.join('')).documents).toEqual(documents);
  expect(app.storage.documents()).toEqual(documents);
});

test('a stray key is no damage, and an import leaves it and this phone’s notes alone', async () => {
  const others = { 'some.library': 'x', phone: `{"lastExportAt":"${NOW}"}` };
  const app = await launch({ ...start, ...others });
  expect(app.shown().projects).toHaveLength(2);
  await app.dispatch(importText(JSON.stringify(sample)));
  expect(app.storage.documents()).toMatchObject(others);
});

test('over the size limit, growth is refused and deleting still works', async () => {
  const app = await launch(start, { maxRecordBytes: 100 });
  await expect(app.dispatch(newProject('a'))).rejects.toThrow('64 MiB');
  await expect(
    app.dispatch(importText(JSON.stringify(backupOf(smallWorkshop(2))))),
  ).rejects.toThrow('64 MiB');
  expect(app.storage.documents()).toEqual(start);
  await app.dispatch(projects.deleteProject(app.shown().projects[0]));
  expect(app.shown().projects).toHaveLength(1);
});
