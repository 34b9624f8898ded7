import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { inputsOf, readForm } from '../redux/rules/input/forms';
import { selectRecord } from '../redux/selectors/workshop';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * The record that a form opened on: the stored one with that key, or else a new one made by
 * `blank(state)`. `newId` is fixed now, so that two taps on Save make one record.
 */
export function useOpenedRecord(collection, key, blank = () => ({})) {
  const store = useStore();
  const [opened] = useState(() => {
    const stored = selectRecord(store.getState(), collection, key);
    const newId = uuid();
    return {
      collection,
      record: stored ?? blank(store.getState()),
      isNew: !key,
      id: key ?? newId,
      newId,
    };
  });
  return opened;
}

/** Holds a form's typed text, checks it by the record's schema, and guards it against loss. */
export function useRecordForm({ collection, record }, codecs) {
  const read = (inputs) => readForm({ collection, codecs, record }, inputs);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: inputsOf(codecs, record),
    resolver(inputs) {
      const { fields, errors } = read(inputs);
      const failed = Object.entries(errors).map(([name, message]) => [name, { message }]);
      return { values: failed.length ? {} : fields, errors: Object.fromEntries(failed) };
    },
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  return { ...form, ...guard, read };
}

/** The fields that the form's inputs give right now, without those that are wrong. */
export const useLiveFields = (form) => form.read(useWatch({ control: form.control })).fields;
