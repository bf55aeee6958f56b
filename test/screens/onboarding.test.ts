import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BRITISH_LOCALE } from '../fakes/fakeServices';
import { getControl, press, typeText } from '../support/actions';
import { navigateBack } from '../support/deviceActions';
import { relaunchApp, renderFreshInstall } from '../support/renderApp';
import { addWear, countRows, getRowLabel } from '../support/wardrobeActions';
import { pressEach } from './support/flows';

const SWISS_LOCALE = { languageTag: 'de-CH', countryCode: 'CH', currencyCode: 'CHF' };

async function openLastPanel(locale?) {
  const services = await renderFreshInstall(locale);
  await pressEach('Next', 'Next');
  return services;
}

test("Next and the platform's Back move through three panels", async () => {
  await openLastPanel();
  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  await (Platform.OS === 'android' ? navigateBack() : press('Back'));
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test('the practice wear lowers the example and stores nothing', async () => {
  const services = await renderFreshInstall();
  await pressEach('Next', '+1 wear');
  expect(screen.getByLabelText('£60.00')).toBeOnTheScreen();
  expect(await countRows(services, 'wears')).toBe(0);
});

test('the currency defaults to that of the device', async () => {
  await openLastPanel(SWISS_LOCALE);
  expect(getControl('CHF')).toBeChecked();
});

test('Skip keeps the currency of the device, even if the device later changes', async () => {
  const services = await renderFreshInstall(SWISS_LOCALE);
  await press('Skip');
  await relaunchApp({ ...services, locale: BRITISH_LOCALE });
  await press('Settings');
  expect(getControl(/^Currency · CHF/)).toBeOnTheScreen();
});

test('a currency found by search prices the first item', async () => {
  await openLastPanel();
  await press('More…');
  await typeText('Search currencies', 'rupee');
  await pressEach(/^Indian Rupee/, 'Add first item');
  await typeText('Price', '900');
  await typeText('Name', 'Kurta');
  await press('Save');
  await addWear('Kurta');
  expect(getRowLabel('Kurta')).toContain('₹900.00 per wear');
});

test('cancelling the first item leads to the empty Wardrobe', async () => {
  await openLastPanel();
  await pressEach('Add first item', 'Cancel');
  expect(screen.getByText('Add one item to start')).toBeOnTheScreen();
});

test('onboarding shows again after a relaunch until it is finished', async () => {
  const services = await openLastPanel();
  await press('EUR €');
  await relaunchApp(services);
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});
