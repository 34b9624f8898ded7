export const isOpenLeak = (entry) => entry.leakDetected && !entry.leakResolved;

export function filterEntries(entries, { type, leaksOnly }) {
  const ofType = type ? entries.filter((entry) => entry.type === type) : entries;
  if (!leaksOnly) return ofType;
  const leaks = ofType.filter((entry) => entry.leakDetected);
  return [...leaks.filter(isOpenLeak), ...leaks.filter((entry) => !isOpenLeak(entry))];
}

/** To the minute, as it is shown, so that entries with one time fall in the order of entry. */
export const blankEntry = (now) => ({
  type: 'bombardment',
  performedAt: `${now.slice(0, 16)}:00.000Z`,
  leakDetected: false,
  leakResolved: false,
});

/** The entry that follows one just saved, on the next segment in `layout`. Null after the last. */
export function entryAfter({ projectId, segmentId, type, performedAt, gaugeUnit }, layout) {
  const next = layout[layout.findIndex(({ id }) => id === segmentId) + 1];
  if (segmentId && !next) return null;
  return {
    ...blankEntry(performedAt),
    ...{ projectId, type, performedAt, gaugeUnit },
    segmentId: next?.id,
    tubeId: next?.tubeId,
  };
}

// An entry without a creation time is from format 1, whatever date it was given.
const isEnteredBefore = (a, b) =>
  a.createdAt || b.createdAt
    ? (a.createdAt ?? '') < (b.createdAt ?? '')
    : a.performedAt < b.performedAt;

export function lastGaugeUnit(entries) {
  let last;
  for (const entry of entries) {
    if (entry.gaugeReading && entry.gaugeUnit && !(last && isEnteredBefore(entry, last)))
      last = entry;
  }
  return last?.gaugeUnit;
}

/** Of a sign's entries, newest first, the latest with a current measured on that circuit. */
export const latestMeasured = (entries, { segments }, isOnlyCircuit) =>
  entries.find(
    ({ measuredMa, segmentId }) =>
      measuredMa != null && (isOnlyCircuit || segments.some(({ id }) => id === segmentId)),
  );
