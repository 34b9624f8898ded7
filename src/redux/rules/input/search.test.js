import { excerptOf, matching, searchTerms, searchTextOf } from './search';

const found = (query, ...texts) =>
  matching(
    texts,
    texts.map((text) => searchTextOf(text)),
    searchTerms(query),
  );

test.each([
  ['quay CAFE', 'Café Lumière, Quay St'],
  ['R12', 'R-12'],
  ['R-12', 'R12'],
  ['R-12', 'R 12'],
  ['bbq', 'B.B.Q.'],
  ['zoes', 'Zoë’s'],
  ['Quay St.', '12 Quay Street'],
  ['7,5 kV', '7.5 kV'],
  ['7.5kv', 'Coil, 7,5 kV'],
  ['12000 V', '12,000 V'],
  ['9kV/30mA', 'Transformer · 9 kV / 30 mA'],
  ['12 Ma', '12 Market Row'],
  ['12 Ma', 'Market Row 12'],
  ['fish & chips', 'Fish and chips'],
])('%j finds %j', (query, text) => expect(found(query, text)).toEqual([text]));

test.each([
  ['8mm', '18 mm'],
  ['5 kV', '15 kV'],
  ['5 kV', '7.5 kV'],
  ['75', '7.5 kV'],
  ['7.5', '75 Quay Street'],
  ['8 mm', 'Ruby, 12 mm · 8 torr'],
  ['cafe motel', 'Cafe'],
])('%j does not find %j', (query, text) => expect(found(query, text)).toEqual([]));

test('a match at the start of a word comes first', () => {
  expect(found('red', 'Blue, Powdered', 'Ruby Red', 'Orange-Red')).toEqual([
    'Ruby Red',
    'Orange-Red',
    'Blue, Powdered',
  ]);
});

test('an excerpt shows the words around each match that the row does not', () => {
  const notes = 'The client pays cash. Pattern is on roll 22, behind the old pump by the door.';
  const excerpt = (query) => excerptOf(notes, searchTerms(query), searchTextOf('Arrow'));
  expect(excerpt('arrow roll')).toBe('… is on roll 22, behind …');
  expect(excerpt('client door')).toBe('The client pays cash. … by the door.');
  expect(excerpt('arrow')).toBe('');
});
