import { NativeModules, Platform } from 'react-native';
import { createMemoryStorage } from './memoryStorage';

// Stands in for native modules only: each library's own JavaScript runs on top of these.

const CACHE = '/app data/cache';
const pathOf = (uri) => decodeURIComponent(uri.replace('file://', ''));
const nativeError = (code, message) => Object.assign(new Error(message), { code });

/** What the fake phone holds, and what its user will do next. */
export const phone = {};

export function resetPhone(documents) {
  Object.assign(phone, {
    storage: createMemoryStorage(documents),
    files: new Map(),
    isDiskFull: false,
    /** { path, bytes } of each file handed to the share sheet. */
    shared: [],
    /** Chooses a target on the share sheet, then backs out of it. */
    cancelsShareTarget: false,
    /** { bytes, reportedSize, realSize }, or null to cancel the picker. */
    fileToPick: null,
    /** Answers to Android's date and time dialogs: a Date, 'dismiss' or 'fail'. */
    dialogAnswers: [],
  });
}

const asyncStorage = {
  async getValues(database, keys) {
    const values = await phone.storage.getMany(keys);
    return keys.filter((key) => values[key] !== null).map((key) => ({ key, value: values[key] }));
  },
  setValues: (database, entries) =>
    phone.storage.setMany(Object.fromEntries(entries.map(({ key, value }) => [key, value]))),
  getKeys: () => phone.storage.getAllKeys(),
  clearStorage: () => phone.storage.clear(),
};

const within = (path) =>
  [...phone.files.keys()].filter((other) => other === path || other.startsWith(`${path}/`));

function fileAt(path) {
  if (!phone.files.has(path)) throw nativeError('ENOENT', `no such file, open '${path}'`);
  return phone.files.get(path);
}

const fileSystem = {
  RNFSCachesDirectoryPath: CACHE,
  addListener() {},
  removeListeners() {},
  exists: async (path) => within(path).length > 0,
  mkdir: async (path) => void phone.files.set(path, {}),
  async unlink(path) {
    if (within(path).length === 0) throw new Error('File does not exist');
    within(path).forEach((file) => phone.files.delete(file));
  },
  async appendFile(path, base64) {
    fileAt(path.slice(0, path.lastIndexOf('/')));
    if (phone.isDiskFull) throw new Error('ENOSPC (No space left on device)');
    const before = phone.files.get(path)?.bytes ?? Buffer.alloc(0);
    phone.files.set(path, { bytes: Buffer.concat([before, Buffer.from(base64, 'base64')]) });
  },
  stat: async (path) => ({ size: fileAt(path).realSize ?? fileAt(path).bytes.length }),
  async readFile(path) {
    return fileAt(path).bytes.toString('base64');
  },
};

const documentPicker = {
  async pick() {
    if (!phone.fileToPick) throw nativeError('OPERATION_CANCELED', 'user canceled');
    const { bytes, reportedSize = bytes.length } = phone.fileToPick;
    return [{ uri: 'content://documents/7', name: 'backup', type: null, size: reportedSize }];
  },
  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    const failure = (copyError) => [{ status: 'error', sourceUri: uri, copyError }];
    if (phone.isDiskFull) return failure('No space left on device');
    if (Platform.OS === 'android' && phone.fileToPick.bytes.length === 0) {
      return failure('No data was copied to the destination file');
    }
    const path = `${CACHE}/unique/${fileName}`;
    phone.files.set(path, phone.fileToPick);
    return [{ status: 'success', sourceUri: uri, localUri: encodeURI(`file://${path}`) }];
  },
};

function share(url) {
  const path = pathOf(url);
  phone.shared.push({ path, bytes: fileAt(path).bytes });
  return true;
}

const iosShareSheet = {
  showShareActionSheetWithOptions({ url }, onFailure, onDone) {
    if (!phone.cancelsShareTarget) onDone(share(url), null);
  },
};

const androidShareSheet = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: async ({ url }) => ({ success: share(url), message: '' }),
};

/** Android's dialogs each set their own part of the value that they opened with. */
const androidDialog = (action, setPart) => ({
  async open({ value }) {
    const answer = phone.dialogAnswers.shift();
    if (answer === 'fail') throw nativeError('E_NO_ACTIVITY', 'not attached to an activity');
    if (answer === 'dismiss') return { action: 'dismissedAction' };
    const date = new Date(value);
    date.setSeconds(0, 0);
    setPart(date, answer);
    return { action, timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
  },
});

const ONLY_ON = {
  ios: { ActionSheetManager: iosShareSheet },
  android: {
    RNShare: androidShareSheet,
    RNCDatePicker: androidDialog('dateSetAction', (date, answer) =>
      date.setFullYear(answer.getFullYear(), answer.getMonth(), answer.getDate()),
    ),
    RNCTimePicker: androidDialog('timeSetAction', (date, answer) =>
      date.setHours(answer.getHours(), answer.getMinutes()),
    ),
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  },
};

export function installPhone() {
  resetPhone();
  Object.assign(NativeModules, ONLY_ON[Platform.OS], {
    RNAsyncStorage: asyncStorage,
    RNFSManager: fileSystem,
    RNDocumentPicker: documentPicker,
  });
}
