import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { useFeedback } from '../../../components/Feedback';
import { Screen, Scroll } from '../../../components/Screen';
import { BAR_TEXT_SCALE } from '../../../components/Text';
import { Padded } from '../../../components/layout';
import { useCommand } from '../../../hooks/useCommand';
import { useGoBack } from '../../../hooks/useGoBack';
import { useOneAtATime } from '../../../hooks/useOneAtATime';

/**
 * `toCommand(fields)` gives the command that saves, or nothing to stay on the form.
 * `onSaved` navigates afterwards; by default, back. `removal` is
 * { label, question, confirmLabel, command }.
 */
export function FormScreen({ title, form, toCommand, onSaved, removal, children }) {
  const navigation = useNavigation();
  const run = useCommand();
  const oneAtATime = useOneAtATime();
  const { confirm } = useFeedback();

  async function save(fields) {
    const command = await toCommand(fields);
    if (command && (await run(command))) form.leave(onSaved);
  }

  async function remove() {
    const isConfirmed = await confirm({ ...removal.question, label: removal.confirmLabel });
    if (isConfirmed && (await run(removal.command))) form.leave();
  }

  const barButton = { kind: 'quiet', maxScale: BAR_TEXT_SCALE };
  const cancel = useGoBack();
  const submit = oneAtATime(() => navigation.isFocused() && form.handleSubmit(save)());
  return (
    <Screen
      isModal
      title={title}
      left={<Button {...barButton} label="Cancel" onPress={cancel} />}
      right={<Button {...barButton} label="Save" onPress={submit} />}
    >
      <Scroll>
        <FormProvider {...form}>
          <Padded $gap="l">
            {children}
            {removal && <Button kind="danger" label={removal.label} onPress={oneAtATime(remove)} />}
          </Padded>
        </FormProvider>
      </Scroll>
    </Screen>
  );
}
