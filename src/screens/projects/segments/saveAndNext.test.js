import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { phone } from '../../../../testing/fakePhone';
import { app } from '../../../../testing/phoneDriver';
import { aHardwareItem, aTube } from '../../../../testing/records';

async function startFirstLetter() {
  await app.openArrow(
    { transformerMaxFt: 8 },
    { tubes: [aTube('Ruby')], hardware: [aHardwareItem('Shell')] },
  );
  await app.tapEach('Add segment', 'Tube', 'Ruby', 'Hardware', 'Shell', 'Inches');
  await app.fill({ Label: 'O', Length: '42' });
}

test('each segment starts like the one before, in the next section', async () => {
  await startFirstLetter();
  await app.see('= 3.5 ft');
  await app.tap('Save and next');
  await app.see('Saved “O”, 3.5 ft');
  await app.fill({ Label: 'P', Length: '36' });
  expect(app.texts(/of 8 ft|Over footage/)).toEqual(['8.5 of 8 ft', 'Over footage']);
  await app.tapEach('Save', 'Add segment');
  await app.fill({ Label: 'E', Length: '24' });
  await app.tap('Save');
  const alike = { tubeId: 'Ruby', hardwareId: 'Shell' };
  expect((await app.stored()).segments).toMatchObject([
    { label: 'O', lengthFt: 3.5, sectionNumber: 1, position: 0, ...alike },
    { label: 'P', lengthFt: 3, sectionNumber: 2, position: 1, ...alike },
    { label: 'E', lengthFt: 2, sectionNumber: 3, position: 2, ...alike },
  ]);
});

test.each(['Save', 'Cancel'])(
  '%s leaves the untouched next form without a question or a save',
  async (way) => {
    await startFirstLetter();
    await app.tapEach('Save and next', way);
    await app.see('Segments');
    expect((await app.stored()).segments).toHaveLength(1);
  },
);

test('a failed write keeps the text', async () => {
  await startFirstLetter();
  phone.storage.failWhen = () => true;
  await app.tap('Save and next');
  await app.see(/^Could not save the segment/);
  expect(app.field('Length')).toHaveDisplayValue('42');
  expect(app.texts(/^Saved/)).toEqual([]);
  expect(globalThis.takeLogged()).toHaveLength(1);
});

test('a form opened under a raised keyboard stands above it', async () => {
  await app.openArrow();
  const ground = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  fireEvent(ground(), 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 844 } } });
  const event = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
  await act(async () =>
    DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 544, height: 300 } }),
  );
  await app.tap('Add segment');
  expect(ground()).toHaveStyle({ paddingBottom: 300 });
  expect(ground()).toContainElement(app.control('Save and next'));
});

test('on iOS, a form that the keyboard shrinks scrolls to its focused field', async () => {
  await app.openArrow();
  await app.tap('Add segment');
  const form = screen.UNSAFE_getAllByType(ScrollView).pop();
  const measureLayout = (content, report) => report(0, 500, 390, 112);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({ measureLayout });
  form.instance.scrollTo.mockClear();
  fireEvent(form, 'layout', { persist() {}, nativeEvent: { layout: { height: 400 } } });
  expect(form.instance.scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 212 }]] : []);
});

test('a screen reader is told of a field’s error', async () => {
  await app.openArrow();
  await app.tapEach('Add segment', 'Save and next');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Label is required');
});
