import { fireEvent, screen, within } from '@testing-library/react-native';
import { longPress, pickDay, press, typeText } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { addWear, fillNewItem, openItem } from '../support/wardrobeActions';
import { COAT, TEE, TODAY, YESTERDAY } from '../support/wardrobeFixture';
import { listLabels, pressEach, toggleItems } from './support/flows';

describe.each([
  ['quotes and SQL', `"x'); DROP TABLE items;-- ?`],
  ['placeholders', '{{name}} {{amount}} {{date}}'],
  ['nesting and replacement patterns', "$t(common.save) $& $' <b>&amp;"],
  ['emoji and right-to-left text', '🧥👩🏽‍🎤 معطف צמר'],
])('text with %s', (_name, text) => {
  const item = { name: text, id: 'item', priceMinor: 4000, purchaseDate: TODAY };

  test('stays text in every field of an item', async () => {
    await renderApp();
    await fillNewItem(text, '40');
    fireEvent.press(screen.getAllByRole('radio', { name: /^Other/ }).at(-1));
    await press('More details');
    for (const label of ['Other colour', 'Brand', 'Notes']) {
      await typeText(label, text);
    }
    await press('Save');
    expect(screen.getByText(`${text} added`)).toBeOnTheScreen();
    await typeText('Name or brand', text);
    await openItem(text);
    expect(listLabels(/^(Name|Brand|Colour|Notes): /)).toEqual(
      ['Name', 'Brand', 'Colour', 'Notes'].map(label => `${label}: ${text}`),
    );
  });

  test('stays text in the toast of a wear', async () => {
    await renderApp({ items: [item] });
    await addWear(text);
    expect(screen.getByText(`${text} is now £40.00 per wear`)).toBeOnTheScreen();
  });

  test('stays text in an inline message', async () => {
    const services = await renderApp({ items: [item] });
    await openItem(text);
    await pickDay(services, YESTERDAY, () => longPress('Log wear'));
    expect(screen.getByRole('alert')).toHaveTextContent(`${text} was bought on 17 Jan 2027.`, {
      exact: false,
    });
  });

  test('stays text in dialogs and on a card', async () => {
    await renderApp({ items: [{ ...item, wornOn: [TODAY] }] });
    await openItem(text);
    await press('Log wear');
    expect(screen.getByText(`${text} already has a wear for this day.`)).toBeOnTheScreen();
    await pressEach('Cancel', 'Delete item');
    expect(screen.getByText(`Delete ${text}?`)).toBeOnTheScreen();
    await pressEach('Cancel', 'Make share card');
    expect(within(screen.getByRole('img')).getByText(text)).toBeOnTheScreen();
  });

  test('stays text in the name of an outfit', async () => {
    await renderApp({ items: [COAT, TEE] });
    await pressEach('Outfits', 'New outfit');
    await typeText('Name', text);
    await toggleItems('Tee', 'Wool coat');
    await pressEach('Save', `Log outfit: ${text}`);
    expect(screen.getByText(`${text} logged`)).toBeOnTheScreen();
    await pressEach('Wardrobe', 'Calendar', 'Remove');
    expect(screen.getByText(`Remove ${text} from this day?`)).toBeOnTheScreen();
  });
});
