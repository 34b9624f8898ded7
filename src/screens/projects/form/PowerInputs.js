import { useState } from 'react';
import { useStore } from 'react-redux';
import { ChoiceChip } from '../../../components/Chip';
import { Bar } from '../../../components/Gauge';
import { Text } from '../../../components/Text';
import { Column, Columns, Stack, Wrap } from '../../../components/layout';
import { useLiveFields } from '../../../hooks/useRecordForm';
import { formatNumber } from '../../../redux/rules/format/numbers';
import {
  footageOf,
  formatRating,
  kilovoltWarning,
  loadOf,
  ratingMovedFrom,
  sameRating,
} from '../../../redux/rules/trade/power';
import { selectSuggestedRatings } from '../../../redux/selectors/projectList';
import { Input } from '../../shared/forms/Input';

const RECHECK = 'The rating has changed. Recheck this maximum against the maker’s chart.';

function RatingChips({ form, current }) {
  const store = useStore();
  // Fixed while the form is open, so that the chips do not move under a finger.
  const [ratings] = useState(() => selectSuggestedRatings(store.getState()));
  const fill = (rating) =>
    Object.entries(rating).forEach(([name, value]) =>
      form.setValue(name, formatNumber(value), { shouldDirty: true, shouldValidate: true }),
    );
  return (
    <Wrap role="radiogroup" aria-label="Usual ratings" $gap="xs">
      {ratings.map((rating) => (
        <ChoiceChip
          key={formatRating(rating)}
          role="radio"
          label={formatRating(rating)}
          isOn={sameRating(rating, current)}
          onPress={() => fill(rating)}
        />
      ))}
    </Wrap>
  );
}

const Reading = ({ text, share, isOver }) => (
  <Stack aria-live="polite">
    <Bar share={share} tone={isOver ? 'warning' : 'accent'} />
    <Text variant="label" tone={isOver ? 'warning' : 'text'} figures>
      {text}
    </Text>
  </Stack>
);

/** Whether the rating has changed since the maximum footage was last entered. */
function useNeedsRecheck(live) {
  const [checked, setChecked] = useState(live);
  if (checked.transformerMaxFt !== live.transformerMaxFt) setChecked(live);
  return live.transformerMaxFt != null && ratingMovedFrom(checked, live);
}

export function PowerInputs({ form, project, focus }) {
  const live = useLiveFields(form);
  const needsRecheck = useNeedsRecheck(live);
  const load = loadOf(live);
  const footage = footageOf({ ...project, transformerMaxFt: live.transformerMaxFt });
  const number = (name) => ({ name, keyboard: 'decimal', autoFocus: focus === name });

  return (
    <Stack $gap="l">
      <Stack $gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          Power
        </Text>
        <Text variant="small" tone="muted">
          With several transformers, enter kV and mA for one, and the maximum footage of all
          together.
        </Text>
        <RatingChips form={form} current={live} />
      </Stack>
      <Columns $gap="m">
        <Column>
          <Input
            {...number('transformerKv')}
            label="Transformer kV"
            unit="kV"
            warning={kilovoltWarning(live.transformerKv)}
          />
        </Column>
        <Column>
          <Input {...number('transformerMa')} label="Transformer mA" unit="mA" />
        </Column>
      </Columns>
      <Input {...number('estimatedLoadMa')} label="Estimated load mA" unit="mA" />
      {load && <Reading text={load.summary} share={load.share} isOver={load.isOverloaded} />}
      <Input
        {...number('transformerMaxFt')}
        label="Maximum footage"
        unit="ft"
        hint="From the transformer maker’s chart, for this rating, diameter and gas."
        warning={needsRecheck && RECHECK}
      />
      {footage?.share !== undefined && (
        <Reading
          {...footage}
          text={`${footage.isOver ? 'Over footage, ' : ''}${footage.figures}`}
        />
      )}
    </Stack>
  );
}
