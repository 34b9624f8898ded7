import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { checkFileSize, emptyFile } from '../../redux/rules/backup/import';
import { readText, sizeOf, writePieces } from './textFiles';

export { shareFile } from './shareFile';

const EXPORTS = `${RNFS.CachesDirectoryPath}/exports`;
const ROOM_TEST = `${RNFS.CachesDirectoryPath}/room-test`;
const ANDROID_COPIED_NOTHING = 'No data was copied';

const noneIfCancelled = (error) =>
  error.code === errorCodes.OPERATION_CANCELED ? [] : Promise.reject(error);

/** An export stays in the cache until the next, since the app it was shared with may still read it. */
export async function forgetExports() {
  if (await RNFS.exists(EXPORTS)) await RNFS.unlink(EXPORTS);
}

/** Resolves with what shareFile and saveToDevice take. Each of those says if the user went on. */
export async function writeFile({ name, pieces }) {
  await forgetExports();
  await RNFS.mkdir(EXPORTS);
  await writePieces(`${EXPORTS}/${name}`, pieces);
  return { name, url: encodeURI(`file://${EXPORTS}/${name}`) };
}

export async function saveToDevice({ name, url }) {
  const options = { sourceUris: [url], fileName: name, mimeType: 'application/json', copy: true };
  const [saved] = await saveDocuments(options).catch(noneIfCancelled);
  if (saved?.error) throw new Error(saved.error);
  return Boolean(saved);
}

async function readPicked({ uri, size }) {
  // The picker may not know the size, so the copy is measured too.
  checkFileSize(size ?? 0);
  // On Android the picker closes the app if there is no room for a folder. This only rejects.
  await RNFS.mkdir(ROOM_TEST).then(() => RNFS.unlink(ROOM_TEST));
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw copy.copyError.includes(ANDROID_COPIED_NOTHING) ? emptyFile() : new Error(copy.copyError);
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    checkFileSize(await sizeOf(path));
    return await readText(path);
  } finally {
    // The copy has a folder to itself. Should this fail, the system clears the cache in time.
    await RNFS.unlink(path.slice(0, path.lastIndexOf('/'))).catch(() => {});
  }
}

/** Lets the user choose a file. Resolves with { name, readText }, or nothing if they cancel. */
export async function pickFile() {
  const [file] = await pick({ type: [types.allFiles] }).catch(noneIfCancelled);
  return file && { name: file.name, readText: () => readPicked(file) };
}
