const RECORDS_PER_STEP = 1000;

/** Adds the records to a map from each value of `field` to the records that have it. */
export function groupBy(records, field, groups = new Map()) {
  for (let i = 0; i < records.length; i++) {
    const value = records[i][field];
    if (value == null) continue;
    const group = groups.get(value);
    if (group) group.push(records[i]);
    else groups.set(value, [records[i]]);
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
