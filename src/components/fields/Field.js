import { View } from 'react-native';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Fill, Row } from '../layout';
import { themedStyles } from '../themedStyles';
import { useAnnouncement } from '../useAnnouncement';

/** A control reaches up behind its label, so that the whole cell takes a tap. */
export const controlStyle = ({ space }) => ({
  marginTop: -28,
  paddingTop: 28,
  paddingBottom: space.s,
  paddingLeft: space.l,
  paddingRight: space.l,
  minHeight: 58,
});

const useStyles = themedStyles((theme) => ({
  cell: { flexGrow: 1, paddingTop: theme.space.s, backgroundColor: theme.colors.surface },
  label: { paddingHorizontal: theme.space.l },
  note: { paddingHorizontal: theme.space.l, paddingBottom: theme.space.s },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    backgroundColor: theme.colors.accent,
  },
  wrong: { backgroundColor: theme.colors.danger },
  opener: { ...controlStyle(theme), flex: 1 },
}));

function FieldNote({ text, tone = 'muted', role }) {
  useAnnouncement(role && text);
  return (
    <Text role={role} variant="small" tone={tone} style={useStyles().note}>
      {text}
    </Text>
  );
}

/** A cell of a Group: a label, a control, and under it the error or else a warning, then a hint. */
export function Field({ label, error, warning, hint, isFocused, children }) {
  const styles = useStyles();
  const message = error ?? warning;
  return (
    <View style={styles.cell}>
      <Text variant="small" tone="muted" style={styles.label}>
        {label}
      </Text>
      {children}
      {Boolean(message) && (
        <FieldNote role="alert" text={message} tone={error ? 'danger' : 'warning'} />
      )}
      {Boolean(hint) && <FieldNote text={hint} />}
      {Boolean(isFocused || error) && <View style={[styles.underline, error && styles.wrong]} />}
    </View>
  );
}

export const ValueLine = ({ text, detail, placeholder, before, icon }) => (
  <Row>
    {before}
    <Fill>
      <Text tone={text ? 'text' : 'muted'}>{text || placeholder}</Text>
      {Boolean(detail) && (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      )}
    </Fill>
    {icon && <Icon name={icon} tone="muted" size={18} />}
  </Row>
);

export const ClearButton = ({ label, onPress }) => (
  <IconButton label={`Clear ${label.toLowerCase()}`} icon="close" tone="muted" onPress={onPress} />
);

/** A field whose value is chosen elsewhere: in a picker or on another screen. */
export function OpenerField({
  label,
  error,
  warning,
  icon,
  onOpen,
  onClear,
  ref,
  children,
  ...value
}) {
  const { opener } = useStyles();
  const canClear = Boolean(value.text && onClear);
  return (
    <Field {...{ label, error, warning }}>
      <Row gap={null}>
        <Touchable
          ref={ref}
          aria-label={[label, value.text || value.placeholder, value.detail]
            .filter(Boolean)
            .join(', ')}
          style={opener}
          onPress={onOpen}
        >
          <ValueLine {...value} icon={!canClear && icon} />
        </Touchable>
        {canClear && <ClearButton label={label} onPress={onClear} />}
      </Row>
      {children}
    </Field>
  );
}
