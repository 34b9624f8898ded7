import { aProject, recordsOf } from '../../../testing/records';
import { ONE_TRANSFORMER as transformers, launchWith } from '../../../testing/storeDriver';
import { saveProject } from '../commands/projects';

// Pages here hold 700 characters, and each of these projects takes about 150.
const launchFull = () => launchWith(recordsOf({ projects: [...'abcd'].map((id) => aProject(id)) }));

const idsByPage = ({ storage }) =>
  Object.entries(storage.documents())
    .filter(([key]) => key.startsWith('projects'))
    .map(([key, text]) => [key, ...JSON.parse(text).map(({ id }) => id)].join(' '));

test('a record that fits on no page opens a new one', async () => {
  const app = await launchFull();
  expect(idsByPage(app)).toEqual(['projects a b c d']);
  await app.dispatch(saveProject({ id: 'e', isNew: true, fields: { name: 'e', transformers } }));
  expect(idsByPage(app)).toEqual(['projects a b c d', 'projects.1 e']);
});

test('a page that outgrows its size splits', async () => {
  const app = await launchFull();
  await app.dispatch(saveProject({ id: 'a', fields: { notes: 'x'.repeat(250), transformers } }));
  expect(idsByPage(app)).toEqual(['projects a b', 'projects.1 c d']);
});
