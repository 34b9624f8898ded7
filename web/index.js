import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';

// Long enough for a page that is reloading to let go of the lock.
const WAIT_FOR_LOCK_MS = 400;

const waiting = setTimeout(() => {
  document.getElementById('open-elsewhere').hidden = false;
}, WAIT_FOR_LOCK_MS);

// Each tab keeps its own copy of the records, so only one may run. It holds the lock until it closes.
navigator.locks.request(name, () => {
  clearTimeout(waiting);
  // Asks the browser not to evict the records when its disk fills.
  navigator.storage.persist();
  AppRegistry.registerComponent(name, () => App);
  AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
  return new Promise(() => {});
});
