import { useSelector } from 'react-redux';
import { Group } from '../../components/layout';
import { useInput, useRecordForm } from '../../hooks/useRecordForm';
import { linkHardware, unlinkHardware } from '../../redux/commands/library';
import { quoted } from '../../redux/rules/format/text';
import { choiceCodec, numberCodec } from '../../redux/rules/input/codecs';
import { formOn } from '../../redux/rules/input/forms';
import { linkKey } from '../../redux/rules/records/collections';
import { mismatchesOf } from '../../redux/rules/trade/hardwareMatch';
import { selectBuild } from '../../redux/selectors/projectDetail';
import { selectRecord } from '../../redux/selectors/workshop';
import { FormScreen } from '../shared/forms/FormScreen';
import { Input } from '../shared/forms/Input';
import { RecordField } from '../shared/forms/RecordField';
import { DeletedScreen } from '../shared/frames';

const CODECS = { hardwareId: choiceCodec, quantity: numberCodec() };

export function HardwareLinkScreen({ route }) {
  const { projectId = '', hardwareId } = route.params;
  const key = hardwareId && linkKey({ projectId, hardwareId });
  const form = useRecordForm(
    { collection: 'projectHardware', key, blank: () => ({ quantity: 1 }) },
    (link) => formOn('projectHardware', link, CODECS),
  );
  const chosenId = useInput(form, 'hardwareId');
  const chosen = useSelector((state) => selectRecord(state, 'hardware', chosenId));
  const linked = useSelector((state) => selectRecord(state, 'hardware', hardwareId));
  const build = useSelector((state) => selectBuild(state, projectId));
  if (!build) return <DeletedScreen title="Link hardware" />;

  const others = build.links.filter((link) => link.hardwareId !== hardwareId);
  const otherLinkTo = (id) => others.find((link) => link.hardwareId === id);
  const mismatch = mismatchesOf({
    ...build,
    segments: [],
    links: [...others, { hardware: chosen }],
  }).find((one) => one.hardwareId === chosenId);

  function proposeQuantity(id, earlierId) {
    const quantityOf = (one) => String((otherLinkTo(one) ?? form.record).quantity);
    if (form.getValues('quantity') === quantityOf(earlierId)) form.fill('quantity', quantityOf(id));
  }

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
      title={form.isNew ? 'Link hardware' : 'Edit link'}
      {...{ form, removal }}
      toCommand={(fields) => linkHardware({ projectId, ...fields, replaces: hardwareId })}
    >
      <Group>
        <Input
          name="hardwareId"
          label="Hardware"
          as={RecordField}
          collection="hardware"
          warning={mismatch?.message}
          onChanged={proposeQuantity}
        />
        <Input
          name="quantity"
          label="Quantity"
          keyboard="whole"
          warning={
            otherLinkTo(chosenId) &&
            `Already linked, quantity ${otherLinkTo(chosenId).quantity}. Saving replaces that.`
          }
        />
      </Group>
    </FormScreen>
  );
}
