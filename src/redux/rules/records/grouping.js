const RECORDS_PER_STEP = 1000;

/** Adds the records to a map from each value of `field` to the records that have it. */
export function groupBy(records, field, groups = new Map()) {
  // A project's records mostly stand together, so they are taken a run at a time.
  for (let start = 0, end = 0, count = records.length; start < count; start = end) {
    const value = records[start][field];
    while (++end < count && records[end][field] === value);
    if (value == null) continue;
    const group = groups.get(value);
    if (group) for (let i = start; i < end; i++) group.push(records[i]);
    else groups.set(value, records.slice(start, end));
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
