import { useStore } from 'react-redux';
import { ChoiceChip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { FewRows } from '../../../components/Section';
import { Column, Columns, Group, Stack, Wrap } from '../../../components/layout';
import { useInput } from '../../../hooks/useRecordForm';
import { formatNumber } from '../../../redux/rules/format/numbers';
import { formatFeet } from '../../../redux/rules/format/units';
import { feetBeside } from '../../../redux/rules/input/codecs';
import { currentWarning, kilovoltWarning } from '../../../redux/rules/input/warnings';
import { isUncheckedAfter } from '../../../redux/rules/trade/maximum';
import { circuitOf } from '../../../redux/rules/trade/power';
import { formatRating, sameRating, transformersOf } from '../../../redux/rules/trade/transformers';
import { selectRecordedMaximums } from '../../../redux/selectors/ratings';
import { Input } from '../../shared/forms/Input';

const RECHECK = 'The build has changed. Recheck this maximum against the maker’s chart.';
const FROM_THE_CHART = 'From the transformer maker’s chart, for this rating, diameter and gas.';

function RecordedMaximums({ transformerKv, transformerMa, projectId, onTake }) {
  // No record changes under an open form, so this does not follow the store.
  const { getState } = useStore();
  const recorded = selectRecordedMaximums(getState(), { transformerKv, transformerMa }, projectId);
  return (
    recorded.length > 0 && (
      <FewRows
        first={3}
        items={recorded}
        renderItem={({ glass, maxFt, title }) => (
          <ListRow
            key={glass}
            isOffer
            title={`${formatFeet(maxFt)} with ${glass}, on ${title}`}
            onPress={() => onTake(formatNumber(maxFt, 3))}
          />
        )}
      />
    )
  );
}

export function TransformerInputs({ form, index, count, ratings, focus, segmentsFedBy }) {
  const path = `transformers.${index}`;
  const inputs = useInput(form, path);
  const live = form.readTransformer(inputs).fields;
  const { transformerKv, transformerMa, transformerMaxFt } = live;
  const { load, footage, segments } = circuitOf(live, segmentsFedBy(inputs));
  const isUnchecked = isUncheckedAfter(
    transformersOf(form.record),
    { ...live, was: inputs.was },
    count,
  );
  const fill = (field, text) => form.fill(`${path}.${field}`, text);
  const figure = (field) => ({
    name: `${path}.${field}`,
    keyboard: 'decimal',
    autoFocus: focus === `${path}.${field}`,
  });

  return (
    <Stack>
      <Wrap role="radiogroup" aria-label="Usual ratings">
        {ratings.map((rating) => (
          <ChoiceChip
            key={formatRating(rating)}
            role="radio"
            isThird
            label={formatRating(rating)}
            isOn={sameRating(rating, { transformerKv, transformerMa })}
            onPress={() =>
              Object.entries(rating).forEach(([field, value]) => fill(field, formatNumber(value)))
            }
          />
        ))}
      </Wrap>
      <Group>
        <Columns>
          <Column>
            <Input
              {...figure('transformerKv')}
              label="Transformer kV"
              warning={kilovoltWarning(transformerKv)}
            />
          </Column>
          <Column>
            <Input
              {...figure('transformerMa')}
              label="Transformer mA"
              warning={currentWarning(transformerMa)}
            />
          </Column>
        </Columns>
        <Input
          {...figure('estimatedLoadMa')}
          label="Estimated load mA"
          warning={load?.isOver && `Overload, ${load.verdict}`}
          hint={load && !load.isOver && `${load.figures}, ${load.verdict}`}
        />
        <Input
          {...figure('transformerMaxFt')}
          label="Maximum footage"
          keyboard="figures"
          unit={feetBeside(inputs.transformerMaxFt, 'ft', transformerMaxFt) || 'ft'}
          warning={isUnchecked ? RECHECK : footage.isOver && `Over footage, ${footage.figures}`}
          hint={
            transformerMaxFt && segments.length > 0
              ? !footage.isOver && footage.figures
              : FROM_THE_CHART
          }
        />
      </Group>
      <RecordedMaximums
        {...{ transformerKv, transformerMa }}
        projectId={form.id}
        onTake={(text) => fill('transformerMaxFt', text)}
      />
    </Stack>
  );
}
