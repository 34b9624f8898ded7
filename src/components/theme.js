import { TEXT_SCALE } from './textScale';

const shared = {
  space: { xs: 4, s: 8, m: 12, l: 16, xl: 24 },
  radius: { s: 6, m: 12, l: 18 },
  touch: 48,
  contentWidth: 720,
  textScale: TEXT_SCALE,
  // Android picks a bundled font's weight by its family name.
  fonts: { regular: 'Inter-Regular', medium: 'Inter-Medium', semiBold: 'Inter-SemiBold' },
  type: {
    figure: { size: 26, line: 32, font: 'semiBold' },
    title: { size: 22, line: 28, font: 'semiBold' },
    heading: { size: 17, line: 24, font: 'semiBold' },
    strong: { size: 16, line: 22, font: 'semiBold' },
    body: { size: 16, line: 22, font: 'regular' },
    label: { size: 14, line: 20, font: 'medium' },
    small: { size: 14, line: 20, font: 'regular' },
    chip: { size: 12, line: 16, font: 'semiBold' },
  },
};

const neon = {
  neon: '#4FD8FF',
  onNeon: '#04202C',
  glow: 'rgba(18, 181, 240, 0.5)',
  scrim: 'rgba(4, 8, 12, 0.64)',
};

export const lightTheme = {
  ...shared,
  isDark: false,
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
  ...shared,
  isDark: true,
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
