import { NativeModules, Platform } from 'react-native';
import { CACHE, createFileSystem } from './fakeFiles';
import { createMemoryStorage } from './memoryStorage';

// Stands in for native modules only: each library's own JavaScript runs on top of these.

const pathOf = (uri) => decodeURIComponent(uri.replace('file://', ''));
const nativeError = (code, message) => Object.assign(new Error(message), { code });

/** What the fake phone holds, and what its user will do next. */
export const phone = {};

export function resetPhone(documents) {
  Object.assign(phone, {
    storage: createMemoryStorage(documents),
    otherStorages: {},
    files: new Map(),
    failFileCallWhen: null,
    isDiskFull: false,
    /** Each file, as { path, bytes }, or { message } that has left through a sheet. */
    shared: [],
    dismissesSheets: false,
    /** Chooses a target on the share sheet, then backs out of it. */
    cancelsShareTarget: false,
    /** { bytes, reportedSize, realSize }, or null to cancel the picker. */
    fileToPick: null,
    /** Answers to Android's date and time dialogs: a Date, 'dismiss' or 'fail'. */
    dialogAnswers: [],
  });
}

const storageOf = (name) =>
  name === 'neon-sign-workshop'
    ? phone.storage
    : (phone.otherStorages[name] ??= createMemoryStorage());

const asyncStorage = {
  async getValues(name, keys) {
    const values = await storageOf(name).getMany(keys);
    return keys.filter((key) => values[key] !== null).map((key) => ({ key, value: values[key] }));
  },
  setValues: (name, entries) =>
    storageOf(name).setMany(Object.fromEntries(entries.map(({ key, value }) => [key, value]))),
  getKeys: (name) => storageOf(name).getAllKeys(),
  clearStorage: (name) => storageOf(name).clear(),
};

const documentPicker = {
  async pick() {
    if (!phone.fileToPick) throw nativeError('OPERATION_CANCELED', 'user canceled');
    const { bytes, reportedSize = bytes.length } = phone.fileToPick;
    return [{ uri: 'content://documents/7', name: 'backup', type: null, size: reportedSize }];
  },
  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    const failure = (copyError) => [{ status: 'error', sourceUri: uri, copyError }];
    // Android throws where nothing catches it, so no answer ever comes.
    if (phone.isDiskFull && Platform.OS === 'android') return new Promise(() => {});
    if (phone.isDiskFull) return failure('No space left on device');
    if (Platform.OS === 'android' && phone.fileToPick.bytes.length === 0) {
      return failure('No data was copied to the destination file');
    }
    const path = `${CACHE}/unique/${fileName}`;
    phone.files.set(path, phone.fileToPick);
    return [{ status: 'success', sourceUri: uri, localUri: encodeURI(`file://${path}`) }];
  },
  // Android asks for the place first, and iOS as it writes.
  saveDocument: async ({ sourceUris }) => ({ sourceUris, copy: true }),
  async writeDocuments({ sourceUris: [url], copy }) {
    if (!share({ url })) throw nativeError('OPERATION_CANCELED', 'user canceled');
    return [{ uri: 'content://documents/8', name: 'backup', error: copy ? null : 'No access' }];
  },
};

function share({ url, message }) {
  if (phone.dismissesSheets) return false;
  const path = url && pathOf(url);
  phone.shared.push(url ? { path, bytes: phone.files.get(path).bytes } : { message });
  return true;
}

const iosShareSheet = {
  showShareActionSheetWithOptions(content, onFailure, onDone) {
    if (!phone.cancelsShareTarget) onDone(share(content), null);
  },
};

const androidShareSheet = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: async ({ url }) => ({ success: share({ url }), message: '' }),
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
    ShareModule: { share: async (content) => (share(content), { action: 'sharedAction' }) },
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
    RNFSManager: createFileSystem(phone),
    RNDocumentPicker: documentPicker,
  });
}
