import { Platform } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { useTheme } from 'styled-components/native';
import { textStyle } from '../Text';
import { changedUnderFinger } from '../taps/strayTouches';
import { Field, ValueLine, controlStyle } from './Field';

const NO_PLACEHOLDER = {};

function stylesFor(theme) {
  const { fontFamily, fontSize, color } = textStyle(theme);
  const { marginTop, ...control } = controlStyle(theme);
  return {
    // The outer view bounds the tap, so that is what reaches behind the label.
    viewContainer: { marginTop },
    // With the New Architecture, iOS opens the picker only if touches pass through the input.
    inputIOSContainer: { ...control, pointerEvents: 'none' },
    inputAndroidContainer: control,
    inputWeb: {
      ...{ fontFamily, fontSize, color },
      ...control,
      paddingLeft: theme.space.m,
      marginRight: theme.space.m,
      borderWidth: 0,
      backgroundColor: 'transparent',
    },
  };
}

/** For a short, fixed list. `choices` maps each value to its words. */
export function SelectField({ label, error, hint, choices, value, onChange }) {
  const theme = useTheme();
  const styles = stylesFor(theme);
  const name = { accessibilityLabel: label };
  // iOS opens the picker from a wrapper; elsewhere the picker itself takes the tap.
  const naming =
    Platform.OS === 'ios'
      ? {
          touchableWrapperProps: {
            ...name,
            accessibilityRole: 'button',
            'aria-valuetext': choices[value],
          },
        }
      : {
          pickerProps: name,
          fixAndroidTouchableBug: true,
          touchableWrapperProps: { style: styles.viewContainer },
        };
  return (
    <Field {...{ label, error, hint }}>
      <PickerSelect
        items={Object.entries(choices).map(([key, text]) => ({ key, value: key, label: text }))}
        placeholder={NO_PLACEHOLDER}
        value={value}
        // It also reports a value that it was just given.
        onValueChange={(chosen) => chosen !== value && onChange(chosen)}
        onOpen={changedUnderFinger}
        onClose={changedUnderFinger}
        darkTheme={theme.isDark}
        style={styles}
        {...naming}
      >
        <ValueLine text={choices[value]} icon="down" />
      </PickerSelect>
    </Field>
  );
}
