import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { LinkButton } from '../../../components/Button';
import { useFeedback } from '../../../components/Feedback';
import { Text } from '../../../components/Text';
import { Cell, Fill, Group, Row, Wrap } from '../../../components/layout';
import { counted } from '../../../redux/rules/format/text';
import { formatTotal } from '../../../redux/rules/format/units';
import { mismatchesOf, unrecordedTransformers } from '../../../redux/rules/trade/hardwareMatch';
import { circuitsOf, footageSum } from '../../../redux/rules/trade/power';
import { lengthOf } from '../../../redux/rules/trade/segments';
import { latestMeasured } from '../../../redux/rules/trade/service';
import { transformerName } from '../../../redux/rules/trade/transformers';
import { selectSettings } from '../../../redux/selectors/workshop';
import { Warning } from '../Circuit';
import { TransformerCell } from './TransformerCell';

const HELP =
  'Footage is what overloads a neon transformer, so it stands against the maximum on the maker’s chart. Headroom compares your estimated load with the nameplate mA, which is the short-circuit current. Neither replaces a test of the finished sign.';

const styles = StyleSheet.create({ foot: { paddingVertical: 0 } });

/** `onEdit(field, number)` opens the project's form on that field of that transformer. */
export function PowerCard({ detail, onEdit }) {
  const { ask } = useFeedback();
  const settings = useSelector(selectSettings);
  const circuits = circuitsOf(detail);
  const isOnly = circuits.length === 1;
  const doubt = unrecordedTransformers(detail);

  function explain() {
    const sums = circuits.map(
      ({ number, segments }) =>
        `${isOnly ? 'Footage' : transformerName(number)}: ${footageSum(segments)}.`,
    );
    ask({
      title: 'About these figures',
      message: [...sums, HELP].join('\n\n'),
      cancelLabel: 'Close',
    });
  }

  return (
    <Group>
      {circuits.map((circuit) => (
        <TransformerCell
          key={circuit.number}
          {...{ circuit, isOnly, onEdit }}
          projectId={detail.project.id}
          measured={latestMeasured(detail.entries, circuit, isOnly)}
          isInDoubt={Boolean(doubt)}
        />
      ))}
      {doubt && (
        <Cell>
          <Warning>{doubt}</Warning>
          <Wrap>
            <LinkButton
              label="Add transformer"
              onPress={() => onEdit('transformerKv', circuits.length + 1)}
            />
          </Wrap>
        </Cell>
      )}
      {mismatchesOf(detail).map(({ message }, i) => (
        <Cell key={i}>
          <Warning>{message}</Warning>
        </Cell>
      ))}
      <Cell style={styles.foot}>
        <Row>
          <Fill>
            <Text variant="small" tone="muted">
              Total tube length{' '}
              <Text variant="small">{formatTotal(lengthOf(detail.segments), settings)}</Text>
              {` · ${counted(detail.project.sectionCount, 'section')}`}
            </Text>
          </Fill>
          <LinkButton label="About these figures" text="About" onPress={explain} />
        </Row>
      </Cell>
    </Group>
  );
}
