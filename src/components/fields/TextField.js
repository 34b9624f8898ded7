import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { MAX_TEXT_SCALE, Text, textStyle } from '../Text';
import { typed } from '../taps/strayTouches';
import { themedStyles } from '../themedStyles';
import { Field, controlStyle } from './Field';

const KEYBOARDS = {
  whole: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  // For 3' 6", 3 1/2 and 5E-4. On Android this is the full keyboard with its row of digits.
  figures: {
    autoCorrect: false,
    autoCapitalize: 'none',
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
  },
};

const useStyles = themedStyles((theme) => {
  const { fontFamily, fontSize, color } = textStyle(theme);
  return {
    input: { fontFamily, fontSize, color, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
    line: {
      flexDirection: 'row',
      flexWrap: theme.roomScale > 1 ? 'wrap' : 'nowrap',
      alignItems: 'center',
    },
    inCell: {
      ...controlStyle(theme),
      paddingRight: theme.space.xs,
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 80 * theme.roomScale,
    },
    beside: { flexShrink: 0, paddingRight: theme.space.m, paddingBottom: theme.space.s },
    tall: { minHeight: 112 },
    searchBox: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: theme.space.m,
      borderRadius: theme.radius.m,
      backgroundColor: theme.colors.surface,
    },
    search: { flex: 1, minHeight: theme.touch, paddingHorizontal: theme.space.m },
  };
});

function BareInput({ label, style, onChange, ...props }) {
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.muted}
      style={[useStyles().input, style]}
      onChangeText={(text) => {
        typed();
        onChange(text);
      }}
      {...props}
    />
  );
}

/** With `onNext`, the keyboard's return key says Next, and leaves the keyboard up. */
export function TextField({
  label,
  error,
  warning,
  hint,
  keyboard,
  unit,
  after,
  onBlur,
  onNext,
  ...props
}) {
  const { line, inCell, tall, beside } = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{ label, error, warning, hint, isFocused }}>
      <View style={line}>
        <BareInput
          label={label}
          aria-invalid={Boolean(error)}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          style={[inCell, props.multiline && tall]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          {...(onNext && { enterKeyHint: 'next', blurOnSubmit: false, onSubmitEditing: onNext })}
          {...KEYBOARDS[keyboard]}
          {...props}
        />
        {Boolean(unit) && (
          <Text variant="small" tone="muted" style={beside}>
            {unit}
          </Text>
        )}
        {after}
      </View>
    </Field>
  );
}

export function SearchBox({ label, placeholder, value, onChange }) {
  const { searchBox, search } = useStyles();
  return (
    <View style={searchBox}>
      <Icon name="search" tone="muted" size={20} />
      <BareInput
        {...{ label, value, onChange }}
        placeholder={placeholder ?? label}
        style={search}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton label="Clear search" icon="close" tone="muted" onPress={() => onChange('')} />
      )}
    </View>
  );
}
