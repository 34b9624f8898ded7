import { Share } from 'react-native';

/** Resolves when the sheet is used or dismissed, but not when a chosen target is cancelled. */
export const shareFile = (path) => Share.share({ url: `file://${path}` });
