import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { useFeedback } from '../../../components/Feedback';
import { Screen } from '../../../components/Screen';
import { Scroll } from '../../../components/Scroll';
import { BAR_TEXT_SCALE } from '../../../components/Text';
import { Page } from '../../../components/layout';
import { useCommand } from '../../../hooks/useCommand';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useOneAtATime } from '../../../hooks/useOneAtATime';
import { useHasChanges } from '../../../hooks/useRecordForm';
import { BarButton } from '../frames';
import { FormContext } from './Input';

/**
 * - `toCommand(fields)` gives the command that saves, or nothing to stay on the form.
 * - `onSaved` navigates afterwards; by default, back.
 * - `onNext(fields)` adds Save and next. It starts the next record, and says whether there is one.
 *   A `notice` stands above that button.
 * - `isSpare` means that Save, like Cancel, only leaves the form while it is untouched.
 * - `removal` is { label, question, confirmLabel, command }.
 */
export function FormScreen({
  title,
  form,
  toCommand,
  onSaved,
  onNext,
  notice,
  isSpare,
  removal,
  children,
}) {
  const navigation = useNavigation();
  const run = useCommand();
  const oneAtATime = useOneAtATime();
  const { confirm } = useFeedback();
  const hasChanges = useHasChanges(form);
  const { leave, whileSaving } = useDiscardGuard(hasChanges);

  async function runThen(command, carryOn) {
    const done = await run(command);
    if (done) carryOn();
    return done;
  }

  const submit = oneAtATime(async (startNext) => {
    if (!navigation.isFocused()) return;
    await form.handleSubmit(async (fields) => {
      const command = await toCommand(fields);
      if (command) await whileSaving(runThen(command, () => startNext?.(fields) || leave(onSaved)));
    })();
  });

  const remove = oneAtATime(async () => {
    const isConfirmed = await confirm({ ...removal.question, label: removal.confirmLabel });
    if (isConfirmed) await whileSaving(runThen(removal.command, leave));
  });

  return (
    <Screen
      isModal
      title={title}
      left={<BarButton label="Cancel" onPress={navigation.goBack} />}
      right={<BarButton label="Save" onPress={isSpare && !hasChanges ? leave : submit} />}
      footer={
        onNext && (
          <>
            {notice}
            <Button
              kind="primary"
              label="Save and next"
              maxScale={BAR_TEXT_SCALE}
              onPress={() => submit(onNext)}
            />
          </>
        )
      }
    >
      <Scroll>
        <FormContext value={form}>
          <Page>
            {children}
            {removal && <Button kind="danger" label={removal.label} onPress={remove} />}
          </Page>
        </FormContext>
      </Scroll>
    </Screen>
  );
}
