import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { dumpTables } from '../db/support/testDatabase';
import { getControl, press, queryControl } from '../support/actions';
import { dismissOverlay, recordAnnouncements } from '../support/deviceActions';
import { renderApp, renderFreshInstall } from '../support/renderApp';
import { addWear, fillNewItem } from '../support/wardrobeActions';
import {
  ARCHIVED_HAT,
  COAT,
  listPastDays,
  OFFICE,
  SHOES,
  TEE,
  TODAY,
} from '../support/wardrobeFixture';
import { getScreenTitle, launchOnDamagedDatabase, pressEach, SAVE_FAILED } from './support/flows';

const WARDROBE = {
  items: [{ ...COAT, wornOn: listPastDays(6), purchaseDate: '2025-01-01' }, TEE, ARCHIVED_HAT],
  outfits: [{ ...OFFICE, loggedOn: [TODAY] }],
};
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];
const COAT_ROW = /^Wool coat · /;

const SCREENS = [
  ['Wardrobe', []],
  ['Item Form', [COAT_ROW, 'Edit']],
  ['Item Detail', [COAT_ROW]],
  ['Wear history', [COAT_ROW, 'Show all wears']],
  ['Share card', [COAT_ROW, 'Make share card']],
  ['Calendar', ['Calendar']],
  ['Log what you wore', [/^2 items · /]],
  ['Before you buy', ['Before you buy', 'About weekly']],
  ['Outfits', ['Outfits']],
  ['Outfit Detail', ['Outfits', /^Office · /]],
  ['Outfit Form', ['Outfits', /^Office · /, 'Edit']],
  ['Stats', ['Stats']],
  ['Settings', ['Settings']],
  ['Export', ['Settings', 'Export as CSV']],
  ['Import', ['Settings', 'Import from CSV']],
  ['Back up and restore', ['Settings', 'Back up and restore']],
  ['About', ['Settings', 'About and privacy']],
];

/** The controls that open each sheet or dialog, and a label that only it has. */
const OVERLAYS = [
  ['the sort sheet', [/Sort by$/], 'Close'],
  ['the currency sheet', ['Settings', 'Currency'], 'Close'],
  ['the appearance sheet', ['Settings', 'Appearance'], 'Close'],
  ['the category sheet', ['Before you buy', /^Category/], 'Close'],
  ['the item sheet', [COAT_ROW, 'Make share card', 'Choose an item'], 'Close'],
  ['the same-day question', [/^\+1 wear: Tee/], 'Add another'],
  ['the item deletion', [COAT_ROW, 'Delete item'], 'Archive instead'],
  ['the outfit deletion', ['Outfits', /^Office · /, 'Edit', 'Delete outfit'], 'Delete'],
  ['the discard question', [COAT_ROW, 'Edit', 'Tops', 'Cancel'], 'Keep editing'],
  ['the deletion of all data', ['Settings', 'Delete all data'], 'Delete all'],
];

/** Returns the type, role and label of each pressable view and text input that is exposed. */
function listControls() {
  return screen.root
    .findAll(node => node.type === 'TextInput' || (node.type === 'View' && node.props.onClick))
    .filter(node => !isHiddenFromAccessibility(node))
    .map(({ type, props }) => ({
      type,
      role: props.role ?? props.accessibilityRole,
      label: props.accessibilityLabel ?? props['aria-label'],
    }));
}

function expectLabelledControls() {
  const controls = listControls();
  const isLabelled = ({ type, role, label }) =>
    label && (type === 'TextInput' || CONTROL_ROLES.includes(role));
  expect(controls).not.toEqual([]);
  expect(controls.filter(control => !isLabelled(control))).toEqual([]);
}

describe('every control has a role and a label', () => {
  test.each([...SCREENS, ...OVERLAYS].map(([name, labels]) => ({ name, labels })))(
    'in $name',
    async ({ labels }) => {
      await renderApp(WARDROBE);
      await pressEach(...labels);
      expectLabelledControls();
    },
  );

  test.each([0, 1, 2])('in onboarding panel %i', async panelIndex => {
    await renderFreshInstall();
    await pressEach(...Array(panelIndex).fill('Next'));
    expectLabelledControls();
  });

  test('on the damaged-database screen', async () => {
    await launchOnDamagedDatabase();
    expectLabelledControls();
  });
});

test('the choices in Item Form have distinct labels', async () => {
  await renderApp();
  await fillNewItem('Belt', '10');
  const labels = listControls()
    .filter(({ role }) => role === 'radio')
    .map(({ label }) => label);
  expect(labels).toEqual([...new Set(labels)]);
});

describe('announcements', () => {
  test('a toast is announced', async () => {
    await renderApp({ items: [SHOES] });
    expect(await recordAnnouncements(() => addWear('Shoes'))).toEqual([
      'Shoes is now £80.00 per wear · First outing! · Undo available',
    ]);
  });

  test('a failed save is announced', async () => {
    const { database } = await renderApp({ items: [SHOES] });
    database.failNextWrite();
    expect(await recordAnnouncements(() => addWear('Shoes'))).toEqual([SAVE_FAILED]);
  });

  test('an inline error is announced', async () => {
    await renderApp();
    await fillNewItem('', '10');
    expect(await recordAnnouncements(() => press('Save'))).toEqual(['Give it a name']);
  });

  test('a dialog is announced', async () => {
    await renderApp(WARDROBE);
    expect(await recordAnnouncements(() => addWear('Tee'))).toEqual([
      'Already logged today — add another?',
    ]);
  });

  test('a failed read is announced', async () => {
    const { database } = await renderApp(WARDROBE);
    database.failWhen(sql => sql.includes('FROM outfitPresets'));
    expect(await recordAnnouncements(() => press('Outfits'))).toEqual(["Couldn't load this"]);
  });

  test('a damaged database is announced', async () => {
    expect(await recordAnnouncements(launchOnDamagedDatabase)).toEqual([
      "Your wardrobe file can't be read",
    ]);
  });
});

describe("Android Back and VoiceOver's escape gesture", () => {
  test.each(OVERLAYS)('close %s and nothing else', async (_name, labels, overlayLabel) => {
    const { database } = await renderApp(WARDROBE);
    await pressEach(...labels.slice(0, -1));
    const title = getScreenTitle();
    const tables = await dumpTables(database.db);
    await press(labels.at(-1));
    expect(getControl(overlayLabel)).toBeOnTheScreen();
    await dismissOverlay();
    expect(queryControl(overlayLabel)).toBeNull();
    expect(getScreenTitle()).toBe(title);
    expect(await dumpTables(database.db)).toEqual(tables);
  });
});
