import { useSelector } from 'react-redux';
import { useLiveFields, useOpenedRecord, useRecordForm } from '../../hooks/useRecordForm';
import { linkHardware, unlinkHardware } from '../../redux/commands/library';
import { linkKey } from '../../redux/rules/records/collections';
import { choiceCodec, numberCodec } from '../../redux/rules/input/forms';
import { quoted } from '../../redux/rules/format/text';
import { selectRecord } from '../../redux/selectors/workshop';
import { FormScreen } from '../shared/forms/FormScreen';
import { Input } from '../shared/forms/Input';
import { RecordField } from '../shared/forms/RecordField';

const CODECS = { hardwareId: choiceCodec, quantity: numberCodec() };

export function HardwareLinkScreen({ route }) {
  const { projectId, hardwareId } = route.params;
  const key = hardwareId && linkKey({ projectId, hardwareId });
  const opened = useOpenedRecord('projectHardware', key, () => ({ quantity: 1 }));
  const form = useRecordForm(opened, CODECS);
  const chosenId = useLiveFields(form).hardwareId;
  const otherLink = useSelector(
    (state) =>
      chosenId !== hardwareId &&
      selectRecord(state, 'projectHardware', linkKey({ projectId, hardwareId: chosenId })),
  );

  const linked = useSelector((state) => selectRecord(state, 'hardware', hardwareId));

  const removal = linked && {
    label: 'Unlink',
    confirmLabel: 'Unlink hardware',
    question: {
      title: `Unlink ${quoted(linked.name)}?`,
      message: 'The item stays in the library.',
    },
    command: unlinkHardware({ projectId, hardwareId }),
  };

  return (
    <FormScreen
      title={opened.isNew ? 'Link hardware' : 'Edit link'}
      form={form}
      toCommand={(fields) => linkHardware({ projectId, ...fields, replaces: hardwareId })}
      removal={removal}
    >
      <Input name="hardwareId" label="Hardware" as={RecordField} collection="hardware" />
      <Input
        name="quantity"
        label="Quantity"
        keyboard="whole"
        preset={CODECS.quantity.show((otherLink || opened.record).quantity)}
        warning={
          otherLink && `Already linked, quantity ${otherLink.quantity}. Saving replaces that.`
        }
      />
    </FormScreen>
  );
}
