import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { selectRecord } from '../redux/selectors/workshop';

/**
 * The record that a form opened on: the stored one with that key, or else a new one made by
 * `blank(state)`. `newId` is fixed now, so that two taps on Save make one record.
 */
function openRecord(state, { collection, key, blank }) {
  const newId = uuid();
  return {
    collection,
    record: selectRecord(state, collection, key) ?? blank?.(state) ?? {},
    isNew: !key,
    id: key ?? newId,
    newId,
  };
}

function resolver(inputs, read) {
  const { fields, errors } = read(inputs);
  return { values: Object.keys(errors).length > 0 ? {} : fields, errors };
}

/**
 * Holds the typed text of the form that `describe(record, state)` gives, and checks it by that.
 * `startNext(record)` turns it into a fresh form on another new record.
 */
export function useRecordForm(opening, describe) {
  const store = useStore();
  function open(how) {
    const opened = openRecord(store.getState(), how);
    return { ...opened, ...describe(opened.record, store.getState()) };
  }
  const [opened, setOpened] = useState(() => open(opening));
  const [elements] = useState(() => new Map());
  const { control, getValues, getFieldState, setValue, trigger, reset, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: opened.inputs,
    context: opened.read,
    resolver,
  });

  return {
    ...opened,
    ...{ control, getValues, getFieldState, handleSubmit },

    // The library's own setFocus waits a turn, and keys already pressed would land in the old field.
    keepElement: (name, element) => void elements.set(name, element),
    setFocus: (name) => elements.get(name)?.focus(),

    /** Sets an input for the user, and takes away an error that this mends. */
    fill(name, input) {
      setValue(name, input, { shouldDirty: true });
      if (getFieldState(name).invalid) trigger(name);
    },

    startNext(record) {
      const next = open({ collection: opening.collection, blank: () => record });
      setOpened({ ...next, isNext: true });
      reset(next.inputs, { keepFieldsRef: true });
    },
  };
}

export const useInput = ({ control }, name) => useWatch({ control, name });

export const useHasChanges = ({ control }) => useFormState({ control }).isDirty;

/** The fields that these inputs give right now, without those that are wrong. */
export function useLiveFields(form, ...names) {
  const watched = useInput(form, names).map((input, i) => [names[i], input]);
  return form.read(Object.fromEntries(watched)).fields;
}
