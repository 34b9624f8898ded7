import { useSelector } from 'react-redux';
import { Swatch } from '../../components/Swatch';
import { swatchOf } from '../../redux/rules/trade/swatches';
import { GASES } from '../../redux/rules/records/vocabulary';
import { formatAmount } from '../../redux/rules/format/numbers';
import { counted, joinParts } from '../../redux/rules/format/text';
import { formatPressure } from '../../redux/rules/format/units';
import { selectEntryCountOfTube } from '../../redux/selectors/service';
import { selectRecord, selectSettings } from '../../redux/selectors/workshop';
import { LibraryDetail } from '../shared/library/LibraryDetail';
import { DeletedScreen } from '../shared/frames';

function describeLostLinks(state, id) {
  const count = selectEntryCountOfTube(state, id);
  return count > 0
    ? `No project uses it. ${counted(count, 'service entry')} will lose the link to it.`
    : null;
}

export function TubeDetailScreen({ route }) {
  const { id } = route.params;
  const tube = useSelector((state) => selectRecord(state, 'tubes', id));
  const { pressureUnit } = useSelector(selectSettings);
  if (!tube) return <DeletedScreen title="Tube" />;
  return (
    <LibraryDetail
      collection="tubes"
      item={tube}
      title="Tube"
      mark={<Swatch name={swatchOf(tube)} size="large" />}
      formScreen="TubeForm"
      facts={{
        Manufacturer: tube.manufacturer,
        'Product code': tube.productCode,
        Diameter: formatAmount(tube.diameterMm, 'mm'),
        Gas: joinParts(GASES[tube.gas], tube.gasNote),
        'Fill pressure': tube.pressureTorr && formatPressure(tube.pressureTorr, pressureUnit),
        Coating: tube.coating,
      }}
      ifDeleted={(state) => describeLostLinks(state, id)}
    />
  );
}
