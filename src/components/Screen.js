import { KeyboardAvoidingView, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { BAR_TEXT_SCALE, Text } from './Text';
import { Fill } from './layout';
import { color, space } from './theme';

const Ground = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${color('background')};
`;

const Content = styled(Fill)`
  width: 100%;
  max-width: ${({ theme }) => theme.contentWidth}px;
  align-self: center;
`;

const Header = styled.View`
  min-height: 56px;
  padding: 0 ${space('xs')};
  flex-direction: row;
  align-items: center;
  gap: ${space('xs')};
`;

const Footer = styled.View`
  padding: ${space('m')} ${space('l')};
  border-top-width: 1px;
  border-color: ${color('border')};
`;

/** Android draws edge to edge and leaves the keyboard to the app; iOS scroll views inset themselves. */
const AVOIDS_KEYBOARD = Platform.OS === 'android';

export const SCROLLS_WITH_KEYBOARD = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.select({ ios: 'interactive', default: 'none' }),
};

export function Screen({ title, isTopLevel, isModal, left, right, footer, children }) {
  const { top, bottom, left: leftInset, right: rightInset } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: leftInset,
    paddingRight: rightInset,
  };
  return (
    <Ground behavior="padding" enabled={AVOIDS_KEYBOARD}>
      <Content style={insets}>
        {title && (
          <Header>
            {left}
            <Fill>
              <Text
                role="heading"
                variant={isTopLevel ? 'title' : 'heading'}
                maxScale={BAR_TEXT_SCALE}
                centred={isModal}
                numberOfLines={2}
              >
                {title}
              </Text>
            </Fill>
            {right}
          </Header>
        )}
        <Fill>{children}</Fill>
        {footer && <Footer>{footer}</Footer>}
      </Content>
    </Ground>
  );
}

export const Scroll = (props) => <ScrollView {...SCROLLS_WITH_KEYBOARD} {...props} />;
