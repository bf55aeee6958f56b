import { screen, within } from '@testing-library/react-native';
import { doublePress, getControl, press } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { openItem } from '../support/wardrobeActions';
import { ARCHIVED_HAT, COAT, OFFICE, SHOES, TEE, TODAY } from '../support/wardrobeFixture';
import { pressEach } from './support/flows';

const WARDROBE = { items: [COAT, TEE], outfits: [{ ...OFFICE, loggedOn: [TODAY] }] };

async function openItemCard(item) {
  const services = await renderApp({ items: [item] });
  await openItem(item.name);
  await press('Make share card');
  return services;
}

/** Returns the card's lines of text, without the eyebrow and the app's name. */
function listCardTexts() {
  const texts = within(screen.getByRole('img')).getAllByText(/./);
  return texts.map(text => text.props.children).slice(1, -1);
}

describe.each([
  [
    'Item win',
    ['Stats', /^Wool coat · /, 'Make share card'],
    ['Wool coat', '£40.00', 'per wear', '3 wears · paid £120.00'],
    ['Wool coat', '3', 'wears', 'and still going'],
  ],
  [
    'Wardrobe summary',
    ['Stats', 'Share card'],
    ['2 items · 8 wears', '£17.50', 'per wear overall', 'Total value £140.00'],
    ['2 items', '8', 'wears', 'and still going'],
  ],
  [
    'Outfit win',
    ['Outfits', /^Office · /, 'Share card'],
    ['Office', '£44.00', 'per wear', 'Worn once'],
    ['Office', '1', 'wear', 'and still going'],
  ],
])('%s', (_name, labels, expectedTexts, expectedHiddenTexts) => {
  test('shows its figures', async () => {
    await renderApp(WARDROBE);
    await pressEach(...labels);
    expect(listCardTexts()).toEqual(expectedTexts);
  });

  test('has no amount with the price hidden', async () => {
    await renderApp(WARDROBE);
    await pressEach(...labels, 'Hide price');
    expect(listCardTexts()).toEqual(expectedHiddenTexts);
  });
});

describe('subjects', () => {
  test.each([
    ['an unworn', SHOES, ['Shoes', 'Ready', 'for a first outing', '0 wears · paid £80.00']],
    ['a free', { ...TEE, priceMinor: 0 }, ['Tee', '4', 'wears', 'Gift/free']],
  ])('%s item gets a card without a cost per wear', async (_name, item, expectedTexts) => {
    await openItemCard(item);
    expect(listCardTexts()).toEqual(expectedTexts);
  });

  test.each([
    ['Item win', 'Choose an item', 'Tee'],
    ['Outfit win', 'Choose an outfit', 'Office'],
  ])('%s without a subject offers a picker', async (template, pickerLabel, name) => {
    await renderApp(WARDROBE);
    await pressEach('Stats', 'Share card', template);
    expect(getControl('Share')).toBeDisabled();
    await pressEach(pickerLabel, name);
    expect(listCardTexts()[0]).toBe(name);
  });

  test('Outfit win without any outfit says what is needed', async () => {
    await openItemCard(COAT);
    await press('Outfit win');
    expect(screen.getByText('Save an outfit first')).toBeOnTheScreen();
    expect(getControl('Share')).toBeDisabled();
  });

  test('the summary follows the scope of Stats', async () => {
    await renderApp({ items: [COAT, ARCHIVED_HAT] });
    await pressEach('Stats', 'Include archived', 'Share card');
    expect(listCardTexts()).toContain('Total value £150.00');
  });
});

describe('Share', () => {
  test('opens the share sheet once for a 1080×1350 PNG, also on a double tap', async () => {
    const { files, viewCapture } = await openItemCard(COAT);
    await doublePress('Share');
    expect(viewCapture.capturePng.mock.lastCall[1]).toEqual({ width: 1080, height: 1350 });
    expect(files.sharedFiles).toEqual([expect.objectContaining({ mimeType: 'image/png' })]);
  });

  test.each([
    ['rendering', services => services.viewCapture.capturePng],
    ['writing the file', services => services.files.writeExport],
    ['opening the sheet', services => services.files.openShareSheet],
  ])('a failure in %s shows a toast, and the preview can retry', async (_name, getService) => {
    const services = await openItemCard(COAT);
    getService(services).mockRejectedValueOnce(new Error('Native failure'));
    await press('Share');
    expect(screen.getByText("Couldn't make the picture, try again")).toBeOnTheScreen();
    await press('Share');
    expect(services.files.sharedFiles).toHaveLength(1);
  });

  test('a share sheet that never settles does not block the next share', async () => {
    const { files } = await openItemCard(COAT);
    files.openShareSheet.mockReturnValueOnce(new Promise(() => {}));
    await pressEach('Share', 'Share');
    expect(files.openShareSheet).toHaveBeenCalledTimes(2);
  });
});
