import dayjs from 'dayjs';

/** A local calendar date, `yyyy-mm-dd`. Days compare correctly as strings. */
export type Day = string;
/** A calendar month, `yyyy-mm`. */
export type Month = string;

const DAY_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the local calendar date of `instant`, a `Date` or an ISO timestamp. */
export function toDay(instant: Date | string): Day {
  return dayjs(instant).format(DAY_FORMAT);
}

export function toUtcMidnight(day: Day): Date {
  return new Date(`${day}T00:00:00Z`);
}

export function addDays(day: Day, dayCount: number): Day {
  return dayjs(day).add(dayCount, 'day').format(DAY_FORMAT);
}

export function countDaysBetween(startDay: Day, endDay: Day): number {
  const milliseconds = toUtcMidnight(endDay).getTime() - toUtcMidnight(startDay).getTime();
  return milliseconds / MILLISECONDS_PER_DAY;
}

export function toMonth(day: Day): Month {
  return day.slice(0, 7);
}

export function getFirstDay(month: Month): Day {
  return `${month}-01`;
}

export function getLastDay(month: Month): Day {
  return dayjs(getFirstDay(month)).endOf('month').format(DAY_FORMAT);
}

export function addMonths(month: Month, monthCount: number): Month {
  return dayjs(getFirstDay(month)).add(monthCount, 'month').format('YYYY-MM');
}
