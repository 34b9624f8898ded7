import { hasRating, sameRating } from './power';

const COMMON_RATINGS = [
  [6, 30],
  [7.5, 30],
  [9, 30],
  [12, 30],
  [15, 30],
  [15, 60],
].map(([transformerKv, transformerMa]) => ({ transformerKv, transformerMa }));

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
