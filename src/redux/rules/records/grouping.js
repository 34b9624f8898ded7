const RECORDS_PER_STEP = 1000;

/** Adds the records to a map from each value of `field` to the records that have it. */
export function groupBy(records, field, groups = new Map()) {
  let lastValue;
  let group;
  for (let i = 0; i < records.length; i++) {
    const record = records[i];
    const value = record[field];
    if (value == null) continue;
    // A project's records mostly stand together, which spares most look-ups.
    if (value !== lastValue) {
      lastValue = value;
      group = groups.get(value);
      if (!group) groups.set(value, (group = []));
    }
    group.push(record);
  }
  return groups;
}

export function* groupInSteps(records, field) {
  const groups = new Map();
  for (let start = 0; start < records.length; start += RECORDS_PER_STEP) {
    groupBy(records.slice(start, start + RECORDS_PER_STEP), field, groups);
    yield;
  }
  return groups;
}
