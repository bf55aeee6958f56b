import type { Clock } from '../services';
import { toSystemDay } from './systemTimeZone';

export const clock: Clock = {
  getTimestamp: () => new Date().toISOString(),
  getToday: () => toSystemDay(new Date()),
};
