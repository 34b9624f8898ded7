import { phone } from '../../../testing/fakePhone';
import { app } from '../../../testing/phoneDriver';
import { ROSA, SHOWROOM } from '../../../testing/showroom';

const SHEET = `Rosa Café window
  8 Elm Street
  Installation Thu, Jan 7, 2027

Transformer 1: 9 kV / 30 mA
  Footage 33 of 26 ft
  Load 24 of 30 mA, 20.0% headroom
  Warning: Over footage
  Section 1
    Rosa: 16 ft
      Ruby Red, 12 mm
  Section 2
    Café: 15 ft
      Ruby Red, 12 mm

Transformer 2: 12 kV / 30 mA
  Footage 22 of 42 ft
  Load 25 of 30 mA, 16.7% headroom
  Section 3
    Border top: 10 ft
      Blue, 12 mm
  Section 4
    Border bottom: 10 ft
      Blue, 12 mm

Glass: 51 ft
  Ruby Red, 12 mm: 31 ft
    Northglass R-12 · Neon · 11 torr
  Blue, 12 mm: 20 ft
    Lumitube · Argon-mercury · 10 torr

Hardware: 4 electrode pairs
  15 mm electrode: × 8
    Electrode · 60 mA
  Core and coil: × 1
    Transformer · 9 kV / 30 mA`;

test('Share sends what the sheet shows, with the notes only when they are ticked', async () => {
  const notes = 'Pattern on roll 22. Block-out on the returns.';
  const [first, ...others] = SHOWROOM.segments;
  await app.launch({ ...SHOWROOM, segments: [{ ...first, notes: 'Door 4471' }, ...others] });
  await app.tapEach(ROSA, 'Build sheet', 'Share');
  const wordsOf = (text) =>
    text
      .replace(/Warning|:/g, '')
      .split(/\s+/)
      .join(' ');
  expect(wordsOf(app.texts(/./).join(' '))).toContain(wordsOf(SHEET));
  await app.tapEach('Include notes', 'Share');
  expect(phone.shared).toEqual([
    { message: SHEET },
    {
      message: SHEET.replace('2027', `2027\n  ${notes}`).replace('12 mm', '12 mm\n      Door 4471'),
    },
  ]);
});
