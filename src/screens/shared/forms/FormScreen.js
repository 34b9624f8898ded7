import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { useFeedback } from '../../../components/Feedback';
import { Screen, Scroll } from '../../../components/Screen';
import { Padded } from '../../../components/layout';
import { useCommand } from '../../../hooks/useCommand';
import { useOneAtATime } from '../../../hooks/useOneAtATime';
import { BarButton } from '../frames';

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

  async function runAndLeave(command, navigate) {
    const done = await run(command);
    if (done) form.leave(navigate);
    return done;
  }

  async function save(fields) {
    const command = await toCommand(fields);
    if (command) await form.whileSaving(runAndLeave(command, onSaved));
  }

  async function remove() {
    const isConfirmed = await confirm({ ...removal.question, label: removal.confirmLabel });
    if (isConfirmed) await form.whileSaving(runAndLeave(removal.command));
  }

  const submit = oneAtATime(() => navigation.isFocused() && form.handleSubmit(save)());
  return (
    <Screen
      isModal
      title={title}
      left={<BarButton label="Cancel" onPress={navigation.goBack} />}
      right={<BarButton label="Save" onPress={submit} />}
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
