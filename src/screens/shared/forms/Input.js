import { createContext, useContext } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../../components/fields/TextField';
import { Group } from '../../../components/layout';

export const FormContext = createContext(null);

/** Binds a field component, by default a text field, to the form's input of that name. */
export function Input({ name, as, onChanged, ...props }) {
  const { control, getFieldState, keepElement } = useContext(FormContext);
  const {
    field: { value, onChange, onBlur, ref },
    fieldState: { error },
  } = useController({ name, control });
  const Control = as ?? TextField;

  return (
    <Control
      value={value}
      ref={(element) => {
        ref(element);
        keepElement(name, element);
      }}
      error={error?.message}
      onChange={(entered) => {
        onChange(entered);
        onChanged?.(entered, value);
      }}
      // An error under a field that was only passed over would move the control being tapped.
      onBlur={() => getFieldState(name).isDirty && onBlur()}
      {...props}
    />
  );
}

export const NotesInput = () => (
  <Group>
    <Input name="notes" label="Notes" multiline />
  </Group>
);
