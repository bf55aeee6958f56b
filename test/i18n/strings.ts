import { en } from '../../src/i18n/en';

function flattenStrings(node, path = []) {
  return typeof node === 'string'
    ? [{ key: path.join('.'), text: node }]
    : Object.entries(node).flatMap(([name, child]) => flattenStrings(child, [...path, name]));
}

/** Every string of the app, with its dotted key. */
export const STRINGS = flattenStrings(en);
