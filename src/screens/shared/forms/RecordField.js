import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { OpenerField } from '../../../components/fields/Field';
import { selectRecord } from '../../../redux/selectors/workshop';
import { useDescription } from '../RecordRow';
import { openPicker } from './picking';

/** A form's reference to a record of `collection`, chosen on the picker screen. */
export function RecordField({
  collection,
  projectId,
  value,
  onChange,
  label,
  error,
  warning,
  ref,
}) {
  const navigation = useNavigation();
  const record = useSelector((state) => selectRecord(state, collection, value || null));
  const description = useDescription(collection, record);
  const choose = (id) => id !== value && onChange(id);
  return (
    <OpenerField
      {...{ label, error, warning, ref }}
      {...description}
      icon="next"
      placeholder="None"
      onOpen={() => openPicker(navigation, { collection, projectId, chosenId: value }, choose)}
      onClear={() => choose('')}
    />
  );
}
