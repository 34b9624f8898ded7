import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { MAX_TEXT_SCALE, Text, textStyle } from '../Text';
import { typed } from '../taps/strayTouches';
import { space, touch } from '../theme';
import { Box, Field } from './Field';

const KEYBOARDS = {
  text: {},
  whole: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  // The decimal pad has no slash or space, which 3 1/2 needs.
  fraction: {
    autoCorrect: false,
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' }),
  },
};

const Input = styled(TextInput)`
  flex: 1;
  min-width: 0px;
  min-height: ${(props) => (props.multiline ? '104px' : touch(props))};
  padding: ${space('m')};
  outline-width: 0px;
  outline-style: solid;
`;

const Side = styled.View`
  padding: 0 ${space('m')};
`;

const Before = styled(Side)`
  padding-right: 0px;
`;

function InputBox({ label, hasError, before, after, onChange, onBlur, ...props }) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, color } = textStyle(theme);
  return (
    <Box $hasError={hasError} $isFocused={isFocused}>
      {before}
      <Input
        aria-label={label}
        aria-invalid={hasError}
        autoComplete="off"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={theme.colors.muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        style={{ fontFamily, fontSize, color }}
        onChangeText={(text) => {
          typed();
          onChange(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...props}
      />
      {after}
    </Box>
  );
}

export function TextField({ label, error, warning, hint, unit, keyboard = 'text', ...props }) {
  const unitText = Boolean(unit) && (
    <Side aria-hidden>
      <Text tone="muted">{unit}</Text>
    </Side>
  );
  return (
    <Field {...{ label, error, warning, hint }}>
      <InputBox
        label={label}
        hasError={Boolean(error)}
        after={unitText}
        {...KEYBOARDS[keyboard]}
        {...props}
      />
    </Field>
  );
}

export function SearchBox({ label, placeholder = label, value, onChange }) {
  return (
    <InputBox
      {...{ label, placeholder, value, onChange }}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={
        <Before>
          <Icon name="search" tone="muted" size={20} />
        </Before>
      }
      after={
        value !== '' && (
          <IconButton label="Clear search" icon="close" tone="muted" onPress={() => onChange('')} />
        )
      }
    />
  );
}
