import { Facts } from '../../../components/Section';
import { DateField } from '../../../components/fields/DateField';
import { useOpenedRecord, useRecordForm } from '../../../hooks/useRecordForm';
import { saveProject } from '../../../redux/commands/projects';
import { DAY_KIND } from '../../../redux/rules/format/dates';
import { choiceCodec, numberCodec, textCodec } from '../../../redux/rules/input/forms';
import { formatFeet } from '../../../redux/rules/format/units';
import { FormScreen } from '../../shared/forms/FormScreen';
import { Input, NotesInput } from '../../shared/forms/Input';
import { PowerInputs } from './PowerInputs';

const CODECS = {
  name: textCodec,
  clientLocation: textCodec,
  installDate: choiceCodec,
  transformerKv: numberCodec('kV'),
  transformerMa: numberCodec('mA'),
  estimatedLoadMa: numberCodec('mA'),
  transformerMaxFt: numberCodec('ft'),
  notes: textCodec,
};

export function ProjectFormScreen({ navigation, route }) {
  const { projectId, focus } = route.params ?? {};
  const opened = useOpenedRecord('projects', projectId);
  const { id, isNew, record } = opened;
  const form = useRecordForm(opened, CODECS);

  return (
    <FormScreen
      title={isNew ? 'New project' : 'Edit project'}
      form={form}
      toCommand={(fields) => saveProject({ id, isNew, fields })}
      onSaved={isNew ? () => navigation.replace('ProjectDetail', { id }) : undefined}
    >
      <Input name="name" label="Name" autoFocus={isNew} />
      <Input name="clientLocation" label="Client location" autoCapitalize="words" />
      <Input
        name="installDate"
        label="Installation date"
        as={DateField}
        kind={DAY_KIND}
        isClearable
      />
      <PowerInputs form={form} project={record} focus={focus} />
      <Facts
        facts={{ 'Total tube length, from segments': formatFeet(record.totalLengthFt ?? 0) }}
      />
      <NotesInput />
    </FormScreen>
  );
}
