import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useFeedback } from '../Feedback';
import { OpenerField } from './Field';

export function DateField({ kind, value, onChange, onBlur, isClearable, ...field }) {
  const { mode, toDate, fromDate, format } = kind;
  const { showFailure } = useFeedback();

  const openDialog = (dialogMode, start, onSet) =>
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: start,
      positiveButton: { label: 'Set' },
      onValueChange: (event, date) => onSet(date),
      onDismiss: onBlur,
      onError: () => showFailure('The date picker could not open. Try again.'),
    });

  function set(date) {
    onChange(fromDate(date));
    onBlur();
  }

  // Android has no dialog for both, so the time follows the day.
  const open = () =>
    openDialog('date', value ? toDate(value) : new Date(), (day) =>
      mode === 'datetime' ? openDialog('time', day, set) : set(day),
    );

  return (
    <OpenerField
      {...field}
      icon="calendar"
      placeholder="Not set"
      text={value && format(value)}
      onOpen={open}
      onClear={isClearable && (() => onChange(''))}
    />
  );
}
