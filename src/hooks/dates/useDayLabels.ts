import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../modules/dates/day';
import type { Day } from '../../modules/dates/day';
import { useFormatters } from '../settings/useFormatters';
import { useToday } from './useToday';

export function useDayLabels() {
  const { t } = useTranslation();
  const { formatDate, formatWeekdayDate } = useFormatters();
  const today = useToday();

  function getRelativeName(day: Day) {
    return (['today', 'yesterday'] as const)[countDaysBetween(day, today)];
  }

  function formatCalendarDate(day: Day): string {
    const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
    return isCurrentYear ? formatWeekdayDate(day) : formatDate(day);
  }

  return {
    /** "Today", "Yesterday", "Fri 15 Jan" or "15 Jan 2025". */
    formatDayLabel(day: Day): string {
      const relativeName = getRelativeName(day);
      return relativeName ? t(`wears.day.${relativeName}`) : formatCalendarDate(day);
    },
    /** Returns undefined when there is no last wear. */
    formatLastWorn(day: Day | null): string | undefined {
      if (day === null) {
        return undefined;
      }
      return t(`wears.lastWorn.${getRelativeName(day) ?? 'date'}`, {
        date: formatCalendarDate(day),
      });
    },
  };
}
