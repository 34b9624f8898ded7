/** An error whose message is written for the user and is shown as it stands. */
export function refusal(message) {
  return Object.assign(new Error(message), { name: 'Refusal' });
}

export const isRefusal = (error) => error?.name === 'Refusal';
