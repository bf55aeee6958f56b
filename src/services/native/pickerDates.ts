import type { DateRequest } from '../services';
import { toSystemInstant } from './systemTimeZone';

/** Converts a request to the picker's props. iOS requires `value` to be within the limit. */
export function toPickerDates({ value, maximumDay }: DateRequest) {
  if (maximumDay === undefined) {
    return { value: toSystemInstant(value) };
  }
  return {
    value: toSystemInstant(value > maximumDay ? maximumDay : value),
    maximumDate: toSystemInstant(maximumDay),
  };
}
