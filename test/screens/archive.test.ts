import { screen } from '@testing-library/react-native';
import { advanceTime, getControl, press, queryControl } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { countRows, listRowNames, openItem } from '../support/wardrobeActions';
import { ARCHIVED_HAT, COAT, TEE, TODAY } from '../support/wardrobeFixture';
import { listLabels, openOutfit, pressEach, selectRows, toggleItems } from './support/flows';

const WALK = { name: 'Walk', itemNames: ['Wool coat', 'Tee', 'Hat'] };
const WARDROBE = { items: [COAT, TEE, ARCHIVED_HAT], outfits: [WALK] };

test.each([
  ['Archive', ['Archive']],
  ['the offer in the delete confirmation', ['Delete item', 'Archive instead']],
])('%s moves the item, with its wears, under a new chip', async (_name, labels) => {
  await renderApp({ items: [COAT, TEE] });
  expect(queryControl('Archived')).toBeNull();
  await openItem('Wool coat');
  await pressEach(...labels, 'Back');
  expect(listRowNames()).toEqual(['Tee']);
  await press('Archived');
  expect(listLabels(/ per wear · /)).toEqual(['Wool coat · Outerwear · £60.00 per wear · 2 wears']);
});

test('an archived item cannot be logged', async () => {
  await renderApp(WARDROBE);
  await press('Archived');
  expect(queryControl(/^\+1 wear/)).toBeNull();
  await openItem('Hat');
  expect(screen.getByText('Final cost per wear')).toBeOnTheScreen();
  expect(queryControl(/^Log /)).toBeNull();
});

test('restoring the last archived item removes the chip and its filter', async () => {
  await renderApp(WARDROBE);
  await press('Archived');
  await openItem('Hat');
  await pressEach('Restore to wardrobe', 'Back');
  expect(queryControl('Archived')).toBeNull();
  expect(listRowNames()).toEqual(['Hat', 'Tee', 'Wool coat']);
});

test('a wardrobe of only archived items says where they are', async () => {
  await renderApp({ items: [ARCHIVED_HAT] });
  expect(screen.getByText(/safe under Archived/)).toBeOnTheScreen();
});

test.each([
  ['Outfit Form', ['Outfits', 'New outfit']],
  ['"Log what you wore"', [/Log today$/]],
  ['the share card picker', ['Stats', 'Share card', 'Item win', 'Choose an item']],
])('%s leaves it out', async (_name, labels) => {
  await renderApp(WARDROBE);
  await pressEach(...labels);
  expect(getControl(/^Tee/)).toBeOnTheScreen();
  expect(queryControl(/^Hat/)).toBeNull();
});

test('the calendar keeps its wears', async () => {
  await renderApp(WARDROBE);
  await pressEach('Calendar', /^16 Jan 2027/);
  expect(screen.getByLabelText('Hat · 3 wears · £10.00 per wear · Archived')).toBeOnTheScreen();
});

describe('in an outfit', () => {
  test('it is marked, and left out of the cost per wear', async () => {
    await renderApp(WARDROBE);
    await openOutfit('Walk');
    expect(getControl(/^Hat · .* · Archived$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Per wear: £65.00')).toBeOnTheScreen();
  });

  test('logging skips it', async () => {
    const services = await renderApp(WARDROBE);
    await pressEach('Outfits', 'Log outfit: Walk');
    const rows = await selectRows(services, `SELECT itemId FROM wears WHERE wornOn = '${TODAY}'`);
    expect(rows.map(row => row.itemId).sort()).toEqual(['Tee', 'Wool coat']);
  });

  test('it does not count toward the minimum', async () => {
    await renderApp({ ...WARDROBE, outfits: [{ ...WALK, itemNames: ['Tee', 'Hat'] }] });
    await press('Outfits');
    expect(screen.getByText('Needs items')).toBeOnTheScreen();
    expect(getControl('Log outfit: Walk')).toBeDisabled();
  });

  test('it can be removed', async () => {
    await renderApp(WARDROBE);
    await openOutfit('Walk');
    await press('Edit');
    await toggleItems('Hat');
    await press('Save');
    expect(screen.getByLabelText('Items: 2')).toBeOnTheScreen();
  });
});

test('a second tap on Restore does not land on the Log wear button that replaces it', async () => {
  const services = await renderApp({ items: [COAT] });
  await openItem('Wool coat');
  await pressEach(/^Archive · /, 'Restore to wardrobe', 'Log wear');
  expect(await countRows(services, 'wears')).toBe(COAT.wornOn.length);
});

test('a restored item can be logged a moment later', async () => {
  const services = await renderApp({ items: [COAT] });
  await openItem('Wool coat');
  await pressEach(/^Archive · /, 'Restore to wardrobe');
  await advanceTime(500);
  await press('Log wear');
  expect(await countRows(services, 'wears')).toBe(COAT.wornOn.length + 1);
});
