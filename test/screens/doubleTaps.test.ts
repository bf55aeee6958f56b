import { doublePress } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { COAT } from '../support/wardrobeFixture';
import { editItem, getScreenTitle, pressEach } from './support/flows';
import { performWrite, prepareWrite, readOutcome, WRITES } from './support/writes';

test.each(WRITES)('$name takes effect once on a double tap', async write => {
  const services = await prepareWrite(write);
  await performWrite(write, { isDoubleTap: true });
  expect(await readOutcome(services, write)).toBe(write.expected);
  expect(services.logError).not.toHaveBeenCalled();
});

test('a double tap on Save closes only the form', async () => {
  await renderApp({ items: [COAT] });
  await editItem('Wool coat');
  await doublePress('Save');
  expect(getScreenTitle()).toBe('Wool coat');
});

test.each([
  ['Back', ['Stats', /^Wool coat · /, 'Make share card'], 'Wool coat'],
  ['Cancel', ['Stats', /^Wool coat · /, 'Edit'], 'Wool coat'],
  ['Back', ['Calendar'], 'Wardrobe'],
])('a double tap on %s after %p closes one screen', async (label, labels, expectedTitle) => {
  await renderApp({ items: [COAT] });
  await pressEach(...labels);
  await doublePress(label);
  expect(getScreenTitle()).toBe(expectedTitle);
});
