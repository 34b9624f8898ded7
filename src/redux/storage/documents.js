import { quoted } from '../rules/format/text';
import { COLLECTION_NAMES, mapCollections } from '../rules/records/collections';
import { FORMAT_VERSION } from '../rules/records/upgrade';
import { STATUS_NAMES } from '../rules/records/vocabulary';
import { refusal } from '../rules/refusal';

export const FORMAT_KEY = 'format';
/** What belongs to this phone and not to the workshop. */
export const PHONE_KEY = 'phone';

// Few, to hold little text at once.
const KEYS_PER_READ = 40;

export const pageKey = (collection, number) =>
  number === 0 ? collection : `${collection}.${number}`;

const PAGE_KEY = new RegExp(`^(${COLLECTION_NAMES.join('|')})(\\.[1-9]\\d*)?$`);
export const isPageKey = (key) => PAGE_KEY.test(key);

export const formatText = ({ sizes, recordBytes, revision }) =>
  JSON.stringify({ version: FORMAT_VERSION, pages: sizes, recordBytes, revision });

// Enough to tell a page of the wrong shape. The full schemas would slow every launch.
const HAS_SHAPE = {
  projects: (r) =>
    typeof r.id === 'string' && typeof r.name === 'string' && STATUS_NAMES.includes(r.status),
  segments: (r) => typeof r.id === 'string' && typeof r.projectId === 'string' && r.lengthFt > 0,
  tubes: (r) =>
    typeof r.id === 'string' &&
    typeof r.colorCode === 'string' &&
    typeof r.manufacturer === 'string',
  hardware: (r) =>
    typeof r.id === 'string' && typeof r.name === 'string' && typeof r.type === 'string',
  projectHardware: (r) =>
    typeof r.projectId === 'string' && typeof r.hardwareId === 'string' && r.quantity > 0,
  serviceEntries: (r) => typeof r.id === 'string' && typeof r.performedAt === 'string',
  settings: (r) => typeof r.pressureUnit === 'string' && typeof r.segmentEntryUnit === 'string',
};

const damaged = (key) => refusal(`The stored document ${quoted(key)} is damaged.`);

/** Undefined unless the text is sound. `isSound` may throw on a value of the wrong kind. */
function parsed(text, isSound) {
  try {
    const value = JSON.parse(text);
    return isSound(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

function parseDocument(key, text, isSound) {
  if (text == null) throw refusal(`The stored document ${quoted(key)} is missing.`);
  const value = parsed(text, isSound);
  if (!value) throw damaged(key);
  return value;
}

// Format 1 has each collection's number of pages, where later ones have each page's length.
const pageCount = ({ version, pages }, name) => (version === 1 ? pages[name] : pages[name].length);

function parseFormat(text, keyCount) {
  const isUpTo = (most, count) => Number.isInteger(count) && count >= 1 && count <= most;
  const format = parseDocument(
    FORMAT_KEY,
    text,
    (read) =>
      read.version > FORMAT_VERSION ||
      (isUpTo(FORMAT_VERSION, read.version) &&
        read.recordBytes >= 0 &&
        COLLECTION_NAMES.every((name) => isUpTo(keyCount, pageCount(read, name)))),
  );
  if (format.version > FORMAT_VERSION) {
    throw refusal(
      'These records were saved by a newer version of the app. Update the app to open them.',
    );
  }
  return format;
}

/** The stored pages, their sizes in characters, and what `format` says of them. Null if nothing. */
export async function readDocuments(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key === FORMAT_KEY || isPageKey(key));
  if (keys.length === 0) return null;
  const format = parseFormat(await storage.getItem(FORMAT_KEY), keys.length);
  const { version, pages, recordBytes, revision = 0 } = format;

  const owners = new Map();
  for (const name of COLLECTION_NAMES) {
    for (let n = 0; n < pageCount(format, name); n++) owners.set(pageKey(name, n), name);
  }
  const surplusKeys = keys.filter((key) => key !== FORMAT_KEY && !owners.has(key));
  const unread = [...owners.keys(), ...surplusKeys];

  const workshop = mapCollections(() => []);
  const sizes = mapCollections(() => []);
  while (unread.length > 0) {
    const batch = unread.splice(0, KEYS_PER_READ);
    const texts = await storage.getMany(batch);
    for (const key of batch) {
      const [name, text] = [owners.get(key), texts[key]];
      if (name) {
        const isSound = (page) =>
          (version === 1 || text.length === pages[name][sizes[name].length]) &&
          page.every(HAS_SHAPE[name]);
        workshop[name].push(parseDocument(key, text, isSound));
        sizes[name].push(text.length);
      } else if (text !== '[]') {
        // Records on a page that `format` leaves out would vanish unnoticed.
        throw damaged(FORMAT_KEY);
      }
    }
  }
  return { workshop, sizes, recordBytes, revision, version };
}

/** Nothing here is worth a recovery screen. */
export const readPhoneNotes = async (storage) =>
  parsed(await storage.getItem(PHONE_KEY), (notes) => notes.constructor === Object) ?? {};

/** The text of a file with every key that can still be read, as stored. Null if there is none. */
export async function readWhatIsLeft(storage) {
  const rescued = { documents: {}, unreadableKeys: [] };
  for (const key of await storage.getAllKeys()) {
    try {
      rescued.documents[key] = await storage.getItem(key);
    } catch {
      rescued.unreadableKeys.push(key);
    }
  }
  return Object.keys(rescued.documents).length > 0 ? JSON.stringify(rescued, null, 1) : null;
}
