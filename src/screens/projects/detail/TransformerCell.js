import { StyleSheet } from 'react-native';
import { LinkButton } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { Cell, Wrap } from '../../../components/layout';
import { SCALES } from '../../../components/theme';
import { useCommand } from '../../../hooks/useCommand';
import { confirmMaximum } from '../../../redux/commands/projects';
import { formatDayOf } from '../../../redux/rules/format/dates';
import { formatAmount } from '../../../redux/rules/format/numbers';
import { RECHECK } from '../../../redux/rules/trade/maximum';
import { loneLoadOf } from '../../../redux/rules/trade/power';
import { RATING_FIELDS, transformerName } from '../../../redux/rules/trade/transformers';
import { Circuit, Warning } from '../Circuit';

const styles = StyleSheet.create({
  links: { columnGap: SCALES.space.l, marginTop: -SCALES.space.s, marginBottom: -SCALES.space.m },
});

/** [field, label] for the figures that a transformer most lacks. */
function missingFigures(transformer) {
  const isBlank = (field) => transformer[field] == null;
  if (RATING_FIELDS.some(isBlank)) return [[RATING_FIELDS.find(isBlank), 'Add transformer rating']];
  return [
    ['transformerMaxFt', 'Add maximum footage'],
    ['estimatedLoadMa', 'Add estimated load'],
  ].filter(([field]) => isBlank(field));
}

function Recheck({ projectId, number, onEdit }) {
  const run = useCommand();
  return (
    <>
      <Warning>{RECHECK}</Warning>
      <Text variant="small" tone="muted">
        The transformers or the glass changed after it was entered.
      </Text>
      <Wrap style={styles.links}>
        <LinkButton
          label="Still right"
          onPress={() => run(confirmMaximum({ id: projectId, number }))}
        />
        <LinkButton
          label="Edit maximum footage"
          onPress={() => onEdit('transformerMaxFt', number)}
        />
      </Wrap>
    </>
  );
}

export function TransformerCell({ projectId, circuit, measured, isOnly, isInDoubt, onEdit }) {
  const { number, transformer, load } = circuit;
  const missing = missingFigures(transformer);
  return (
    <Cell role="group" aria-label={isOnly ? 'Power' : transformerName(number)}>
      <Circuit circuit={circuit} isNumbered={!isOnly} isInDoubt={isInDoubt}>
        <Text variant="small" tone="muted" figures>
          {load ? `${load.figures}, ` : loneLoadOf(transformer)}
          {load && (
            <Text variant="small" tone={load.isOver ? 'warning' : 'muted'} figures>
              {load.verdict}
            </Text>
          )}
        </Text>
      </Circuit>
      {measured && (
        <Text variant="small" tone="muted" figures>
          {`Measured ${formatAmount(measured.measuredMa, 'mA')} on ${formatDayOf(measured.performedAt)}`}
        </Text>
      )}
      {transformer.maxFtUnchecked ? (
        <Recheck {...{ projectId, number, onEdit }} />
      ) : (
        missing.length > 0 && (
          <Wrap style={styles.links}>
            {missing.map(([field, label]) => (
              <LinkButton key={field} label={label} onPress={() => onEdit(field, number)} />
            ))}
          </Wrap>
        )
      )}
    </Cell>
  );
}
