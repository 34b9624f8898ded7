import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

// Single strokes with round ends on a 24-point grid, like bent tube.
const PATHS = {
  menu: 'M4 6.5h16M4 12h16M4 17.5h10',
  back: 'M14.5 5l-7 7 7 7',
  next: 'M9.5 6l6 6-6 6',
  up: 'M6 15l6-6 6 6',
  down: 'M6 9.5l6 6 6-6',
  add: 'M12 4.5v15M4.5 12h15',
  close: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  search: 'M4 10.5a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0-13 0M15.5 15.5L20 20',
  grip: 'M6 9.5h12M6 14.5h12',
  warning: 'M12 4l9 15.5H3zM12 10v4M12 16.8v.1',
  calendar: 'M4.5 6.5h15v13h-15zM4.5 11h15M8.5 4v4M15.5 4v4',
  repeat: 'M9 9h11v11H9zM5.5 15H4V4h11v1.5',
  archive: 'M4 5h16v4H4zM5.5 9v10.5h13V9M10 13h4',
  sheet: 'M6 3.5h12v17H6zM9.5 8h5M9.5 12h5M9.5 16h2.5',
  sign: 'M5 20V7a2.2 2.2 0 0 1 4-1.3l6 12.6a2.2 2.2 0 0 0 4-1.3V4',
  tube: 'M4 20V8a4 4 0 0 1 8 0v8a4 4 0 0 0 8 0V4',
  bolt: 'M13.5 3L5.5 13.5H11L10.5 21l8-10.5H13z',
  gauge: 'M5.5 19a9 9 0 1 1 13 0M12 13.5l4-5',
  sliders: 'M4 8h16M4 16h16M9 5v6M15 13v6',
};

export function Icon({ name, tone = 'text', size = 24 }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
