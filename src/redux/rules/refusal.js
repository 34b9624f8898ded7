// Any error that is neither of these two is a bug.

/** An error whose message is written for the user and is shown as it stands. */
export const refusal = (message) => Object.assign(new Error(message), { name: 'Refusal' });

export const isRefusal = (error) => error?.name === 'Refusal';

/** For the `catch` of a call to the database or the file system. */
export function throwStorageFailure(cause) {
  throw Object.assign(new Error(`Storage failed: ${cause}`), { name: 'StorageFailure', cause });
}

// A browser's quota error has no message.
export const isDiskFull = (error) => /full|space|quota|^$/i.test(error.message);

function causeOf(error) {
  if (error?.name !== 'StorageFailure') return 'This is a fault in the app.';
  return `The phone’s storage ${isDiskFull(error.cause) ? 'may be full' : 'failed. Try again'}.`;
}

/** What to tell the user when an action, such as "save the project", ends in an error. */
export function failureMessage(action, error) {
  if (isRefusal(error)) return `Could not ${action}. ${error.message}`;
  return `Could not ${action}, so nothing was changed. ${causeOf(error)}`;
}
