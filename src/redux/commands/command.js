import { COLLECTIONS, sameValue } from '../rules/records/collections';
import { localDay } from '../rules/format/dates';
import { referenceProblem } from '../rules/records/references';
import { capitalise } from '../rules/format/text';
import { refusal } from '../rules/refusal';
import { recordProblem } from '../rules/records/schemas';
import { workshopStored } from '../workshopSlice';

/** A thunk that updates Redux only after `change` has reached storage. `action` names it in errors. */
export function storageFirst(action, change) {
  async function thunk(dispatch, getState, services) {
    const result = await change(services);
    const { snapshot, phoneNotes } = services.repository;
    dispatch(workshopStored(snapshot().workshop, phoneNotes()));
    return result;
  }
  return Object.assign(thunk, { action });
}

/** Makes a command from `run(records, input, { now, today, newId })`, which runs at its turn. */
export const command = (action, run) => (input) =>
  storageFirst(action, ({ repository, newId, clock }) =>
    repository.transact((records) => {
      const time = clock();
      return run(records, input, { now: time.toISOString(), today: localDay(time), newId });
    }),
  );

export function existing(records, collection, key) {
  const record = records.get(collection, key);
  if (!record) throw refusal(`This ${COLLECTIONS[collection].noun} no longer exists.`);
  return record;
}

/** Refuses a record that a backup could not restore. */
export function saveChecked(records, collection, record) {
  const problem =
    recordProblem(collection, record) ?? referenceProblem(collection, record, records.get);
  if (problem) throw refusal(`${capitalise(problem)}.`);
  records.save(collection, record);
}

/**
 * Saves a form's fields. A form for a new record knows its id from the start, so a second
 * tap on Save finds the record there and changes nothing. Returns the record if it changed.
 */
export function saveForm(records, collection, { id, isNew, fields }, { ifNew, ifChanged } = {}) {
  const current = isNew ? records.get(collection, id) : existing(records, collection, id);
  const isSame = (name) => sameValue(current[name], fields[name]);
  if (current && Object.keys(fields).every(isSame)) return null;
  const record = { ...(current ?? { id, ...ifNew }), ...fields, ...ifChanged };
  saveChecked(records, collection, record);
  return record;
}

/** A change to a project's segments or hardware is a change to the project. */
export const markUpdated = (records, { projectId }, now) =>
  records.save('projects', { ...existing(records, 'projects', projectId), updatedAt: now });
