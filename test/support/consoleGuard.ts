import { format } from 'node:util';

const messages = [];

/** Returns the warnings and errors since the last call, which then no longer fail the test. */
export function takeConsoleMessages() {
  return messages.splice(0);
}

/** Makes each `console.warn` and `console.error` fail the running test. */
export function installConsoleGuard() {
  console.warn = console.error = (...values) => {
    messages.push(format(...values));
  };
  afterEach(() => {
    expect(takeConsoleMessages()).toEqual([]);
  });
}
