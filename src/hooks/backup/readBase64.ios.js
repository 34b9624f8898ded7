import RNFS from 'react-native-fs';

/** Whole, since reading a part does not work here. */
export const readBase64 = (path) => RNFS.readFile(path, 'base64');
