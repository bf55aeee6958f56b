import { act, fireEvent } from '@testing-library/react-native';
import { dumpTables } from '../db/support/testDatabase';
import { advanceTime, getControl, press, queryControl, waitForControl } from '../support/actions';
import { renderApp } from '../support/renderApp';
import {
  addWear,
  countRows,
  getRowLabel,
  listRowNames,
  openItem,
} from '../support/wardrobeActions';
import { COAT, OFFICE, TEE } from '../support/wardrobeFixture';
import { pressEach, TOAST_DURATION_MS } from './support/flows';

const WARDROBE = { items: [COAT, TEE], outfits: [OFFICE] };

test.each([
  ['a wear', ['+1 wear: Tee']],
  ['an outfit log', ['Outfits', 'Log outfit: Office']],
  ['a logged day', [/Log today$/, /^Tee · /, /^Wool coat · /, 'Log 2 items']],
])('undoing %s restores every table', async (_name, labels) => {
  const { database } = await renderApp(WARDROBE);
  const tables = await dumpTables(database.db);
  await pressEach(...labels, 'Undo');
  expect(await dumpTables(database.db)).toEqual(tables);
});

test('Undo removes only the wear of the newest toast, and cannot be repeated', async () => {
  await renderApp(WARDROBE);
  await addWear('Tee');
  await addWear('Wool coat');
  await press('Undo');
  expect(getRowLabel('Tee')).toContain('5 wears');
  expect(getRowLabel('Wool coat')).toContain('2 wears');
  expect(queryControl('Undo')).toBeNull();
});

test('a tap that lands on Undo as the toast appears does not undo the wear', async () => {
  await renderApp(WARDROBE);
  await addWear('Tee');
  fireEvent.press(getControl('Undo'));
  await advanceTime();
  expect(getRowLabel('Tee')).toContain('5 wears');
});

test('Undo ends after 5 s and leaves the wear', async () => {
  await renderApp(WARDROBE);
  await addWear('Tee');
  await advanceTime(TOAST_DURATION_MS);
  expect(queryControl('Undo')).toBeNull();
  expect(getRowLabel('Tee')).toContain('5 wears');
});

test('a newer toast gets its own 5 s', async () => {
  await renderApp(WARDROBE);
  await addWear('Tee');
  await advanceTime(4000);
  await addWear('Wool coat');
  await advanceTime(4000);
  expect(getControl('Undo')).toBeOnTheScreen();
});

test('Undo does nothing when it arrives just after the deletion of its item', async () => {
  const services = await renderApp(WARDROBE);
  await openItem('Tee');
  await pressEach('Log wear', 'Delete item');
  const undoButton = await waitForControl('Undo');
  fireEvent.press(getControl('Delete'));
  await act(async () => {
    await Promise.resolve();
    fireEvent.press(undoButton);
  });
  await advanceTime();
  expect(listRowNames()).toEqual(['Wool coat']);
  expect(await countRows(services, 'wears')).toBe(COAT.wornOn.length);
  expect(services.logError).not.toHaveBeenCalled();
});

test('deleting the item withdraws Undo', async () => {
  await renderApp(WARDROBE);
  await openItem('Tee');
  await pressEach('Log wear', 'Delete item', 'Delete');
  expect(queryControl('Undo')).toBeNull();
});
