import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

/** Returns `value` once it has stayed the same for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const updateValue = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);

  useEffect(() => {
    updateValue(value);
    return updateValue.cancel;
  }, [value, updateValue]);

  return debouncedValue;
}
