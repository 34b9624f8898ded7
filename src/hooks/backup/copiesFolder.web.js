const FOLDER = 'safety-copies';

const openFolder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });

const openFile = async (name, options) => (await openFolder()).getFileHandle(name, options);

export const copiesFolder = {
  async list() {
    // A private window may have no file system, and so no copies.
    if (!(await navigator.storage.getDirectory().catch(() => null))) return [];
    const files = [];
    for await (const handle of (await openFolder()).values()) {
      files.push({ name: handle.name, size: (await handle.getFile()).size });
    }
    return files;
  },
  async write(name, pieces) {
    const file = await (await openFile(name, { create: true })).createWritable();
    try {
      for (const piece of pieces) await file.write(piece);
    } finally {
      await file.close();
    }
  },
  readText: async (name) => (await (await openFile(name)).getFile()).text(),
  move: async (from, to) => (await openFile(from)).move(await openFolder(), to),
  remove: async (name) => (await openFolder()).removeEntry(name),
};
