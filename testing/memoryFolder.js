import { utf8Length } from '../src/redux/rules/format/text';

/** The safety copies' folder over a Map, for a store without screens. */
export function createMemoryFolder() {
  const files = new Map();
  return {
    list: async () => [...files].map(([name, text]) => ({ name, size: utf8Length(text) })),
    write: async (name, pieces) => files.set(name, Array.from(pieces).join('')),
    readText: async (name) => files.get(name),
    move: async (from, to) => files.set(to, files.get(from)).delete(from),
    remove: async (name) => files.delete(name),
  };
}
