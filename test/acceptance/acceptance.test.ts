import { screen, within } from '@testing-library/react-native';
import { advanceTime, getControl, longPress, pickDay, press, typeText } from '../support/actions';
import { relaunchApp, renderApp, renderFreshInstall } from '../support/renderApp';
import {
  addWear,
  countRows,
  fillNewItem,
  getRow,
  getRowLabel,
  listRowNames,
  openItem,
  sortBy,
} from '../support/wardrobeActions';
import { COAT, OFFICE, SHOES, TEE } from '../support/wardrobeFixture';

const COUNT_ANIMATION_MS = 500;

test('1. Empty start and first item', async () => {
  await renderFreshInstall();
  await press('Skip');
  expect(screen.getByText('Add one item to start')).toBeOnTheScreen();
  await press('Stats');
  expect(screen.getByText('Your numbers start here')).toBeOnTheScreen();
});

test('2. Unworn item', async () => {
  await renderApp();
  await fillNewItem('Wool coat', '120.00');
  await press('Outerwear');
  await press('Save');
  expect(getRow('Wool coat')).toHaveTextContent(/Outerwear.*Not worn yet · 0 wears/);
});

test('3. CPW after one and two wears', async () => {
  await renderApp({ items: [{ ...COAT, wornOn: [] }] });
  await addWear('Wool coat');
  expect(getRow('Wool coat')).toHaveTextContent(/£120\.00 \/ wear · 1 wear/);
  expect(screen.getByText('Wool coat is now £120.00 per wear')).toBeOnTheScreen();

  await addWear('Wool coat');
  expect(screen.getByText('Already logged today — add another?')).toBeOnTheScreen();
  await press('Add another');
  await advanceTime(COUNT_ANIMATION_MS);
  expect(getRow('Wool coat')).toHaveTextContent(/£60\.00 \/ wear · 2 wears/);
  expect(screen.getByText('Wool coat is now £60.00 per wear')).toBeOnTheScreen();
});

test('4. Undo a wear', async () => {
  await renderApp({ items: [COAT] });
  await addWear('Wool coat');
  await advanceTime(4500);
  expect(getRow('Wool coat')).toHaveTextContent(/£40\.00 \/ wear · 3 wears/);
  await press('Undo');
  await advanceTime(COUNT_ANIMATION_MS);
  expect(getRow('Wool coat')).toHaveTextContent(/£60\.00 \/ wear · 2 wears/);
});

test('5. Sort with an unworn item', async () => {
  await renderApp({ items: [SHOES, TEE, COAT] });
  await sortBy('Highest cost per wear');
  expect(listRowNames()).toEqual(['Wool coat', 'Tee', 'Shoes']);
  await sortBy('Lowest cost per wear');
  expect(listRowNames()).toEqual(['Tee', 'Wool coat', 'Shoes']);
});

test('6. Log an outfit', async () => {
  await renderApp({ items: [COAT, TEE], outfits: [OFFICE] });
  await press('Outfits');
  await press('Log outfit: Office');
  await press(/^Office · 2 items · logged once/);
  expect(getControl(/^Wool coat · 3 wears/)).toBeOnTheScreen();
  expect(getControl(/^Tee · 5 wears/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Today')).toHaveLength(1);
});

test('7. Future-dated wear blocked', async () => {
  const services = await renderApp({ items: [COAT] });
  await openItem('Wool coat');
  await pickDay(services, '2027-01-18', () => longPress('Log wear'));
  expect(screen.getByRole('alert')).toHaveTextContent(/That day hasn't come yet/);
  expect(await countRows(services, 'wears')).toBe(2);
});

test('8. Stats totals', async () => {
  await renderApp({ items: [COAT, TEE, SHOES] });
  await press('Stats');
  expect(screen.getByLabelText('Total value: £220.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total wears: 6')).toBeOnTheScreen();
  expect(screen.getByText('1 item ready for a first outing')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/ per wear$/)[0]).toHaveAccessibleName(/^Tee/);
});

test('9. Delete an item inside a preset', async () => {
  const services = await renderApp({ items: [COAT, TEE], outfits: [OFFICE] });
  await openItem('Tee');
  await press('Delete item');
  await press('Delete');
  await press('Outfits');
  expect(await countRows(services, 'wears')).toBe(COAT.wornOn.length);
  expect(screen.getByText('Needs items')).toBeOnTheScreen();
  expect(getControl('Log outfit: Office')).toBeDisabled();
});

test('10. Share card with price hidden', async () => {
  const { viewCapture, files } = await renderApp({ items: [COAT] });
  let capturedTexts;
  viewCapture.capturePng.mockImplementation(async () => {
    capturedTexts = within(screen.getByLabelText(/^Wool coat · /))
      .getAllByText(/./)
      .map(text => text.props.children);
    return 'base64-png';
  });
  await openItem('Wool coat');
  await press('Make share card');
  await press('Hide price');
  await press('Share');
  expect(capturedTexts).toEqual([
    'Wardrobe win',
    'Wool coat',
    '2',
    'wears',
    'and still going',
    'Wearworth',
  ]);
  expect(files.sharedFiles).toEqual([
    expect.objectContaining({ mimeType: 'image/png', content: 'base64-png' }),
  ]);
});

test('11. Data survives relaunch', async () => {
  const services = await renderFreshInstall();
  await press('Skip');
  await fillNewItem('Wool coat', '120');
  await press('Save');
  await addWear('Wool coat');
  const { logError } = await relaunchApp(services);
  expect(getRowLabel('Wool coat')).toBe('Wool coat · Other · £120.00 per wear · 1 wear');
  expect(logError).not.toHaveBeenCalled();
});

test('12. Delete all data', async () => {
  await renderApp({ items: [COAT, TEE], outfits: [OFFICE] });
  await press('Settings');
  await press('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await press('Delete all');
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  await press('Skip');
  expect(screen.getByText('Add one item to start')).toBeOnTheScreen();
});
