// React Native's own Share cannot send a file on Android.
import Share from 'react-native-share';

/** Resolves whether the sheet was used or dismissed. */
export const shareFile = (path) =>
  Share.open({ url: `file://${path}`, type: 'application/json', failOnCancel: false });
