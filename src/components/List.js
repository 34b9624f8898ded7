import { FlatList, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Icon } from './Icon';
import { SCROLLS_WITH_KEYBOARD } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { color, space } from './theme';

// The end of a list scrolls clear of the floating add button.
const { content } = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: 92 } });

const keyOf = (item) => item.id;

export const List = (props) => (
  <FlatList
    keyExtractor={keyOf}
    initialNumToRender={8}
    maxToRenderPerBatch={6}
    windowSize={5}
    contentContainerStyle={content}
    {...SCROLLS_WITH_KEYBOARD}
    {...props}
  />
);

const RowGround = styled.View`
  flex-direction: row;
  align-items: center;
  background-color: ${color('surface')};
  border-bottom-width: 1px;
  border-color: ${color('border')};
`;

const Target = styled(Touchable)`
  flex: 1;
  min-height: 56px;
  padding: ${space('m')} ${space('l')};
  justify-content: center;
  gap: 2px;
`;

/** A row leads with its `title`. `details` are lines under it; `after` sits outside the tap target. */
export function ListRow({ title, details = [], onPress, after, children, ...props }) {
  return (
    <RowGround>
      <Target onPress={onPress} {...props}>
        <Text variant="strong">{title}</Text>
        {details.filter(Boolean).map((line, i) => (
          <Text key={i} variant="small" tone="muted">
            {line}
          </Text>
        ))}
        {children}
      </Target>
      {after}
    </RowGround>
  );
}

const Mark = styled.View`
  padding-right: ${space('l')};
`;

export const ChosenMark = () => (
  <Mark>
    <Icon name="check" tone="accent" />
  </Mark>
);
