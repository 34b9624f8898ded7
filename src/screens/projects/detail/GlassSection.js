import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useFeedback } from '../../../components/Feedback';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useCommand } from '../../../hooks/useCommand';
import { changeTube } from '../../../redux/commands/segments';
import { counted } from '../../../redux/rules/format/text';
import { formatTotal } from '../../../redux/rules/format/units';
import { tubeName } from '../../../redux/rules/trade/library';
import { glassTotalsOf } from '../../../redux/rules/trade/segments';
import { selectSettings } from '../../../redux/selectors/workshop';
import { RecordRow } from '../../shared/RecordRow';
import { openPicker } from '../../shared/forms/picking';

const TUBES_SHOWN = 12;

function GlassRow({ projectId, tube, lengthFt, count, onChange }) {
  const navigation = useNavigation();
  const run = useCommand();
  const { ask } = useFeedback();
  const total = formatTotal(lengthFt, useSelector(selectSettings));

  async function changeAll(toId) {
    const done = toId !== tube.id && (await run(changeTube({ projectId, fromId: tube.id, toId })));
    if (done) onChange({ ...done.result, title: `Changed ${counted(count, 'segment')}` });
  }

  async function offer() {
    const choice = await ask({
      title: tubeName(tube),
      message: `This sign has ${total} of it, in ${counted(count, 'segment')}.`,
      actions: [
        { label: 'Change all', value: 'change', kind: 'primary' },
        { label: 'Open tube', value: 'open' },
      ],
    });
    if (choice === 'open') navigation.navigate('TubeDetail', { id: tube.id });
    if (choice === 'change')
      openPicker(navigation, { collection: 'tubes', projectId, chosenId: tube.id }, changeAll);
  }

  return (
    <RecordRow
      collection="tubes"
      record={tube}
      end={<Text variant="figure">{total}</Text>}
      onPress={offer}
    />
  );
}

export const GlassSection = ({ projectId, segments, onChange }) => (
  <Section
    title="Glass"
    first={TUBES_SHOWN}
    items={glassTotalsOf(segments)}
    renderItem={(total) => <GlassRow key={total.tube.id} {...total} {...{ projectId, onChange }} />}
  />
);
