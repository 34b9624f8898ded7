import { Share } from 'react-native';

/** Resolves with what to tell the user, if the system does not show what happened. */
export async function shareText(title, message) {
  await Share.share({ title, message }, { subject: title });
}
