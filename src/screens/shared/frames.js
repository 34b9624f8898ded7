import { useIsFocused, useNavigation } from '@react-navigation/native';
import { AddButton, Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { BAR_TEXT_SCALE } from '../../components/Text';
import { useSettled } from '../../components/useSettled';
import { useGoBack } from '../../hooks/useGoBack';

/** A screen that the sidebar leads to, with an add button if it has `onAdd`. */
export function DrawerScreen({ title, addLabel, onAdd, children }) {
  const navigation = useNavigation();
  const menu = <IconButton label="Open menu" icon="menu" onPress={() => navigation.openDrawer()} />;
  return (
    <Screen isTopLevel title={title} left={menu}>
      {children}
      {onAdd && <AddButton label={addLabel} onPress={onAdd} />}
    </Screen>
  );
}

/** Waits a moment after its screen appears or `settleOn` changes, so a stray second tap misses it. */
export function SteadyButton({ settleOn, ...props }) {
  const isFocused = useIsFocused();
  const isSettled = useSettled(`${isFocused} ${settleOn}`);
  return <Button disabled={!isFocused || !isSettled} {...props} />;
}

/** A screen pushed over another, with Edit in its header if it has `onEdit`. */
export function PushedScreen({ onEdit, ...props }) {
  const goBack = useGoBack();
  return (
    <Screen
      left={<IconButton label="Back" icon="back" onPress={goBack} />}
      right={
        onEdit && (
          <SteadyButton kind="quiet" label="Edit" maxScale={BAR_TEXT_SCALE} onPress={onEdit} />
        )
      }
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
