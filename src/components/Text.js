import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

export const MAX_TEXT_SCALE = 2;
/** For bars, tabs and a browser's date input, whose text has nowhere to wrap. */
export const BAR_TEXT_SCALE = 1.25;

// Text is most of every list row, so each of its few styles is built once.
const styles = new Map();

export function textStyle(theme, variant = 'body', tone = 'text', maxScale = MAX_TEXT_SCALE) {
  const key = `${variant} ${theme.colors[tone]} ${maxScale}`;
  if (!styles.has(key)) {
    const { size, line, font } = theme.type[variant];
    const scale = Math.min(theme.textScale, maxScale);
    const text = {
      flexShrink: 1,
      fontFamily: theme.fonts[font],
      fontSize: size * scale,
      lineHeight: line * scale,
      color: theme.colors[tone],
    };
    styles.set(key, StyleSheet.create({ text }).text);
  }
  return styles.get(key);
}

const { tabular, centre } = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centre: { textAlign: 'center' },
});

export function Text({
  variant,
  tone,
  maxScale = MAX_TEXT_SCALE,
  figures,
  centred,
  style,
  ...props
}) {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        textStyle(theme, variant, tone, maxScale),
        (figures || variant === 'figure') && tabular,
        centred && centre,
        style,
      ]}
      {...props}
    />
  );
}
