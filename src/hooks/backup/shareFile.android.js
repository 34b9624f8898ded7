// React Native's own Share cannot send a file on Android.
import Share from 'react-native-share';

export const shareFile = async ({ url }) =>
  (await Share.open({ url, type: 'application/json', failOnCancel: false })).success;
