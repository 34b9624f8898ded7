import { useState } from 'react';
import { useSelector } from 'react-redux';
import { RadioField } from '../../../components/fields/RadioField';
import { useOpenedRecord, useRecordForm } from '../../../hooks/useRecordForm';
import { deleteSegment, saveSegment } from '../../../redux/commands/segments';
import { LENGTH_UNITS } from '../../../redux/rules/records/vocabulary';
import { choiceCodec, lengthCodec, numberCodec, textCodec } from '../../../redux/rules/input/forms';
import { nextSectionNumber } from '../../../redux/rules/trade/segments';
import { quoted } from '../../../redux/rules/format/text';
import { selectSegmentsOf } from '../../../redux/selectors/projectDetail';
import { selectSettings } from '../../../redux/selectors/workshop';
import { FormScreen } from '../../shared/forms/FormScreen';
import { Input, NotesInput } from '../../shared/forms/Input';
import { RecordField } from '../../shared/forms/RecordField';

const codecsFor = (unit) => ({
  label: textCodec,
  tubeId: choiceCodec,
  lengthFt: lengthCodec(unit),
  sectionNumber: numberCodec(),
  hardwareId: choiceCodec,
  notes: textCodec,
});

export function SegmentFormScreen({ route }) {
  const { projectId } = route.params;
  const opened = useOpenedRecord('segments', route.params.id, (state) => ({
    sectionNumber: nextSectionNumber(selectSegmentsOf(state, projectId)),
  }));
  const { id, isNew, record } = opened;
  const [unit, setUnit] = useState(useSelector(selectSettings).segmentEntryUnit);
  const form = useRecordForm(opened, codecsFor(unit));

  const removal = !isNew && {
    label: 'Delete',
    confirmLabel: 'Delete segment',
    question: {
      title: `Delete ${quoted(record.label)}?`,
      message: 'Its service entries stay with the project.',
    },
    command: deleteSegment({ id }),
  };

  return (
    <FormScreen
      title={isNew ? 'New segment' : 'Edit segment'}
      form={form}
      toCommand={(fields) => saveSegment({ id, isNew, projectId, fields })}
      removal={removal}
    >
      <Input name="label" label="Label" autoFocus={isNew} />
      <Input name="tubeId" label="Tube" as={RecordField} collection="tubes" />
      <Input
        name="lengthFt"
        label="Length"
        unit={unit}
        preset={lengthCodec(unit).show(record.lengthFt)}
        keyboard="fraction"
        hint={unit === 'in' && 'From 1.2 to 1200 inches.'}
      />
      <RadioField label="Measured in" choices={LENGTH_UNITS} value={unit} onChange={setUnit} />
      <Input
        name="sectionNumber"
        label="Section number"
        keyboard="whole"
        hint="Segments between the same pair of electrodes share a section."
      />
      <Input name="hardwareId" label="Hardware" as={RecordField} collection="hardware" />
      <NotesInput />
    </FormScreen>
  );
}
