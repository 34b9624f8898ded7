import fc from 'fast-check';
import { repeatName, repeatOf } from './repeat';
import { SCHEMAS } from '../records/schemas';

test('a repeat’s name fits without splitting a character', () => {
  expect(repeatName(`${'a'.repeat(70)}e\u0301zz`)).toBe(`${'a'.repeat(70)} (repeat)`);
});

test('a repeat carries over every field that is not reset', () => {
  const anyRecord = (collection) =>
    fc.record(
      Object.fromEntries(
        [...Object.keys(SCHEMAS[collection]), 'addedLater'].map((name) => [name, fc.string()]),
      ),
    );
  const parts = ['projects', 'segments', 'projectHardware'].map(anyRecord);
  fc.assert(
    fc.property(...parts, (project, segment, link) => {
      const given = { id: 'copy', newId: () => 'part', now: 'now' };
      expect(repeatOf({ project, segments: [segment], links: [link] }, given)).toEqual({
        project: {
          ...project,
          ...{ id: 'copy', name: repeatName(project.name), status: 'active', installDate: null },
          ...{ sourceProjectId: project.id, createdAt: 'now', updatedAt: 'now' },
        },
        segments: [{ ...segment, id: 'part', projectId: 'copy' }],
        links: [{ ...link, projectId: 'copy' }],
      });
    }),
    { seed: 1 },
  );
});
