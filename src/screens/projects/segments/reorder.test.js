import { app } from '../../../../testing/phoneDriver';
import { aSegment } from '../../../../testing/records';

// The real library, so that any warning it would give in a debug build fails this test.
jest.unmock('react-native-reanimated');

test('Move up and Move down set an order that outlasts a restart', async () => {
  const labels = ['Shaft', 'Head', 'Tail'];
  const segments = labels.map((label, position) => aSegment('Arrow', label, { position }));
  await app.openArrow({}, { segments });
  await app.tap('Reorder');
  expect(app.control('Move up')).toBeDisabled();
  await app.tapEach('Move down', 'Tail', 'Move up');
  await app.restart();
  await app.tap('Arrow');
  expect(app.texts(/^(Shaft|Head|Tail)$/)).toEqual(['Head', 'Tail', 'Shaft']);
  // index.js silences the first. The second comes of views that have no native side here.
  expect(
    globalThis
      .takeLogged()
      .filter((line) => !/only be used on the web|animatedRef is not/.test(line)),
  ).toEqual([]);
});
