import { aProject, aTube, recordsOf } from '../../../testing/records';
import { glassFor } from '../../../testing/showroom';
import { launchWith } from '../../../testing/storeDriver';
import { saveTube } from './library';
import { confirmMaximum, deleteProject, saveProject, undoChange } from './projects';
import { changeTube, deleteSegment, saveSegment } from './segments';

const first = { transformerKv: 9, transformerMa: null, transformerMaxFt: 26 };
const second = { transformerKv: 12, transformerMa: 30, transformerMaxFt: 42 };

const launchSign = (fields) =>
  launchWith(
    recordsOf({
      projects: [
        aProject('Sign', { ...first, extraTransformers: [second], ...fields }),
        aProject('Original'),
      ],
      segments: glassFor(
        'Sign',
        ['A', 2, 'Ruby'],
        ['B', 2, 'Ruby'],
        ['C', 2, 'Blue'],
        ['D', 2, null],
        ['E', 2, 'Ruby', 2],
      ),
      tubes: [
        aTube('Ruby'),
        aTube('Rose'),
        aTube('Blue', { gas: 'argon_mercury' }),
        aTube('Thin', { diameterMm: 8 }),
      ],
    }),
  );

async function uncheckedIn(app) {
  const sign = (await app.stored()).projects.find(({ id }) => id === 'Sign');
  return [sign, ...(sign.extraTransformers ?? [])].flatMap((one, i) =>
    one.maxFtUnchecked ? i + 1 : [],
  );
}

const edit = (label, fields) => saveSegment({ id: `Sign/${label}`, projectId: 'Sign', fields });
const add = (tubeId) =>
  saveSegment({
    id: 'new',
    isNew: true,
    projectId: 'Sign',
    fields: { label: 'F', lengthFt: 2, sectionNumber: 9, tubeId },
  });
const saveWith = (...transformers) => saveProject({ id: 'Sign', fields: { transformers } });
const rate = (one, two) =>
  saveWith({ ...first, was: 1, feeds: [1], ...one }, { ...second, was: 2, feeds: [2], ...two });
const REPEAT = { sourceProjectId: 'Original' };
const UNCHECKED = { maxFtUnchecked: true };

test.each([
  ['a kV changes', rate({}, { transformerKv: 15 }), [2], {}],
  ['an mA changes', rate({}, { transformerMa: 60 }), [2], {}],
  ['a blank mA is filled', rate({ transformerMa: 30 }), [], {}],
  ['a kV changes with its maximum', rate({ transformerKv: 6, transformerMaxFt: 16 }), [], {}],
  ['a mixed sign changes one segment’s gas', edit('A', { tubeId: 'Blue' }), [1], {}],
  ['a segment changes diameter', edit('E', { tubeId: 'Thin' }), [2], {}],
  ['a segment changes only colour', edit('A', { tubeId: 'Rose' }), [], {}],
  ['a blank tube is filled on a repeat', edit('D', { tubeId: 'Thin' }), [], REPEAT],
  ['glass moves to a transformer that lacked it', edit('C', { transformerNumber: 2 }), [2], {}],
  ['glass moves to one that had it', edit('A', { transformerNumber: 2 }), [], {}],
  ['other glass is added to an original', add('Thin'), [], {}],
  ['other glass is added to a repeat', add('Thin'), [1], REPEAT],
  ['the same glass is added to a repeat', add('Rose'), [], REPEAT],
  ['a segment is deleted', deleteSegment({ id: 'Sign/C' }), [], REPEAT],
  [
    'all of a tube is changed',
    changeTube({ projectId: 'Sign', fromId: 'Ruby', toId: 'Thin' }),
    [1, 2],
    {},
  ],
  ['a tube’s gas is corrected', saveTube({ id: 'Blue', fields: { gas: 'neon' } }), [1], {}],
  [
    'a removed transformer hands on other glass',
    saveWith({ ...second, was: 2, feeds: [2, 1] }),
    [1],
    {},
  ],
  ['there is no maximum', edit('A', { tubeId: 'Thin' }), [], { transformerMaxFt: null }],
  ['the original is deleted', deleteProject({ id: 'Original' }), [1], { ...REPEAT, ...UNCHECKED }],
  ['the form is saved as it was', rate(), [1], UNCHECKED],
  ['a new maximum is entered', rate({ transformerMaxFt: 20 }), [], UNCHECKED],
  ['it is still right', confirmMaximum({ id: 'Sign', number: 1 }), [], UNCHECKED],
])('which maximums are unchecked after %s', async (name, command, numbers, fields) => {
  const app = await launchSign(fields);
  await app.dispatch(command);
  expect(await uncheckedIn(app)).toEqual(numbers);
});

test('undoing Change all takes its marks back too', async () => {
  const app = await launchSign();
  const change = await app.dispatch(
    changeTube({ projectId: 'Sign', fromId: 'Ruby', toId: 'Thin' }),
  );
  await app.dispatch(undoChange(change));
  expect(await uncheckedIn(app)).toEqual([]);
});
