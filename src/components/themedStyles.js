import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

/**
 * A hook for styles that are built once for each theme. It serves the parts that a screen draws by
 * the dozen, since a styled template is worked out again on every draw.
 */
export function themedStyles(describe) {
  const sheets = new Map();
  function sheetFor(theme) {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
