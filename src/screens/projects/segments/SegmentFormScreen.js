import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { Group } from '../../../components/layout';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { deleteSegment, saveSegment } from '../../../redux/commands/segments';
import { quoted } from '../../../redux/rules/format/text';
import { formatFeet } from '../../../redux/rules/format/units';
import { segmentForm } from '../../../redux/rules/input/segmentForm';
import { proposedSegment } from '../../../redux/rules/trade/segments';
import { selectBuild, selectSegmentsOf } from '../../../redux/selectors/projectDetail';
import { selectLengthUnit, selectSettings } from '../../../redux/selectors/workshop';
import { lengthUnitUsed } from '../../../redux/workshopSlice';
import { FormScreen } from '../../shared/forms/FormScreen';
import { Input, NotesInput } from '../../shared/forms/Input';
import { RecordField } from '../../shared/forms/RecordField';
import { DeletedScreen } from '../../shared/frames';
import { HardwareInput, LengthInput, LiveCircuit, TransformerInput } from './SegmentInputs';

const removalOf = ({ id, label }) => ({
  label: 'Delete',
  confirmLabel: 'Delete segment',
  question: {
    title: `Delete ${quoted(label)}?`,
    message: 'Its service entries stay with the project.',
  },
  command: deleteSegment({ id }),
});

export function SegmentFormScreen({ route }) {
  const { projectId, id: key } = route.params;
  const store = useStore();
  const dispatch = useDispatch();
  const build = useSelector((state) => selectBuild(state, projectId));
  const [lastSaved, setLastSaved] = useState('');
  const blank = (state) => proposedSegment(selectSegmentsOf(state, projectId));
  const form = useRecordForm({ collection: 'segments', key, blank }, (segment, state) =>
    segmentForm(
      segment,
      selectSegmentsOf(state, projectId),
      selectLengthUnit(state, key ? null : projectId),
    ),
  );
  const { id, isNew } = form;

  function toCommand(fields) {
    const setting = selectSettings(store.getState()).segmentEntryUnit;
    if (isNew) dispatch(lengthUnitUsed({ projectId, setting, unit: form.getValues('unit') }));
    return saveSegment({ id, isNew, projectId, fields });
  }

  function startNext({ label, lengthFt }) {
    setLastSaved(`Saved ${quoted(label)}, ${formatFeet(lengthFt)}`);
    form.startNext(blank(store.getState()));
    form.setFocus('label');
    return true;
  }

  if (!build) return <DeletedScreen title="Segment" />;
  return (
    <FormScreen
      title={isNew ? 'New segment' : 'Edit segment'}
      {...{ form, toCommand }}
      onNext={isNew && startNext}
      isSpare={form.isNext}
      removal={!isNew && removalOf(form.record)}
    >
      <LiveCircuit {...{ form, build, lastSaved }} />
      <Group>
        <Input
          name="label"
          label="Label"
          autoFocus={isNew}
          autoCorrect={false}
          onNext={() => form.setFocus('lengthFt')}
        />
        <LengthInput form={form} />
      </Group>
      <Group>
        <Input name="tubeId" label="Tube" as={RecordField} collection="tubes" />
        <HardwareInput {...{ form, build }} />
        <Input
          name="sectionNumber"
          label="Section number"
          keyboard="whole"
          hint="One for each pair of electrodes."
        />
        <TransformerInput {...{ form, build }} />
      </Group>
      <NotesInput />
    </FormScreen>
  );
}
