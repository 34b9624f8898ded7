import { Keyboard } from 'react-native';

// Kept out of the route, whose parameters must be plain data.
let takePick = null;

/** Opens the picker on { collection, projectId, chosenId }. `onPicked` gets the id, if one is. */
export function openPicker(navigation, params, onPicked) {
  Keyboard.dismiss();
  takePick = onPicked;
  navigation.navigate('Picker', params);
}

/** Closes the picker, with any form opened from it, and hands the id to whoever asked. */
export function returnPick(navigation, id) {
  const { routes } = navigation.getState();
  navigation.pop(routes[routes.length - 2].name === 'Picker' ? 2 : 1);
  takePick?.(id);
  takePick = null;
}
