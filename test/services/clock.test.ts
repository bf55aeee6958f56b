import { nativeLocalize } from './support/nativeModules';
import { toDay } from '../../src/modules/dates/day';
import { clock } from '../../src/services/native/clock';

const NOW = '2026-12-31T20:30:00.000Z';

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

test('getTimestamp returns the current UTC instant', () => {
  expect(clock.getTimestamp()).toBe(NOW);
});

test('getToday follows a change of the system time zone', () => {
  nativeLocalize.getTimeZone.mockReturnValue('America/Los_Angeles');
  expect(clock.getToday()).toBe('2026-12-31');
  nativeLocalize.getTimeZone.mockReturnValue('Asia/Tokyo');
  expect(clock.getToday()).toBe('2027-01-01');
});

test('getToday changes at midnight in the system time zone', () => {
  nativeLocalize.getTimeZone.mockReturnValue('Asia/Kolkata');
  jest.setSystemTime(new Date('2026-03-04T18:29:59Z'));
  expect(clock.getToday()).toBe('2026-03-04');
  jest.advanceTimersByTime(1000);
  expect(clock.getToday()).toBe('2026-03-05');
});

test("getToday uses the engine's time zone when Intl rejects the identifier", () => {
  nativeLocalize.getTimeZone.mockReturnValue('GMT+05:00');
  expect(clock.getToday()).toBe(toDay(NOW));
});
