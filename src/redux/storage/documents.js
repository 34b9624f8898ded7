import { COLLECTION_NAMES, mapCollections } from '../rules/records/collections';
import { STATUS_NAMES } from '../rules/records/vocabulary';
import { refusal } from '../rules/refusal';
import { quoted } from '../rules/format/text';

export const FORMAT_KEY = 'format';
const STORAGE_VERSION = 1;

// Older Android allows 999 keys in a call. Reads take fewer, to hold less text at once.
export const KEYS_PER_WRITE = 899;
const KEYS_PER_READ = 40;

export const pageKey = (collection, number) =>
  number === 0 ? collection : `${collection}.${number}`;

export const formatText = (workshop, recordBytes) =>
  JSON.stringify({
    version: STORAGE_VERSION,
    pages: mapCollections((name) => workshop[name].length),
    recordBytes,
  });

const isText = (value) => typeof value === 'string';

// Enough to tell a page of the wrong shape. The full schemas would slow every launch.
const HAS_SHAPE = {
  projects: (r) => isText(r.id) && isText(r.name) && STATUS_NAMES.includes(r.status),
  segments: (r) => isText(r.id) && isText(r.projectId) && r.lengthFt > 0,
  tubes: (r) => isText(r.id) && isText(r.colorCode) && isText(r.manufacturer),
  hardware: (r) => isText(r.id) && isText(r.name) && isText(r.type),
  projectHardware: (r) => isText(r.projectId) && isText(r.hardwareId) && r.quantity > 0,
  serviceEntries: (r) => isText(r.id) && isText(r.performedAt),
  settings: (r) => isText(r.pressureUnit) && isText(r.segmentEntryUnit),
};

const damaged = (key) => refusal(`The stored document ${quoted(key)} is damaged.`);

/** `isSound` may throw on a value of the wrong kind; that is damage too. */
function parseDocument(key, text, isSound) {
  if (text == null) throw refusal(`The stored document ${quoted(key)} is missing.`);
  try {
    const value = JSON.parse(text);
    if (isSound(value)) return value;
  } catch {
    throw damaged(key);
  }
  throw damaged(key);
}

function parseFormat(text, keyCount) {
  const isPageCount = (count) => Number.isInteger(count) && count >= 1 && count < keyCount;
  const format = parseDocument(
    FORMAT_KEY,
    text,
    ({ version, pages, recordBytes }) =>
      version > STORAGE_VERSION ||
      (version === STORAGE_VERSION &&
        recordBytes >= 0 &&
        COLLECTION_NAMES.every((name) => isPageCount(pages[name]))),
  );
  if (format.version > STORAGE_VERSION) {
    throw refusal(
      'These records were saved by a newer version of the app. Update the app to open them.',
    );
  }
  return format;
}

/** What is stored: the pages, their sizes in characters and their size in a backup. Null if nothing. */
export async function readDocuments(storage) {
  const keys = await storage.getAllKeys();
  if (keys.length === 0) return null;
  const { pages, recordBytes } = parseFormat(await storage.getItem(FORMAT_KEY), keys.length);

  const owners = new Map();
  for (const name of COLLECTION_NAMES) {
    for (let number = 0; number < pages[name]; number++) owners.set(pageKey(name, number), name);
  }
  const surplusKeys = keys.filter((key) => key !== FORMAT_KEY && !owners.has(key));
  const unread = [...owners.keys(), ...surplusKeys];

  const workshop = mapCollections(() => []);
  const sizes = mapCollections(() => []);
  while (unread.length > 0) {
    const batch = unread.splice(0, KEYS_PER_READ);
    const texts = await storage.getMany(batch);
    for (const key of batch) {
      const name = owners.get(key);
      if (name) {
        const isSound = (page) => Array.isArray(page) && page.every(HAS_SHAPE[name]);
        workshop[name].push(parseDocument(key, texts[key], isSound));
        sizes[name].push(texts[key].length);
      } else if (texts[key] !== '[]') {
        // Records on a page that the counts leave out would vanish unnoticed.
        throw damaged(FORMAT_KEY);
      }
    }
  }
  return { workshop, sizes, recordBytes };
}

/** Every key that can still be read, as it is stored, for repair by hand. */
export async function readWhatIsLeft(storage) {
  const rescued = { documents: {}, unreadableKeys: [] };
  for (const key of await storage.getAllKeys()) {
    try {
      rescued.documents[key] = await storage.getItem(key);
    } catch {
      rescued.unreadableKeys.push(key);
    }
  }
  return rescued;
}
