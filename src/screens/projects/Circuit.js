import { WarningChips } from '../../components/Chip';
import { NumberMark } from '../../components/NumberMark';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { Row, Spread, Wrap } from '../../components/layout';
import { stripOf } from '../../redux/rules/trade/power';
import { formatRating } from '../../redux/rules/trade/transformers';

export const Warning = (props) => <Text variant="label" tone="warning" {...props} />;

/** A transformer's rating, footage, strip and chips. Its children stand beside the chips. */
export function Circuit({ circuit, isNumbered, isInDoubt, children }) {
  const { number, transformer, footage, warnings } = circuit;
  const isWarning = Boolean(footage.isOver || transformer.maxFtUnchecked || isInDoubt);
  return (
    <>
      <Spread>
        <Row>
          {isNumbered && <NumberMark number={number} />}
          <Text variant="strong">{formatRating(transformer) || 'No rating'}</Text>
        </Row>
        <Text variant="strong" tone={isWarning ? 'warning' : 'text'} figures>
          {footage.figures}
        </Text>
      </Spread>
      <Strip {...stripOf(circuit)} isWarning={isWarning} />
      <Spread>
        {children}
        {warnings.length > 0 && (
          <Wrap>
            <WarningChips labels={warnings} />
          </Wrap>
        )}
      </Spread>
    </>
  );
}
