export const isOpenLeak = (entry) => entry.leakDetected && !entry.leakResolved;

export const filterEntries = (entries, { type, leaksOnly }) =>
  type || leaksOnly
    ? entries.filter(
        (entry) => (!type || entry.type === type) && (!leaksOnly || entry.leakDetected),
      )
    : entries;
