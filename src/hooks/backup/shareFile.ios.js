import { Share } from 'react-native';

/** Never answers if the user backs out of the app that they chose to share with. */
export const shareFile = async ({ url }) =>
  (await Share.share({ url })).action === Share.sharedAction;
