import { hasRating, sameRating } from './power';
import { compareText } from '../format/text';

const COMMON_RATINGS = [
  [6, 30],
  [7.5, 30],
  [9, 30],
  [12, 30],
  [15, 30],
  [15, 60],
].map(([transformerKv, transformerMa]) => ({ transformerKv, transformerMa }));

const EARLIER_BUILDS_SHOWN = 3;

function mostUsedRatings(projects) {
  const tallies = new Map();
  for (const project of projects.filter(hasRating)) {
    const { transformerKv, transformerMa } = project;
    if (!tallies.has(transformerKv)) tallies.set(transformerKv, new Map());
    const usesByMa = tallies.get(transformerKv);
    usesByMa.set(transformerMa, (usesByMa.get(transformerMa) ?? 0) + 1);
  }
  return [...tallies]
    .flatMap(([kv, usesByMa]) => [...usesByMa].map(([ma, uses]) => ({ kv, ma, uses })))
    .sort((a, b) => b.uses - a.uses || a.kv - b.kv || a.ma - b.ma)
    .map(({ kv, ma }) => ({ transformerKv: kv, transformerMa: ma }));
}

/** The shop's most used ratings, topped up with the common ones. */
export function suggestRatings(projects) {
  const used = mostUsedRatings(projects).slice(0, COMMON_RATINGS.length);
  const topUp = COMMON_RATINGS.filter((common) => !used.some((own) => sameRating(own, common)));
  return [...used, ...topUp].slice(0, COMMON_RATINGS.length);
}

/** Finished builds on the same rating, nearest in length first, then newest. */
export function earlierBuilds(project, candidates) {
  if (!hasRating(project)) return [];
  const tenthsApart = (other) =>
    Math.round(Math.abs(other.totalLengthFt - project.totalLengthFt) * 10);
  const compare = (a, b) =>
    tenthsApart(a) - tenthsApart(b) || compareText(b.createdAt, a.createdAt);

  // Keeps only the best few, since one rating can cover thousands of projects.
  let nearest = [];
  for (const other of candidates) {
    if (other.status === 'active' || other.id === project.id || !sameRating(other, project)) {
      continue;
    }
    const worstKept = nearest[EARLIER_BUILDS_SHOWN - 1];
    if (!worstKept || compare(other, worstKept) < 0) {
      nearest = [...nearest, other].sort(compare).slice(0, EARLIER_BUILDS_SHOWN);
    }
  }
  return nearest;
}
