import fc from 'fast-check';
import { createSortedView } from './sortedView';

const compare = (a, b) => a.rank - b.rank || a.id - b.id;
const include = ({ rank }) => rank % 5 !== 0;

const anyPage = fc.array(fc.nat(40), { maxLength: 60, size: 'max' });
const anyChange = fc.record({
  replaced: fc.uniqueArray(fc.nat(5)),
  ranks: anyPage,
  keepsOneIn: fc.integer({ min: 1, max: 4 }),
});

test('a view equals a fresh sort after any changes', () => {
  fc.assert(
    fc.property(fc.array(anyChange), (changes) => {
      const view = createSortedView(compare, include);
      let pages = Array.from({ length: 6 }, () => []);
      let id = 0;
      for (const { replaced, ranks, keepsOneIn } of changes) {
        const rewrite = (page) => [
          ...page.filter((record, slot) => slot % keepsOneIn === 0),
          ...ranks.map((rank) => ({ rank, id: id++ })),
        ];
        pages = pages.map((page, number) => (replaced.includes(number) ? rewrite(page) : page));
        expect(view(pages)).toEqual(pages.flat().filter(include).sort(compare));
      }
    }),
    { seed: 3 },
  );
});

test('a change to a record that is left out keeps the same array', () => {
  const view = createSortedView(compare, include);
  const shown = { rank: 1, id: 1 };
  expect(view([[shown, { rank: 5, id: 2 }]])).toBe(view([[shown, { rank: 10, id: 2 }]]));
});
