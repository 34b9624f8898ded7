/** Wraps async functions so that calls to any of them take turns. A failure does not stop the rest. */
export function createQueue() {
  let last = Promise.resolve();
  const forget = () => {};
  return (job) =>
    (...args) => {
      const turn = last.then(() => job(...args));
      last = turn.then(forget, forget);
      return turn;
    };
}
