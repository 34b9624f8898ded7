import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_SCALE, Text } from './Text';
import { themedStyles } from './themedStyles';

const useStyles = themedStyles(({ colors, space, contentWidth }) => ({
  screen: { flex: 1, width: '100%', maxWidth: contentWidth, alignSelf: 'center' },
  header: {
    minHeight: 56,
    padding: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  fill: { flex: 1 },
  footer: {
    gap: space.s,
    paddingVertical: space.s,
    paddingHorizontal: space.l,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

export function Screen({ title, isModal, left, right, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearOfTheEdges = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, clearOfTheEdges]}>
      {title && (
        <View style={styles.header}>
          {left}
          <Text
            role="heading"
            variant={isModal ? 'heading' : 'title'}
            maxScale={BAR_TEXT_SCALE}
            centred={isModal}
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </Text>
          {right}
        </View>
      )}
      <View style={styles.fill}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}
