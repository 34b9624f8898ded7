import { useSelector } from 'react-redux';
import { HARDWARE_TYPES } from '../../redux/rules/records/vocabulary';
import { hardwareRating } from '../../redux/rules/trade/library';
import { selectRecord } from '../../redux/selectors/workshop';
import { LibraryDetail } from '../shared/library/LibraryDetail';
import { DeletedScreen } from '../shared/frames';

export function HardwareDetailScreen({ route }) {
  const item = useSelector((state) => selectRecord(state, 'hardware', route.params.id));
  if (!item) return <DeletedScreen title="Hardware item" />;
  return (
    <LibraryDetail
      collection="hardware"
      item={item}
      title="Hardware item"
      formScreen="HardwareForm"
      facts={{ Type: HARDWARE_TYPES[item.type], Rating: hardwareRating(item) }}
    />
  );
}
