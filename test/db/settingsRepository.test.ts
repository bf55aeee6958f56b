import { getSettings, updateSettings } from '../../src/db/settingsRepository';
import { createWardrobe, DEFAULT_SETTINGS } from '../modules/support/records';
import { openDatabase, openPopulatedDatabase, verifyOpenedDatabases } from './support/testDatabase';

afterEach(verifyOpenedDatabases);

test('a new installation has the default settings', async () => {
  const { db } = await openDatabase();

  expect(await getSettings(db, DEFAULT_SETTINGS)).toEqual(DEFAULT_SETTINGS);
});

test('a change keeps the other stored settings', async () => {
  const { db } = await openPopulatedDatabase();

  await updateSettings(db, DEFAULT_SETTINGS, { hapticsOn: true });

  expect(await getSettings(db, DEFAULT_SETTINGS)).toEqual({
    ...createWardrobe().settings,
    hapticsOn: true,
  });
});

test('two overlapping changes are both kept', async () => {
  const { db } = await openDatabase();

  await Promise.all([
    updateSettings(db, DEFAULT_SETTINGS, { currencyCode: 'JPY' }),
    updateSettings(db, DEFAULT_SETTINGS, { appearance: 'dark' }),
  ]);

  expect(await getSettings(db, DEFAULT_SETTINGS)).toMatchObject({
    currencyCode: 'JPY',
    appearance: 'dark',
  });
});
