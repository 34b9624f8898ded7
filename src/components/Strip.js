import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useGlassStyles } from './Swatch';
import { themedStyles } from './themedStyles';

const HEIGHT = 28;

const centred = (height) => ({
  position: 'absolute',
  top: (HEIGHT - height) / 2,
  height,
  borderRadius: height / 2,
});

const useStyles = themedStyles(({ colors }) => ({
  strip: { height: HEIGHT },
  wire: { ...centred(2), backgroundColor: colors.outline },
  tube: { ...centred(10), justifyContent: 'center' },
  core: { height: 2, marginHorizontal: 4, borderRadius: 1, backgroundColor: colors.core },
  mark: { ...centred(HEIGHT), width: 2, marginLeft: -1, backgroundColor: colors.muted },
  warning: { backgroundColor: colors.warning },
}));

const percent = (share) => `${(share * 100).toFixed(3)}%`;

function Tube({ swatch, start, end }) {
  const { tube, core } = useStyles();
  const place = { left: percent(start), width: percent(end - start) };
  return (
    <View style={[tube, useGlassStyles()[swatch ?? 'neutral'], place]}>
      <View style={core} />
    </View>
  );
}

function Unused({ from }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={HEIGHT}>
      <Line
        x1={percent(from)}
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={colors.outline}
        strokeDasharray="2 4"
      />
    </Svg>
  );
}

/** Lit `tubes` on a wire that reaches `end`, with a `mark`. All are in shares of the width. */
export function Strip({ tubes, end, mark, isWarning }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.strip}>
      <Unused from={end} />
      <View style={[styles.wire, { width: percent(end) }]} />
      {tubes.map((tube, i) => (
        <Tube key={i} {...tube} />
      ))}
      {mark !== null && (
        <View style={[styles.mark, isWarning && styles.warning, { left: percent(mark) }]} />
      )}
    </View>
  );
}
