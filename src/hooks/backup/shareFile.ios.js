import { Share } from 'react-native';

/** Resolves whether the sheet was used or dismissed. */
export const shareFile = (path) => Share.share({ url: `file://${path}` });
