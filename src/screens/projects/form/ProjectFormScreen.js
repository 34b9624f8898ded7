import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useFeedback } from '../../../components/Feedback';
import { Facts } from '../../../components/Section';
import { DateField } from '../../../components/fields/DateField';
import { Group } from '../../../components/layout';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { saveProject } from '../../../redux/commands/projects';
import { DAY_KIND } from '../../../redux/rules/format/dates';
import { formatTotal } from '../../../redux/rules/format/units';
import { projectForm } from '../../../redux/rules/input/projectForm';
import { lengthOf } from '../../../redux/rules/trade/segments';
import { ratingChanges } from '../../../redux/rules/trade/transformerEdits';
import { selectSegmentsOf } from '../../../redux/selectors/projectDetail';
import { selectSettings } from '../../../redux/selectors/workshop';
import { FormScreen } from '../../shared/forms/FormScreen';
import { Input, NotesInput } from '../../shared/forms/Input';
import { TransformerList } from './TransformerList';

export function ProjectFormScreen({ navigation, route }) {
  const { projectId, focus, number } = route.params ?? {};
  const store = useStore();
  const { ask } = useFeedback();
  const settings = useSelector(selectSettings);
  const [segments] = useState(() => selectSegmentsOf(store.getState(), projectId));
  const form = useRecordForm({ collection: 'projects', key: projectId }, (project) =>
    projectForm(project, number),
  );
  const { id, isNew, record } = form;

  async function toCommand(fields) {
    const changes = record.status === 'active' ? [] : ratingChanges(record, fields.transformers);
    const how =
      changes.length === 0 ||
      (await ask({
        title: 'Was the transformer replaced?',
        message: `${changes.join('\n')}\n\nThis sign is ${record.status}. Replaced on site logs a repair today, which keeps the old rating on record.`,
        actions: [
          { label: 'Replaced on site', value: 'repair', kind: 'primary' },
          { label: 'Correct the record', value: 'correction' },
        ],
      }));
    return how && saveProject({ id, isNew, isRepair: how === 'repair', fields });
  }

  return (
    <FormScreen
      title={isNew ? 'New project' : 'Edit project'}
      {...{ form, toCommand }}
      onSaved={isNew ? () => navigation.replace('ProjectDetail', { id }) : undefined}
    >
      <Group>
        <Input
          name="name"
          label="Name"
          autoFocus={isNew}
          onNext={() => form.setFocus('clientLocation')}
        />
        <Input name="clientLocation" label="Client location" autoCapitalize="words" />
        <Input
          name="installDate"
          label="Installation date"
          as={DateField}
          kind={DAY_KIND}
          isClearable
        />
      </Group>
      <TransformerList {...{ form, segments }} focus={`transformers.${number - 1}.${focus}`} />
      <Group>
        <Facts
          facts={{ 'Total tube length, from segments': formatTotal(lengthOf(segments), settings) }}
        />
      </Group>
      <NotesInput />
    </FormScreen>
  );
}
