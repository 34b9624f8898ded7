import { flatten } from '../storage/lookup';

// Past this many changed records, sorting afresh beats moving each one.
const MOST_TO_PATCH = 64;

function placeFor(sorted, record, compare) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(sorted[middle], record) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function pagesOnlyIn(pages, otherPages) {
  const others = new Set(otherPages);
  return pages.filter((page) => !others.has(page));
}

/**
 * A function from a collection's pages to its included records, in order. It sorts once, and
 * after a save moves only the records that changed. Its result is the same array until one does.
 */
export function createSortedView(compare, include = () => true) {
  let seenPages = [];
  let sorted = [];
  const recordsOf = (pages) => flatten(pages).filter(include);

  function update(pages) {
    const gone = new Set(recordsOf(pagesOnlyIn(seenPages, pages)));
    const fresh = recordsOf(pagesOnlyIn(pages, seenPages));
    const added = gone.size > 0 ? fresh.filter((record) => !gone.delete(record)) : fresh;
    if (added.length + gone.size === 0) return sorted;
    if (sorted.length === 0) return added.sort(compare);
    if (added.length + gone.size > MOST_TO_PATCH) return recordsOf(pages).sort(compare);

    const patched = sorted.slice();
    gone.forEach((record) => patched.splice(patched.indexOf(record), 1));
    added.forEach((record) => patched.splice(placeFor(patched, record, compare), 0, record));
    return patched;
  }

  return (pages) => {
    if (pages !== seenPages) sorted = update(pages);
    seenPages = pages;
    return sorted;
  };
}
