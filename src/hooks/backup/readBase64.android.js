import RNFS from 'react-native-fs';

// A multiple of three, so that the pieces' base64 joins up.
const PIECE_BYTES = 3 * 256 * 1024;

/** In pieces: readFile makes several copies here, and does not catch running out of memory. */
export async function readBase64(path, bytes) {
  const pieces = [];
  for (let position = 0; position < bytes; position += PIECE_BYTES) {
    pieces.push(await RNFS.read(path, PIECE_BYTES, position, 'base64'));
  }
  return pieces.join('');
}
