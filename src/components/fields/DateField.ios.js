import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '../Button';
import { Stack } from '../layout';
import { OpenerField } from './Field';

export function DateField({ kind, value, onChange, onBlur, isClearable, ...field }) {
  const { mode, toDate, fromDate, format } = kind;
  const theme = useTheme();
  // The day that the open picker shows. iOS reports no change for the one it opens on, hence Set.
  const [shown, setShown] = useState(null);

  function toggle() {
    Keyboard.dismiss();
    setShown(shown ? null : value ? toDate(value) : new Date());
  }

  function pick(date) {
    setShown(date);
    onChange(fromDate(date));
  }

  function close(result) {
    setShown(null);
    onChange(result);
    onBlur();
  }

  return (
    <OpenerField
      {...field}
      icon="calendar"
      placeholder="Not set"
      text={value && format(value)}
      onOpen={toggle}
      onClear={isClearable && (() => close(''))}
    >
      {shown && (
        <Stack>
          <DateTimePicker
            mode={mode}
            display="inline"
            value={shown}
            accentColor={theme.colors.accent}
            themeVariant={theme.isDark ? 'dark' : 'light'}
            onValueChange={(event, date) => pick(date)}
          />
          <Button label="Set" onPress={() => close(fromDate(shown))} />
        </Stack>
      )}
    </OpenerField>
  );
}
