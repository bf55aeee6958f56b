import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { STRINGS } from './strings';

const SOURCE_DIRECTORY = join(__dirname, '../../src');

const source = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter(path => /\.tsx?$/.test(path) && !path.startsWith('i18n'))
  .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
  .join('\n');
const sourceWords = new Set(source.match(/\w+/g));

/** One pattern for each template literal such as `items.categories.${category}`. */
const computedKeyPatterns = source
  .match(/`\w+\.[\w.]*\$\{[^`]*`/g)
  .map(literal => new RegExp(`^${literal.slice(1, -1).replace(/\$\{.*?\}/g, '(\\w+)')}$`));

/** A computed key counts as used if the source also names each of its variable segments. */
function isKeyUsed(key) {
  return (
    source.includes(`'${key}'`) ||
    computedKeyPatterns.some(pattern =>
      pattern
        .exec(key)
        ?.slice(1)
        .every(segment => sourceWords.has(segment)),
    )
  );
}

test('every string key is used', () => {
  const keys = STRINGS.map(({ key }) => key.replace(/_(zero|one|other)$/, ''));
  expect(keys.filter(key => !isKeyUsed(key))).toEqual([]);
});
