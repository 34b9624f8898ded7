import { useState } from 'react';
import { useInput } from './useRecordForm';

/** True once an input has held a value, so that emptying it does not take it away. */
export function useOnceFilled(form, name) {
  const isFilled = Boolean(useInput(form, name));
  const [wasFilled, setWasFilled] = useState(isFilled);
  if (isFilled && !wasFilled) setWasFilled(true);
  return wasFilled;
}
