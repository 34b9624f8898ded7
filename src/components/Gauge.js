import Svg, { Circle, Line, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { color } from './theme';

// The scale runs past the rating, so that an overload has somewhere to point.
const FULL_SCALE = 1.25;
const [CENTRE_X, CENTRE_Y, RADIUS] = [66, 66, 54];
const TICKS = [0, 0.25, 0.5, 0.75];
const GLOW_WIDTHS = [20, 15, 11];

function pointAt(share, radius) {
  const angle = Math.PI * (1 - Math.min(share, FULL_SCALE) / FULL_SCALE);
  return [CENTRE_X + radius * Math.cos(angle), CENTRE_Y - radius * Math.sin(angle)];
}

const arcTo = (share) =>
  `M${pointAt(0, RADIUS)}A${RADIUS} ${RADIUS} 0 0 1 ${pointAt(share, RADIUS)}`;

function Spoke({ share, from, to, ...stroke }) {
  const [[x1, y1], [x2, y2]] = [pointAt(share, from), pointAt(share, to)];
  return <Line {...{ x1, y1, x2, y2 }} strokeLinecap="round" {...stroke} />;
}

/** A meter whose lit tube reaches `share` of the way to the long mark. */
export function Dial({ share, tone }) {
  const { colors } = useTheme();
  const tube = { fill: 'none', strokeLinecap: 'round' };
  const lit = { ...tube, d: arcTo(share), stroke: colors[tone] };
  return (
    <Svg width={132} height={78} viewBox="0 0 132 78" aria-hidden>
      <Path {...tube} d={arcTo(FULL_SCALE)} stroke={colors.sunken} strokeWidth={7} />
      {GLOW_WIDTHS.map((width) => (
        <Path key={width} {...lit} strokeWidth={width} strokeOpacity={0.09} />
      ))}
      <Path {...lit} strokeWidth={7} />
      <Path {...lit} stroke={colors.text} strokeWidth={2} />
      {TICKS.map((tick) => (
        <Spoke
          key={tick}
          share={tick}
          from={38}
          to={42}
          stroke={colors.outline}
          strokeWidth={1.5}
        />
      ))}
      <Spoke share={1} from={44} to={64} stroke={colors.text} strokeWidth={2} />
      <Spoke share={share} from={0} to={34} stroke={colors.text} strokeWidth={2.5} />
      <Circle cx={CENTRE_X} cy={CENTRE_Y} r={4.5} fill={colors.text} />
    </Svg>
  );
}

const Track = styled.View`
  height: 6px;
  border-radius: 3px;
  background-color: ${color('sunken')};
`;

const Lit = styled(Track)`
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;

export const Bar = ({ share, tone = 'accent' }) => (
  <Track>
    <Lit $tone={tone} style={{ width: `${Math.min(share, 1) * 100}%` }} />
  </Track>
);
