// A database that will not open cannot be deleted either, so the app goes on in the next one.
// An empty file beside the safety copies says which that is.
const MARKER = /^database-(\d+)$/;

const nameOf = (number) => (number === 1 ? 'neon-sign-workshop' : `neon-sign-workshop-${number}`);

export function createDatabase(openStorage, folder) {
  let number = 1;
  const database = {
    storage: openStorage(nameOf(number)),

    async find() {
      // Trouble with the folder must not lock away records that can be read.
      const files = await folder.list().catch(() => []);
      number = Math.max(number, ...files.map(({ name }) => MARKER.exec(name)?.[1] ?? 1));
      database.storage = openStorage(nameOf(number));
    },

    /** Stores the entries in a new database, and only then sets the current one aside. */
    async moveOn(entries) {
      const next = openStorage(nameOf(number + 1));
      await next.clear();
      await next.setMany(entries);
      await folder.write(`database-${number + 1}`, ['']);
      number++;
      database.storage = next;
    },

    /** As far as they still answer. */
    async clearThoseSetAside() {
      for (let earlier = 1; earlier < number; earlier++) {
        await openStorage(nameOf(earlier))
          .clear()
          .catch(() => {});
      }
    },
  };
  return database;
}
