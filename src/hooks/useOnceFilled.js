import { useState } from 'react';
import { useWatch } from 'react-hook-form';

/** True once any of these inputs has held a value, so that emptying one does not take it away. */
export function useOnceFilled(...names) {
  const isFilled = useWatch({ name: names }).some(Boolean);
  const [wasFilled, setWasFilled] = useState(isFilled);
  if (isFilled && !wasFilled) setWasFilled(true);
  return wasFilled;
}
