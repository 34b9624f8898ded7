import { format } from 'node:util';
import { installPhone } from '../fakePhone';

jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

installPhone();

// The phone is set to US English, whatever the machine that runs the tests is.
Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
  constructor(locale = 'en-US', options) {
    super(locale, options);
  }
};

// The drawer touches this as it loads, and React Native warns the first time.
jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
void require('react-native').InteractionManager;

// A warning from React or a library fails the test that caused it.
let complaints;
beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});

/** What has been logged so far, which then no longer fails the test. */
globalThis.takeLogged = () => complaints.splice(0);

afterEach(() => {
  globalThis.setTimeZone();
  if (complaints.length > 0) throw new Error(complaints.slice(0, 3).join('\n\n'));
});
