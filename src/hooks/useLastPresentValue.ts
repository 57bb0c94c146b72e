import {useState} from 'react';

/** Keeps the subject of a sheet or dialog available while it animates out. */
export function useLastPresentValue<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
