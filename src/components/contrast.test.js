import { darkTheme, lightTheme } from './theme';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((v) => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const PAIRS = [
  ...['text', 'muted', 'accent', 'warning', 'danger'].flatMap((tone) =>
    ['background', 'surface', 'sunken', 'accentSoft'].map((ground) => [tone, ground]),
  ),
  ['warning', 'warningSoft'],
  ['onNeon', 'neon'],
];

test.each(PAIRS)('%s on %s has a contrast of 4.5 in both themes', (...pair) => {
  for (const { colors } of [lightTheme, darkTheme]) {
    const levels = pair.map((name) => luminance(colors[name]));
    expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThanOrEqual(4.5);
  }
});
