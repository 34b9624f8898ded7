import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { OpenerField } from '../../../components/fields/Field';
import { selectRecord, selectSettings } from '../../../redux/selectors/workshop';
import { PICKABLE } from './pickable';
import { openPicker } from './picking';

/** A form's reference to a record of `collection`, chosen on the picker screen. */
export function RecordField({ collection, projectId, value, onChange, onChosen, ...field }) {
  const navigation = useNavigation();
  const record = useSelector((state) => selectRecord(state, collection, value || null));
  const settings = useSelector(selectSettings);
  const [text, detail] = record ? PICKABLE[collection].describe(record, settings) : [];

  function choose(id) {
    if (id === value) return;
    onChange(id);
    onChosen?.(id);
  }

  const { label, error, hint, ref } = field;
  return (
    <OpenerField
      {...{ label, error, hint, ref, text, detail }}
      icon="next"
      placeholder="None"
      onOpen={() => openPicker(navigation, { collection, projectId, chosenId: value }, choose)}
      onClear={() => choose('')}
    />
  );
}
