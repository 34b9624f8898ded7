import { ChoiceChip } from '../Chip';
import { Wrap } from '../layout';
import { Field } from './Field';

/** For two or three choices that should all be in view. `choices` maps each value to its words. */
export function RadioField({ label, hint, choices, value, onChange }) {
  return (
    <Field {...{ label, hint }}>
      <Wrap role="radiogroup" aria-label={label}>
        {Object.entries(choices).map(([choice, text]) => (
          <ChoiceChip
            key={choice}
            role="radio"
            label={text}
            isOn={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </Wrap>
    </Field>
  );
}
