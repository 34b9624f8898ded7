import { matching, searchTextOf, searchWords } from './search';

test('search takes every word, in any order, without case, accents or patterns', () => {
  const texts = [searchTextOf('Café Lumière', 'Quay St'), searchTextOf('Cafe (old)')];
  const found = (query) => matching([0, 1], texts, searchWords(query));
  expect(['quay CAFE', 'café', '(', '.*'].map(found)).toEqual([[0], [0, 1], [1], []]);
});
