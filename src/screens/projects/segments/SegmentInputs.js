import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../../components/Text';
import { RadioField, UnitRadios } from '../../../components/fields/RadioField';
import { Cell, Group } from '../../../components/layout';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useInput, useLiveFields } from '../../../hooks/useRecordForm';
import { counted } from '../../../redux/rules/format/text';
import { feetBeside } from '../../../redux/rules/input/codecs';
import { LENGTH_UNITS } from '../../../redux/rules/records/vocabulary';
import { mismatchesOf, unrecordedTransformers } from '../../../redux/rules/trade/hardwareMatch';
import { RECHECK } from '../../../redux/rules/trade/maximum';
import { circuitOf } from '../../../redux/rules/trade/power';
import { inLayoutOrder, sectionCountOf, sectionMatesOf } from '../../../redux/rules/trade/segments';
import {
  describeTransformer,
  transformerNumberOf,
  transformersOf,
} from '../../../redux/rules/trade/transformers';
import { selectRecord } from '../../../redux/selectors/workshop';
import { Input } from '../../shared/forms/Input';
import { RecordField } from '../../shared/forms/RecordField';
import { followUnit } from '../../shared/forms/units';
import { Circuit, Warning } from '../Circuit';

/** The segment's transformer as it will stand once the form is saved. */
export function LiveCircuit({ form, build, lastSaved }) {
  const live = useLiveFields(form, 'lengthFt', 'unit', 'tubeId', 'sectionNumber', 'feed');
  const tube = useSelector((state) => selectRecord(state, 'tubes', live.tubeId));
  useAnnouncement(lastSaved);

  const transformers = transformersOf(build.project);
  const number = transformerNumberOf(live);
  const others = build.segments.filter(
    (other) =>
      other.id !== form.id &&
      (transformerNumberOf(other) === number || other.sectionNumber === live.sectionNumber),
  );
  const typed = { position: form.record.position ?? Infinity, sectionNumber: 0, ...live, tube };
  const segments = inLayoutOrder(live.lengthFt ? [...others, typed] : others);
  const transformer = transformers[number - 1];
  const doubt = unrecordedTransformers(build) ?? (transformer.maxFtUnchecked && RECHECK);
  return (
    <Group>
      <Cell>
        <Circuit
          circuit={circuitOf(transformer, segments, number)}
          isNumbered={transformers.length > 1}
          isInDoubt={doubt}
        >
          <Text role={lastSaved ? 'status' : undefined} variant="small" tone="muted">
            {lastSaved || counted(sectionCountOf(segments), 'section')}
          </Text>
        </Circuit>
        {doubt && <Warning>{doubt}</Warning>}
      </Cell>
    </Group>
  );
}

// On a narrower phone they go under the length, which they would squeeze.
const WIDTH_WITH_ROOM_FOR_FEET = 360;

export function LengthInput({ form }) {
  const [text, unit] = useInput(form, ['lengthFt', 'unit']);
  const { lengthFt } = form.read({ lengthFt: text, unit }).fields;
  const isNarrow = useWindowDimensions().width < WIDTH_WITH_ROOM_FOR_FEET;
  return (
    <Input
      name="lengthFt"
      label="Length"
      keyboard="figures"
      {...{ [isNarrow ? 'hint' : 'unit']: feetBeside(text, unit, lengthFt) }}
      after={
        <Input
          name="unit"
          label="Measured in"
          as={UnitRadios}
          choices={LENGTH_UNITS}
          onChanged={followUnit(form, 'lengthFt', 'ft')}
        />
      }
    />
  );
}

export function HardwareInput({ form, build: { project } }) {
  const live = useLiveFields(form, 'hardwareId', 'sectionNumber', 'feed');
  const hardware = useSelector((state) => selectRecord(state, 'hardware', live.hardwareId));
  const [mismatch] = mismatchesOf({ project, segments: [{ ...live, hardware }], links: [] });
  return (
    <Input
      name="hardwareId"
      label="Hardware"
      as={RecordField}
      collection="hardware"
      warning={mismatch?.message}
    />
  );
}

export function TransformerInput({ form, build }) {
  const live = useLiveFields(form, 'sectionNumber', 'feed');
  const transformers = transformersOf(build.project);
  if (transformers.length === 1) return null;

  const { sectionNumber } = live;
  const number = transformerNumberOf(live);
  const moving = sectionMatesOf({ id: form.id, sectionNumber }, build.segments).filter(
    (mate) => transformerNumberOf(mate) !== number,
  );
  return (
    <RadioField
      label="Fed by"
      choices={Object.fromEntries(
        transformers.map((one, i) => [i + 1, describeTransformer(one, i + 1)]),
      )}
      value={String(number)}
      onChange={(chosen) => form.fill('feed', { number: Number(chosen), sectionNumber })}
      warning={
        moving.length > 0 &&
        `Saving moves the whole of section ${sectionNumber}, with its ${counted(moving.length, 'other segment')}, to transformer ${number}.`
      }
    />
  );
}
