import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { readText, writePieces } from './textFiles';

// Places that neither a cloud backup nor a transfer to another phone takes along.
const FOLDER =
  Platform.OS === 'ios'
    ? `${RNFS.LibraryDirectoryPath}/Application Support/safety-copies`
    : RNFS.DocumentDirectoryPath.replace(/[^/]+$/, 'no_backup/safety-copies');

const pathOf = (name) => `${FOLDER}/${name}`;

export const copiesFolder = {
  async list() {
    const files = (await RNFS.exists(FOLDER)) ? await RNFS.readDir(FOLDER) : [];
    return files.map(({ name, size }) => ({ name, size: Number(size) }));
  },
  async write(name, pieces) {
    await RNFS.mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    await writePieces(pathOf(name), pieces);
  },
  readText: (name) => readText(pathOf(name)),
  move: (from, to) => RNFS.moveFile(pathOf(from), pathOf(to)),
  remove: (name) => RNFS.unlink(pathOf(name)),
};
