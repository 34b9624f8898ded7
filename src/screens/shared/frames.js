import { useIsFocused, useNavigation } from '@react-navigation/native';
import { AddButton, Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { BAR_TEXT_SCALE } from '../../components/Text';

/** A screen that the sidebar leads to, with an add button if it has `onAdd`. */
export function DrawerScreen({ title, addLabel, onAdd, children }) {
  const navigation = useNavigation();
  const menu = <IconButton label="Open menu" icon="menu" onPress={() => navigation.openDrawer()} />;
  return (
    <Screen title={title} left={menu}>
      {children}
      {onAdd && <AddButton label={addLabel} onPress={onAdd} />}
    </Screen>
  );
}

export const BarButton = (props) => <Button kind="quiet" maxScale={BAR_TEXT_SCALE} {...props} />;

/** A screen pushed over another, with Edit in its header if it has `onEdit`. */
export function PushedScreen({ onEdit, ...props }) {
  const { goBack } = useNavigation();
  return (
    <Screen
      left={<IconButton label="Back" icon="back" onPress={goBack} />}
      right={onEdit && <BarButton label="Edit" onPress={onEdit} />}
      {...props}
    />
  );
}

/** For a record that was deleted while its screen lay lower in the stack. */
export function DeletedScreen({ title }) {
  const isFocused = useIsFocused();
  return (
    <PushedScreen title={title}>
      {isFocused && (
        <EmptyState icon="close" title="This record was deleted" message="Go back to carry on." />
      )}
    </PushedScreen>
  );
}
