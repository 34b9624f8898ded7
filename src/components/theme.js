import { ROOM_SCALE, TEXT_SCALE } from './textScale';

export const SCALES = {
  space: { xs: 4, s: 8, m: 12, l: 16, xl: 24 },
  radius: { s: 6, m: 12, l: 18 },
  touch: 48,
  contentWidth: 720,
  textScale: TEXT_SCALE,
  roomScale: ROOM_SCALE,
  // Android picks a bundled font's weight by its family name.
  fonts: { regular: 'Inter-Regular', medium: 'Inter-Medium', semiBold: 'Inter-SemiBold' },
  type: {
    title: { size: 21, line: 26, font: 'semiBold' },
    large: { size: 20, line: 26, font: 'medium' },
    heading: { size: 17, line: 24, font: 'semiBold' },
    strong: { size: 16, line: 22, font: 'semiBold' },
    figure: { size: 16, line: 22, font: 'medium' },
    body: { size: 16, line: 22, font: 'regular' },
    link: { size: 14, line: 20, font: 'semiBold' },
    label: { size: 14, line: 20, font: 'medium' },
    small: { size: 14, line: 20, font: 'regular' },
    chip: { size: 12, line: 16, font: 'medium' },
  },
};

const neon = {
  neon: '#4FD8FF',
  onNeon: '#04202C',
  core: 'rgba(255, 255, 255, 0.85)',
  glow: 'rgba(18, 181, 240, 0.5)',
  scrim: 'rgba(4, 8, 12, 0.64)',
};

const glass = {
  red: '#FF4040',
  orange: '#FF7F2A',
  gold: '#F5B324',
  yellow: '#F2DC2B',
  lime: '#9FE032',
  green: '#2FD67B',
  turquoise: '#22D3CF',
  blue: '#3F8CFF',
  purple: '#A463FF',
  pink: '#FF5FBF',
  warm_white: '#F2DDB4',
  white: '#D5E3F0',
};

export const lightTheme = {
  ...SCALES,
  isDark: false,
  // The whites need some shade to show on a white card.
  glass: { ...glass, warm_white: '#DBC290', white: '#B3C4D6' },
  colors: {
    ...neon,
    background: '#F2F5F7',
    surface: '#FFFFFF',
    sunken: '#E3E9EE',
    border: '#DAE1E7',
    outline: '#7A8896',
    text: '#101820',
    muted: '#505E6B',
    accent: '#00658E',
    accentSoft: '#DAF3FC',
    warning: '#854800',
    warningSoft: '#FFEBC7',
    danger: '#B3261E',
  },
};

export const darkTheme = {
  ...SCALES,
  isDark: true,
  glass,
  colors: {
    ...neon,
    background: '#0B1016',
    surface: '#141B24',
    sunken: '#232D39',
    border: '#26313D',
    outline: '#6B7B8C',
    text: '#EEF3F7',
    muted: '#9FADBB',
    accent: '#4FD8FF',
    accentSoft: '#0F2E3B',
    warning: '#FFC15A',
    warningSoft: '#382A0E',
    danger: '#FF9088',
  },
};

// For styled templates: `padding: ${space('l')}; color: ${color('text')};`
export const color = (name) => (props) => props.theme.colors[name];
export const space = (name) => (props) => `${props.theme.space[name]}px`;
export const radius = (name) => (props) => `${props.theme.radius[name]}px`;
export const touch = (props) => `${props.theme.touch}px`;
