// Any error that is neither of these two is a bug.

/** An error whose message is written for the user and is shown as it stands. */
export const refusal = (message) => Object.assign(new Error(message), { name: 'Refusal' });

export const isRefusal = (error) => error?.name === 'Refusal';

/** For the `catch` of a call to the database or the file system. */
export function throwStorageFailure(cause) {
  throw Object.assign(new Error(`Storage failed: ${cause}`), { name: 'StorageFailure', cause });
}

/** What to tell the user when an action, such as "save the project", ends in an error. */
export function failureMessage(action, error) {
  if (isRefusal(error)) return `Could not ${action}. ${error.message}`;
  const cause =
    error?.name === 'StorageFailure'
      ? 'The phone’s storage may be full.'
      : 'This is a fault in the app.';
  return `Could not ${action}, so nothing was changed. ${cause}`;
}
