import { useLayoutEffect, useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { TextField } from '../../../components/fields/TextField';

/**
 * Binds a field component, by default a text field, to the form's input of that name.
 * When `preset` changes, the input takes it, unless the user has edited the input.
 */
export function Input({ name, preset, as: Control = TextField, ...props }) {
  const { getValues, resetField, setValue } = useFormContext();
  const {
    field: { value, onChange, onBlur, ref },
    fieldState: { error },
  } = useController({ name });
  const isEdited = useRef(false);
  const lastPreset = useRef(preset);

  useLayoutEffect(() => {
    if (preset === lastPreset.current) return;
    lastPreset.current = preset;
    const entered = getValues(name);
    resetField(name, { defaultValue: preset });
    if (isEdited.current) setValue(name, entered, { shouldDirty: true });
  }, [preset, name, getValues, resetField, setValue]);

  function edit(entered) {
    isEdited.current = true;
    onChange(entered);
  }

  return (
    <Control
      {...{ value, ref }}
      error={error?.message}
      onChange={edit}
      // An error under a field that was only passed over would move the control being tapped.
      onBlur={() => isEdited.current && onBlur()}
      {...props}
    />
  );
}

export const NotesInput = () => <Input name="notes" label="Notes" multiline />;
