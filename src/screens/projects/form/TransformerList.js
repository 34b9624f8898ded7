import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'react-redux';
import { Button, LinkButton } from '../../../components/Button';
import { useFeedback } from '../../../components/Feedback';
import { SectionHead } from '../../../components/Section';
import { counted } from '../../../redux/rules/format/text';
import { NEW_TRANSFORMER } from '../../../redux/rules/input/projectForm';
import { TRANSFORMERS_MAX } from '../../../redux/rules/records/limits';
import {
  describeTransformer,
  transformerName,
  transformerNumberOf,
} from '../../../redux/rules/trade/transformers';
import { selectSuggestedRatings } from '../../../redux/selectors/ratings';
import { TransformerInputs } from './TransformerInputs';

/** `focus` names the input that the form opens on. */
export function TransformerList({ form, segments, focus }) {
  const store = useStore();
  const { ask } = useFeedback();
  const {
    fields: rows,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: 'transformers' });
  // Fixed while the form is open, so that the chips do not move under a finger.
  const [ratings] = useState(() => selectSuggestedRatings(store.getState()));
  const segmentsFedBy = ({ feeds }) =>
    segments.filter((segment) => feeds.includes(transformerNumberOf(segment)));

  /** Resolves with the index of the transformer that takes over the glass, or nothing. */
  function askWhereGlassGoes(all, index) {
    const glass = `It feeds ${counted(segmentsFedBy(all[index]).length, 'segment')}.`;
    const others = all
      .map((one, value) => ({
        value,
        label: describeTransformer(form.readTransformer(one).fields, value + 1),
      }))
      .filter(({ value }) => value !== index);
    const [only] = others;
    return ask({
      title: `Remove transformer ${index + 1}?`,
      ...(others.length > 1
        ? { message: `${glass} Which transformer does that glass move to?`, actions: others }
        : {
            message: `${glass} That glass moves to ${only.label}.`,
            actions: [{ value: only.value, label: 'Remove and move the glass', kind: 'danger' }],
          }),
    });
  }

  async function removeAt(index) {
    const all = form.getValues('transformers');
    if (segmentsFedBy(all[index]).length > 0) {
      const heir = await askWhereGlassGoes(all, index);
      if (heir === undefined) return;
      form.fill(`transformers.${heir}.feeds`, [...all[heir].feeds, ...all[index].feeds]);
    }
    remove(index);
  }

  const count = rows.length;
  return (
    <>
      {rows.map(({ id }, index) => {
        const title = count > 1 ? transformerName(index + 1) : 'Power';
        return (
          <View key={id} role="group" aria-label={title}>
            <SectionHead title={title}>
              {count > 1 && (
                <LinkButton
                  label="Remove transformer"
                  text="Remove"
                  tone="danger"
                  onPress={() => removeAt(index)}
                />
              )}
            </SectionHead>
            <TransformerInputs {...{ form, index, count, ratings, focus, segmentsFedBy }} />
          </View>
        );
      })}
      {count < TRANSFORMERS_MAX && (
        <Button
          icon="add"
          label="Add transformer"
          onPress={() => append(NEW_TRANSFORMER.inputs, { shouldFocus: false })}
        />
      )}
    </>
  );
}
