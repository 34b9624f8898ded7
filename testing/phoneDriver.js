import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import App from '../App';
import { phone, resetPhone } from './fakePhone';
import { documentsOf } from './generator';
import { recordsIn } from './memoryStorage';
import { CONTROL_ROLES, startingWith } from './names';
import { aProject, recordsOf } from './records';

const role = new RegExp(`^(${CONTROL_ROLES.join('|')})$`);
const PATIENCE = { timeout: 3000, interval: 250 };

// The clock of touches runs on, though each test starts on the same day.
let uptime = 0;
beforeEach(() => {
  uptime += 1e11;
  jest.useFakeTimers({ now: new Date('2027-01-06T18:00:00Z') });
});

let group = null;

const inFront = () => {
  if (group) return within(screen.getByLabelText(group));
  const modal = screen.queryByTestId('dialog');
  return modal ? within(modal) : screen;
};

const hostsAbove = ({ parent }) =>
  parent
    ? [...hostsAbove(parent), ...(typeof parent.type === 'string' ? [{ props: parent.props }] : [])]
    : [];

/** A list recycles its rows, so their order is in their styles. NaN outside a list. */
const topOf = (node) =>
  hostsAbove(node).find(({ props }) => 'index' in props)?.props.style.top ?? NaN;

async function start() {
  AppState.addEventListener.mockClear();
  render(<App />);
  await app.wait();
}

/** The whole app, with real navigation and storage, driven by the names that a user sees. */
export const app = {
  async launch(records) {
    await app.launchOn(records && documentsOf(records));
  },

  async launchOn(documents, prepare) {
    resetPhone(documents);
    prepare?.();
    await start();
  },

  async restart() {
    screen.unmount();
    await start();
  },

  /** Goes to another app. */
  async leave() {
    act(() => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell('background')));
    await app.wait();
  },

  /** Lets writes and animations finish. */
  async wait(ms = 500) {
    await act(() => jest.advanceTimersByTimeAsync(0));
    await act(() => jest.advanceTimersByTimeAsync(ms));
  },

  control(name) {
    const [exact] = inFront().queryAllByRole(role, { name });
    return exact ?? inFront().getAllByRole(role, { name: startingWith(name) })[0];
  },

  async tap(name) {
    await waitFor(() => expect(app.control(name)).toBeEnabled(), PATIENCE);
    app.touch(name);
    await app.wait();
  },

  /** One tap, now, at that point. As in React Native, views above may capture it first. */
  touch(name, [pageX, pageY] = [100, 100]) {
    const control = app.control(name);
    const event = { nativeEvent: { timestamp: uptime + Date.now(), pageX, pageY } };
    const above = hostsAbove(control);
    if (!above.some(({ props }) => props.onStartShouldSetResponderCapture?.(event))) {
      fireEvent.press(control);
    }
    above.forEach(({ props }) => props.onTouchEndCapture?.(event));
  },

  async tapEach(...names) {
    for (const name of names) await app.tap(name);
  },

  /** Launches on one project, named Arrow, and opens it. */
  async openArrow(fields, otherRecords) {
    await app.launch(recordsOf({ projects: [aProject('Arrow', fields)], ...otherRecords }));
    await app.tap('Arrow');
  },

  /** Does the steps within the group of that name. */
  async inGroup(name, steps) {
    group = name;
    await steps().finally(() => (group = null));
  },

  async open(entry) {
    await app.tap('Open menu');
    await app.tap(entry);
  },

  field: (label) => inFront().getByLabelText(label),

  async type(label, text) {
    fireEvent.changeText(app.field(label), text);
    await app.wait(0);
  },

  async fill(texts) {
    for (const [label, text] of Object.entries(texts)) await app.type(label, text);
  },

  async select(label, choice) {
    if (Platform.OS === 'ios') await app.tap(label);
    const picker = Platform.OS === 'ios' ? screen.getByTestId('ios_picker') : app.field(label);
    const index = picker.props.items.findIndex((item) => item.label === choice);
    const nativeEvent = {
      newValue: picker.props.items[index].value,
      newIndex: index,
      position: index,
    };
    fireEvent(picker, Platform.OS === 'ios' ? 'change' : 'select', { nativeEvent });
    if (Platform.OS === 'ios') fireEvent.press(screen.getByTestId('done_button'));
    await app.wait();
  },

  async pickDate(label, date) {
    phone.dialogAnswers = [date, date];
    await app.tap(label);
    if (Platform.OS === 'android') return;
    const picker = screen.UNSAFE_getByType('RNDateTimePicker');
    fireEvent(picker, 'change', { nativeEvent: { timestamp: date.getTime() } });
    await app.tap('Set');
  },

  async importFile(contents, details) {
    phone.fileToPick = { bytes: Buffer.from(contents), ...details };
    await app.tap('Import backup');
  },

  async exportFile(label = 'Export backup') {
    await app.tap(label);
    const { path, bytes } = phone.shared.pop();
    return { name: path.split('/').pop(), text: bytes.toString() };
  },

  see: (text) => waitFor(() => inFront().getAllByText(text), PATIENCE),
  seeNo: (text) => waitFor(() => expect(inFront().queryAllByText(text)).toHaveLength(0), PATIENCE),

  /** The texts on the screen that match, top to bottom. */
  texts: (pattern) =>
    screen
      .queryAllByText(pattern)
      .sort((a, b) => topOf(a) - topOf(b) || 0)
      .map((node) => node.children.join('')),

  stored: () => recordsIn(phone.storage.documents()),
};
