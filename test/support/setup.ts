import initSqlJs from 'sql.js';
import { installConsoleGuard } from './consoleGuard';

installConsoleGuard();

// sql.js captures TextDecoder when it starts, so it must start before the deletions below.
const sqlJsStartup = initSqlJs();
beforeAll(() => sqlJsStartup);

const FEATURES_MISSING_FROM_HERMES = [
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat']],
  [Intl, ['Segmenter', 'supportedValuesOf']],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [globalThis, ['structuredClone', 'TextDecoder']],
];

for (const [owner, propertyNames] of FEATURES_MISSING_FROM_HERMES) {
  for (const propertyName of propertyNames) {
    delete owner[propertyName];
  }
}

const networkCall = jest.fn(() => {
  throw new Error('The app must not use the network.');
});
Object.assign(globalThis, {
  fetch: networkCall,
  XMLHttpRequest: networkCall,
  WebSocket: networkCall,
});

afterEach(() => {
  expect(networkCall).not.toHaveBeenCalled();
});
