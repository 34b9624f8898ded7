import { useState } from 'react';
import { useStore } from 'react-redux';
import { Facts } from '../../components/Section';
import { CheckField } from '../../components/fields/CheckField';
import { DateField } from '../../components/fields/DateField';
import { Group } from '../../components/layout';
import { useOnceFilled } from '../../hooks/useOnceFilled';
import { useInput, useLiveFields } from '../../hooks/useRecordForm';
import { instantKind } from '../../redux/rules/format/dates';
import { unitTypedIn } from '../../redux/rules/input/typedNumber';
import { currentWarning, serviceTimeWarning } from '../../redux/rules/input/warnings';
import { GAUGE_UNITS } from '../../redux/rules/records/vocabulary';
import { selectRecord } from '../../redux/selectors/workshop';
import { Input } from '../shared/forms/Input';
import { RecordField } from '../shared/forms/RecordField';
import { AmountInputs } from '../shared/forms/units';

export function TimeInput({ form }) {
  const [openedAt] = useState(Date.now);
  const warning = serviceTimeWarning(useInput(form, 'performedAt'), openedAt);
  return (
    <Input
      name="performedAt"
      label="Date and time"
      as={DateField}
      kind={instantKind(form.record.performedAt)}
      warning={warning}
    />
  );
}

export function SubjectInputs({ form }) {
  const store = useStore();
  const [projectId, segmentId] = useInput(form, ['projectId', 'segmentId']);

  /** The tube follows the segment, unless another was chosen. */
  function proposeTube(id, earlierId) {
    const tubeOf = (one) => selectRecord(store.getState(), 'segments', one || null)?.tubeId ?? '';
    if (['', tubeOf(earlierId)].includes(form.getValues('tubeId'))) form.fill('tubeId', tubeOf(id));
  }

  function dropSegment() {
    form.fill('segmentId', '');
    proposeTube('', segmentId);
  }

  return (
    <Group>
      <Facts facts={{ 'Was for, now deleted': form.record.formerSubject }} />
      <Input
        name="projectId"
        label="Project"
        as={RecordField}
        collection="projects"
        onChanged={dropSegment}
      />
      {Boolean(projectId || segmentId) && (
        <Input
          name="segmentId"
          label="Segment"
          as={RecordField}
          collection="segments"
          projectId={projectId}
          onChanged={proposeTube}
        />
      )}
      <Input name="tubeId" label="Tube" as={RecordField} collection="tubes" />
    </Group>
  );
}

export function ReadingInputs({ form }) {
  const { measuredMa } = useLiveFields(form, 'measuredMa');
  const units = form.record.gaugeUnit ? GAUGE_UNITS : { '': 'Not recorded', ...GAUGE_UNITS };

  /** A reading is kept in the unit that it was typed with. */
  function takeTypedUnit(text) {
    const unit = unitTypedIn(text);
    if (Object.keys(GAUGE_UNITS).includes(unit)) form.fill('gaugeUnit', unit);
  }

  return (
    <Group>
      <AmountInputs
        form={form}
        amount={{
          name: 'gaugeReading',
          label: 'Gauge reading',
          keyboard: 'figures',
          onChanged: takeTypedUnit,
        }}
        unit={{ name: 'gaugeUnit', label: 'Gauge unit', choices: units }}
      />
      <Input
        name="measuredMa"
        label="Measured mA"
        keyboard="decimal"
        warning={currentWarning(measuredMa)}
      />
    </Group>
  );
}

export function LeakInputs({ form }) {
  const isDetected = useInput(form, 'leakDetected');
  const hasLocation = useOnceFilled(form, 'leakLocation');
  const wasResolved = form.record.leakDetected && form.record.leakResolved;
  return (
    <Group>
      <Input
        name="leakDetected"
        label="Leak detected"
        as={CheckField}
        onChanged={(isOn) => form.fill('leakResolved', isOn && wasResolved)}
      />
      {(isDetected || hasLocation) && <Input name="leakLocation" label="Leak location" />}
      {isDetected && <Input name="leakResolved" label="Resolved" as={CheckField} />}
    </Group>
  );
}
