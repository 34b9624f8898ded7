import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { decode, encode } from 'js-base64';
import RNFS from 'react-native-fs';
import { checkFileSize, emptyFile, notUtf8 } from '../../redux/rules/backup/import';
import { shareFile } from './shareFile';

// Text crosses as base64, because react-native-fs converts UTF-8 ten times more slowly.

const EXPORTS = `${RNFS.CachesDirectoryPath}/exports`;
const ANDROID_COPIED_NOTHING = 'No data was copied';

/** An export stays in the cache until the next, since the app it was shared with may still read it. */
export async function forgetExports() {
  if (await RNFS.exists(EXPORTS)) await RNFS.unlink(EXPORTS);
}

/** Writes a file and returns a function that hands it to the user. */
export async function writeFile({ name, pieces }) {
  await forgetExports();
  await RNFS.mkdir(EXPORTS);
  const path = `${EXPORTS}/${name}`;
  for (const piece of pieces) await RNFS.appendFile(path, encode(piece), 'base64');
  return () => shareFile(path);
}

async function readText(path) {
  checkFileSize(Number((await RNFS.stat(path)).size));
  const base64 = await RNFS.readFile(path, 'base64');
  const text = decode(base64);
  // Bad bytes decode as U+FFFD, and unlike a real one do not encode back. A file cut off
  // inside its last character is left for the parser to name.
  const firstSuspect = text.indexOf('\ufffd');
  if (firstSuspect >= 0 && firstSuspect < text.length - 1 && encode(text) !== base64) {
    throw notUtf8();
  }
  return text;
}

async function readPicked({ uri, size }) {
  // The picker may not know the size, so the copy is measured too.
  checkFileSize(size ?? 0);
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw copy.copyError.includes(ANDROID_COPIED_NOTHING) ? emptyFile() : new Error(copy.copyError);
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    return await readText(path);
  } finally {
    // The copy has a folder to itself. Should this fail, the system clears the cache in time.
    await RNFS.unlink(path.slice(0, path.lastIndexOf('/'))).catch(() => {});
  }
}

/** Lets the user choose a file. Returns a function that reads its text, or null if they cancel. */
export async function pickFile() {
  try {
    const [file] = await pick({ type: [types.allFiles] });
    return () => readPicked(file);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
