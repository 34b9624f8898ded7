// uuid needs this before it loads.
import 'react-native-get-random-values';
import { AppRegistry, LogBox } from 'react-native';
import App from './App';
import { name } from './app.json';

// react-native-sortables passes some hooks a list that Reanimated needs only in a browser.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

AppRegistry.registerComponent(name, () => App);
