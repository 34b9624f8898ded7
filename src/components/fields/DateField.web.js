import { useState } from 'react';
import { useTheme } from 'styled-components/native';
import { BAR_TEXT_SCALE, textStyle } from '../Text';
import { Row } from '../layout';
import { ClearButton, Field, controlStyle } from './Field';

const INPUTS = {
  date: { type: 'date', max: '9999-12-31' },
  datetime: { type: 'datetime-local', max: '9999-12-30T23:59' },
};

// A half-typed date reads as '', like a cleared one. This value fails the schema instead.
const HALF_TYPED = 'half typed';

export function DateField({
  kind,
  label,
  error,
  warning,
  value,
  onChange,
  onBlur,
  isClearable,
  ref,
}) {
  const { mode, toWallClock, fromWallClock } = kind;
  const theme = useTheme();
  const { fontFamily, fontSize, color } = textStyle(theme, 'body', 'text', BAR_TEXT_SCALE);
  // The input keeps its own text while it is typed in; clearing it starts a new one.
  const [timesCleared, setTimesCleared] = useState(0);

  function report({ target }) {
    if (target.validity.badInput || target.validity.rangeOverflow) onChange(HALF_TYPED);
    else onChange(target.value && fromWallClock(target.value));
  }

  function clear() {
    onChange('');
    setTimesCleared(timesCleared + 1);
  }

  const [initial] = useState(value && toWallClock(value));
  return (
    <Field {...{ label, error, warning }}>
      <Row gap={null}>
        <input
          key={timesCleared}
          ref={ref}
          {...INPUTS[mode]}
          aria-label={label}
          aria-invalid={Boolean(error)}
          defaultValue={timesCleared ? '' : initial}
          onChange={report}
          onBlur={(event) => {
            if (!event.target.value) report(event);
            onBlur();
          }}
          style={{
            ...{ fontFamily, fontSize, color },
            flex: 1,
            minWidth: 0,
            ...controlStyle(theme),
            boxSizing: 'border-box',
            border: 0,
            outline: 0,
            background: 'none',
          }}
        />
        {Boolean(isClearable && value) && <ClearButton label={label} onPress={clear} />}
      </Row>
    </Field>
  );
}
