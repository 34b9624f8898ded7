import { View } from 'react-native';
import { themedStyles } from './themedStyles';

/** A lit fill for each swatch, by name, and an unlit one for `neutral` glass. */
export const useGlassStyles = themedStyles(({ glass, colors, isDark }) => ({
  ...Object.fromEntries(
    Object.entries(glass).map(([name, colour]) => [
      name,
      {
        backgroundColor: colour,
        boxShadow: `0 0 ${isDark ? 9 : 6}px ${colour}${isDark ? 'CC' : '80'}`,
      },
    ]),
  ),
  neutral: { backgroundColor: colors.outline },
  small: { width: 9, height: 9, borderRadius: 5 },
  large: { width: 24, height: 24, borderRadius: 12 },
}));

export function Swatch({ name, size = 'small' }) {
  const styles = useGlassStyles();
  return <View style={[styles[size], styles[name ?? 'neutral']]} />;
}
