import { useState } from 'react';
import { useStore } from 'react-redux';
import { Notice } from '../../components/Notice';
import { SelectField } from '../../components/fields/SelectField';
import { Group } from '../../components/layout';
import { useRecordForm } from '../../hooks/useRecordForm';
import { deleteServiceEntry, saveServiceEntry } from '../../redux/commands/service';
import { formatAmount } from '../../redux/rules/format/numbers';
import { joinParts } from '../../redux/rules/format/text';
import {
  checkCodec,
  choiceCodec,
  gaugeCodec,
  instantCodec,
  numberCodec,
  textCodec,
} from '../../redux/rules/input/codecs';
import { formOn } from '../../redux/rules/input/forms';
import { SERVICE_TYPES } from '../../redux/rules/records/vocabulary';
import { blankEntry, entryAfter } from '../../redux/rules/trade/service';
import { selectSegmentsOf } from '../../redux/selectors/projectDetail';
import { selectLastGaugeUnit } from '../../redux/selectors/service';
import { FormScreen } from '../shared/forms/FormScreen';
import { Input, NotesInput } from '../shared/forms/Input';
import { LeakInputs, ReadingInputs, SubjectInputs, TimeInput } from './ServiceInputs';

const CODECS = {
  type: choiceCodec,
  performedAt: instantCodec,
  projectId: choiceCodec,
  segmentId: choiceCodec,
  tubeId: choiceCodec,
  gaugeReading: gaugeCodec,
  gaugeUnit: choiceCodec,
  measuredMa: numberCodec('mA'),
  leakDetected: checkCodec,
  leakLocation: textCodec,
  leakResolved: checkCodec,
  notes: textCodec,
};

export function ServiceFormScreen({ route }) {
  const { id: key, projectId } = route.params ?? {};
  const store = useStore();
  const [lastSaved, setLastSaved] = useState(null);
  const blank = (state) => ({
    ...blankEntry(new Date().toISOString()),
    projectId,
    gaugeUnit: selectLastGaugeUnit(state),
  });
  const form = useRecordForm({ collection: 'serviceEntries', key, blank }, (entry) =>
    formOn('serviceEntries', entry, CODECS),
  );
  const { id, isNew } = form;

  function startNext(saved) {
    const layout = selectSegmentsOf(store.getState(), saved.projectId);
    const labelOf = ({ segmentId }) => layout.find((segment) => segment.id === segmentId)?.label;
    const next = entryAfter(saved, layout);
    if (!next) return false;
    const reading = saved.gaugeReading && formatAmount(saved.gaugeReading, saved.gaugeUnit);
    setLastSaved({
      title: `Saved ${joinParts(SERVICE_TYPES[saved.type], labelOf(saved), reading)}`,
      message: labelOf(next) && `Next: ${labelOf(next)}`,
    });
    form.startNext(next);
    if (reading) form.setFocus('gaugeReading');
    return true;
  }

  const removal = !isNew && {
    label: 'Delete',
    confirmLabel: 'Delete entry',
    question: { title: 'Delete this service entry?', message: 'This cannot be undone.' },
    command: deleteServiceEntry({ id }),
  };

  return (
    <FormScreen
      title={isNew ? 'New entry' : 'Edit entry'}
      {...{ form, removal }}
      toCommand={(fields) => saveServiceEntry({ id, isNew, fields })}
      onNext={isNew && startNext}
      notice={lastSaved && <Notice {...lastSaved} />}
    >
      <Group>
        <Input name="type" label="Type" as={SelectField} choices={SERVICE_TYPES} />
        <TimeInput form={form} />
      </Group>
      <SubjectInputs form={form} />
      <ReadingInputs form={form} />
      <LeakInputs key={id} form={form} />
      <NotesInput />
    </FormScreen>
  );
}
