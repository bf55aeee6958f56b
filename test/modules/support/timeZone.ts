import { runInThisContext } from 'node:vm';

export const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Santiago',
  'UTC',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

// Jest gives tests a copy of `process.env`. Only assigning to the original resets V8's time zone.
const hostEnvironment = runInThisContext('process').env;
const initialTimeZone = hostEnvironment.TZ;

export function setTimeZone(timeZone) {
  hostEnvironment.TZ = timeZone;
}

export function resetTimeZone() {
  if (initialTimeZone === undefined) {
    delete hostEnvironment.TZ;
  } else {
    setTimeZone(initialTimeZone);
  }
}
