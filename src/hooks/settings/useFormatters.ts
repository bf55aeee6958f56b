import { createContext, useContext } from 'react';
import { createFormatters } from '../../modules/locale/formatters';
import type { Formatters } from '../../modules/locale/formatters';

export const FormattersContext = createContext(createFormatters('en-US', 'USD'));

/** Returns the formatters for the device's locale and the chosen currency. */
export function useFormatters(): Formatters {
  return useContext(FormattersContext);
}
