import { useWatch } from 'react-hook-form';
import { CheckField } from '../../components/fields/CheckField';
import { DateField } from '../../components/fields/DateField';
import { SelectField } from '../../components/fields/SelectField';
import { useOnceFilled } from '../../hooks/useOnceFilled';
import { useOpenedRecord, useRecordForm } from '../../hooks/useRecordForm';
import { deleteServiceEntry, saveServiceEntry } from '../../redux/commands/service';
import { GAUGE_UNITS, SERVICE_TYPES } from '../../redux/rules/records/vocabulary';
import { INSTANT_KIND } from '../../redux/rules/format/dates';
import {
  checkCodec,
  choiceCodec,
  instantCodec,
  numberWithUnitCodec,
  textCodec,
} from '../../redux/rules/input/forms';
import { selectSettings } from '../../redux/selectors/workshop';
import { AmountInputs } from '../shared/forms/AmountInputs';
import { FormScreen } from '../shared/forms/FormScreen';
import { Input, NotesInput } from '../shared/forms/Input';
import { RecordField } from '../shared/forms/RecordField';

const CODECS = {
  type: choiceCodec,
  performedAt: instantCodec,
  projectId: choiceCodec,
  segmentId: choiceCodec,
  tubeId: choiceCodec,
  gaugeReading: numberWithUnitCodec('gaugeUnit'),
  gaugeUnit: choiceCodec,
  leakDetected: checkCodec,
  leakLocation: textCodec,
  leakResolved: checkCodec,
  notes: textCodec,
};

function SubjectInputs({ form }) {
  const [projectId, segmentId] = useWatch({ name: ['projectId', 'segmentId'] });
  return (
    <>
      <Input
        name="projectId"
        label="Project"
        as={RecordField}
        collection="projects"
        onChosen={() => form.setValue('segmentId', '', { shouldDirty: true })}
      />
      {Boolean(projectId || segmentId) && (
        <Input
          name="segmentId"
          label="Segment"
          as={RecordField}
          collection="segments"
          projectId={projectId}
        />
      )}
      <Input name="tubeId" label="Tube" as={RecordField} collection="tubes" />
    </>
  );
}

function LeakInputs() {
  const isDetected = useWatch({ name: 'leakDetected' });
  const hasDetails = useOnceFilled('leakLocation', 'leakResolved');
  return (
    <>
      <Input name="leakDetected" label="Leak detected" as={CheckField} />
      {(isDetected || hasDetails) && (
        <>
          <Input name="leakLocation" label="Leak location" />
          <Input name="leakResolved" label="Resolved" as={CheckField} />
        </>
      )}
    </>
  );
}

export function ServiceFormScreen({ route }) {
  const opened = useOpenedRecord('serviceEntries', route.params?.id, (state) => ({
    type: 'bombardment',
    performedAt: new Date().toISOString(),
    projectId: route.params?.projectId,
    gaugeUnit: selectSettings(state).pressureUnit,
    leakDetected: false,
    leakResolved: false,
  }));
  const { id, isNew, record } = opened;
  const form = useRecordForm(opened, CODECS);
  const units = record.gaugeUnit ? GAUGE_UNITS : { '': 'Not recorded', ...GAUGE_UNITS };

  const removal = !isNew && {
    label: 'Delete',
    confirmLabel: 'Delete entry',
    question: { title: 'Delete this service entry?', message: 'This cannot be undone.' },
    command: deleteServiceEntry({ id }),
  };

  return (
    <FormScreen
      title={isNew ? 'New entry' : 'Edit entry'}
      form={form}
      toCommand={(fields) => saveServiceEntry({ id, isNew, fields })}
      removal={removal}
    >
      <Input name="type" label="Type" as={SelectField} choices={SERVICE_TYPES} />
      <Input name="performedAt" label="Date and time" as={DateField} kind={INSTANT_KIND} />
      <SubjectInputs form={form} />
      <AmountInputs
        amount={{ name: 'gaugeReading', label: 'Gauge reading' }}
        unit={{ name: 'gaugeUnit', label: 'Gauge unit', choices: units }}
      />
      <LeakInputs />
      <NotesInput />
    </FormScreen>
  );
}
