import styled, { useTheme } from 'styled-components/native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { color, radius, space, touch } from './theme';

const KINDS = {
  primary: { ground: 'neon', edge: 'neon', tone: 'onNeon' },
  secondary: { ground: 'surface', edge: 'outline', tone: 'text' },
  danger: { ground: 'surface', edge: 'danger', tone: 'danger' },
  quiet: { tone: 'accent' },
};

const kindColor = (part) => (props) =>
  props.theme.colors[KINDS[props.$kind][part]] ?? 'transparent';

const Frame = styled(Touchable)`
  min-height: ${touch};
  min-width: ${touch};
  max-width: 100%;
  padding: ${space('s')} ${space('m')};
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space('s')};
  border-radius: ${radius('m')};
  border-width: 1px;
  border-color: ${kindColor('edge')};
  background-color: ${kindColor('ground')};
`;

/** `label` is the accessible name; `text` can be a shorter form of it to show. */
export function Button({ label, text = label, kind = 'secondary', icon, maxScale, ...props }) {
  const { tone } = KINDS[kind];
  return (
    <Frame $kind={kind} aria-label={label} {...props}>
      {icon && <Icon name={icon} tone={tone} size={20} />}
      <Text variant="strong" tone={tone} maxScale={maxScale} centred>
        {text}
      </Text>
    </Frame>
  );
}

export const LinkButton = (props) => <Button kind="quiet" {...props} />;

const Square = styled(Touchable)`
  width: ${touch};
  height: ${touch};
  align-items: center;
  justify-content: center;
`;

export function IconButton({ label, icon, tone, ...props }) {
  return (
    <Square aria-label={label} {...props}>
      <Icon name={icon} tone={tone} />
    </Square>
  );
}

const Floating = styled(Touchable)`
  position: absolute;
  right: ${space('l')};
  bottom: ${space('l')};
  width: 60px;
  height: 60px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius('l')};
  background-color: ${color('neon')};
`;

export function AddButton({ label, onPress }) {
  const glow = { boxShadow: `0 2px 18px ${useTheme().colors.glow}` };
  return (
    <Floating aria-label={label} onPress={onPress} style={glow}>
      <Icon name="add" tone="onNeon" size={28} />
    </Floating>
  );
}
