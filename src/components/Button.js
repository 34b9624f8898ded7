import styled, { useTheme } from 'styled-components/native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { color, radius, space } from './theme';
import { themedStyles } from './themedStyles';

const TONES = { primary: 'onNeon', danger: 'danger' };

const useStyles = themedStyles((theme) => ({
  target: {
    minHeight: theme.touch,
    minWidth: theme.touch,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.m,
  },
  button: {
    flexDirection: 'row',
    gap: theme.space.s,
    paddingVertical: theme.space.s,
    paddingHorizontal: theme.space.m,
  },
  atEnd: { alignItems: 'flex-end' },
  tile: { flexGrow: 1, gap: 2, paddingVertical: theme.space.s, paddingHorizontal: 2 },
  primary: { backgroundColor: theme.colors.neon },
  secondary: { backgroundColor: theme.colors.surface },
  danger: { backgroundColor: theme.colors.surface },
}));

export function Button({ label, kind = 'secondary', icon, maxScale, style, ...props }) {
  const styles = useStyles();
  const tone = TONES[kind] ?? 'accent';
  return (
    <Touchable
      aria-label={label}
      style={[styles.target, styles.button, styles[kind], style]}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} size={20} />}
      <Text variant="strong" tone={tone} maxScale={maxScale} centred>
        {label}
      </Text>
    </Touchable>
  );
}

// In the next two, `label` is the accessible name, and `text` can be a shorter form of it to show.

export function LinkButton({ label, text, tone = 'accent', ...props }) {
  const { target, atEnd } = useStyles();
  return (
    <Touchable aria-label={label} style={[target, text && atEnd]} {...props}>
      <Text variant="link" tone={tone}>
        {text ?? label}
      </Text>
    </Touchable>
  );
}

export function TileButton({ label, text, icon, onPress }) {
  const { target, tile, secondary } = useStyles();
  return (
    <Touchable aria-label={label} style={[target, tile, secondary]} onPress={onPress}>
      <Icon name={icon} tone="accent" size={20} />
      <Text variant="chip" tone="accent" centred>
        {text ?? label}
      </Text>
    </Touchable>
  );
}

export const IconButton = ({ label, icon, tone, ...props }) => (
  <Touchable aria-label={label} style={useStyles().target} {...props}>
    <Icon name={icon} tone={tone} />
  </Touchable>
);

const Floating = styled(Touchable)`
  position: absolute;
  right: ${space('l')};
  bottom: ${space('l')};
  width: 56px;
  height: 56px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius('l')};
  background-color: ${color('neon')};
`;

export function AddButton({ label, onPress }) {
  const glow = { boxShadow: `0 2px 14px ${useTheme().colors.glow}` };
  return (
    <Floating aria-label={label} onPress={onPress} style={glow}>
      <Icon name="add" tone="onNeon" />
    </Floating>
  );
}
