import { flatten } from '../storage/lookup';

function placeFor(sorted, record, compare, low) {
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(sorted[middle], record) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function merged(sorted, added, compare) {
  const all = [];
  let taken = 0;
  for (const record of added.reverse().sort(compare)) {
    const place = placeFor(sorted, record, compare, taken);
    while (taken < place) all.push(sorted[taken++]);
    all.push(record);
  }
  return all.concat(sorted.slice(taken));
}

function pagesOnlyIn(pages, otherPages) {
  const others = new Set(otherPages);
  return pages.filter((page) => !others.has(page));
}

/**
 * A function from a collection's pages to its included records, in order. It sorts once, and
 * after a save moves only the records that changed. Its result is the same array until one does.
 * Of records that tie, the last stored comes first.
 */
export function createSortedView(compare, include = () => true) {
  let seenPages = [];
  let sorted = [];
  const recordsOf = (pages) => flatten(pages).filter(include);

  function update(pages) {
    const gone = new Set(recordsOf(pagesOnlyIn(seenPages, pages)));
    const fresh = recordsOf(pagesOnlyIn(pages, seenPages));
    const added = gone.size > 0 ? fresh.filter((record) => !gone.delete(record)) : fresh;
    if (gone.size > 0) sorted = sorted.filter((record) => !gone.has(record));
    if (added.length > 0) sorted = merged(sorted, added, compare);
    seenPages = pages;
  }

  return (pages) => {
    if (pages !== seenPages) update(pages);
    return sorted;
  };
}
