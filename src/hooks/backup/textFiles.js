import { decode, encode } from 'js-base64';
import RNFS from 'react-native-fs';
import { notUtf8Json } from '../../redux/rules/backup/import';
import { readBase64 } from './readBase64';

// Text crosses as base64, because react-native-fs converts UTF-8 ten times more slowly.

export const sizeOf = async (path) => Number((await RNFS.stat(path)).size);

export async function writePieces(path, pieces) {
  if (await RNFS.exists(path)) await RNFS.unlink(path);
  for (const piece of pieces) await RNFS.appendFile(path, encode(piece), 'base64');
}

export async function readText(path) {
  const base64 = await readBase64(path, await sizeOf(path));
  const text = decode(base64);
  // Bad bytes decode as U+FFFD, and unlike a real one do not encode back. A file cut off
  // inside its last character is left for the parser to name.
  const firstSuspect = text.indexOf('\ufffd');
  if (firstSuspect >= 0 && firstSuspect < text.length - 1 && encode(text) !== base64) {
    throw notUtf8Json(text);
  }
  return text;
}
