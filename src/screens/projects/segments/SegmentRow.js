import { useNavigation } from '@react-navigation/native';
import { ListRow, RowLine } from '../../../components/ListRow';
import { NumberMark } from '../../../components/NumberMark';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { joinParts } from '../../../redux/rules/format/text';
import { formatFeet } from '../../../redux/rules/format/units';
import { tubeName } from '../../../redux/rules/trade/library';
import { swatchOf } from '../../../redux/rules/trade/swatches';

/** `mark` is the number of its transformer, where the sign has several. */
export function SegmentRow({ id, projectId, label, lengthFt, sectionNumber, tube, mark, style }) {
  const navigation = useNavigation();
  const open = (screen) => () => navigation.navigate(screen, { id, projectId });
  return (
    <ListRow
      title={label}
      end={
        <>
          <Text variant="figure">{formatFeet(lengthFt)}</Text>
          {mark && <NumberMark number={mark} />}
        </>
      }
      style={style}
      onPress={open('SegmentForm')}
      onLongPress={open('Reorder')}
    >
      <RowLine
        before={tube && <Swatch name={swatchOf(tube)} />}
        text={joinParts(tube ? tubeName(tube) : 'No tube', `Electrode pair ${sectionNumber}`)}
      />
    </ListRow>
  );
}
