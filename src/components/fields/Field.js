import styled from 'styled-components/native';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Fill, Row, Stack } from '../layout';
import { color, radius, space, touch } from '../theme';

/** A label, a control, and under it the error or else a warning, then a hint. */
export function Field({ label, error, warning, hint, children }) {
  const message = error ?? warning;
  return (
    <Stack $gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(message) && (
        <Text role="alert" aria-live="polite" variant="label" tone={error ? 'danger' : 'accent'}>
          {message}
        </Text>
      )}
      {Boolean(hint) && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const edgeOf = ({ theme, $hasError, $isFocused }) =>
  theme.colors[$hasError ? 'danger' : $isFocused ? 'accent' : 'outline'];

export const Box = styled.View`
  min-height: ${touch};
  flex-direction: row;
  align-items: center;
  border-width: 1px;
  border-color: ${edgeOf};
  border-radius: ${radius('m')};
  background-color: ${color('surface')};
`;

const Line = styled(Row)`
  flex: 1;
  padding: ${space('m')};
`;

export const ValueLine = ({ text, detail, placeholder, icon }) => (
  <Line>
    <Fill>
      <Text tone={text ? 'text' : 'muted'}>{text || placeholder}</Text>
      {Boolean(detail) && (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      )}
    </Fill>
    <Icon name={icon} tone="muted" size={20} />
  </Line>
);

const Opener = styled(Touchable)`
  flex: 1;
  min-height: ${touch};
  flex-direction: row;
`;

export const ClearButton = ({ label, onPress }) => (
  <IconButton label={`Clear ${label.toLowerCase()}`} icon="close" tone="muted" onPress={onPress} />
);

/** A field whose value is chosen elsewhere: in a picker or on another screen. */
export function OpenerField({ label, error, hint, onOpen, onClear, ref, children, ...value }) {
  return (
    <Field {...{ label, error, hint }}>
      <Box $hasError={Boolean(error)}>
        <Opener
          ref={ref}
          aria-label={[label, value.text || value.placeholder, value.detail]
            .filter(Boolean)
            .join(', ')}
          onPress={onOpen}
        >
          <ValueLine {...value} />
        </Opener>
        {Boolean(value.text && onClear) && <ClearButton label={label} onPress={onClear} />}
      </Box>
      {children}
    </Field>
  );
}
