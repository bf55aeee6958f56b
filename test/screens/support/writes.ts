import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, doublePress, press, typeText } from '../../support/actions';
import { renderApp, renderFreshInstall } from '../../support/renderApp';
import { addWear, fillNewItem, openItem } from '../../support/wardrobeActions';
import { ARCHIVED_HAT, COAT, OFFICE, SHOES, TEE, TODAY } from '../../support/wardrobeFixture';
import { createPickedFile } from '../../fakes/fakeServices';
import { createBackupText, editItem, openOutfit, pressEach, toggleItems } from './flows';

/** It has 12 wears, of which 2 belong to the outfit log and 1 is dated today. */
const WARDROBE = {
  items: [COAT, TEE, { ...SHOES, wornOn: [TODAY] }, ARCHIVED_HAT],
  outfits: [{ ...OFFICE, loggedOn: ['2027-01-05'] }],
};

const WEAR_COUNT = 'count(*) FROM wears';
const ARCHIVED_COUNT = 'count(archivedAt) FROM items';

function createDeleteStep(rowLabel) {
  return async isDoubleTap => {
    const row = screen.getByLabelText(rowLabel);
    const event = { nativeEvent: { actionName: 'delete' } };
    fireEvent(row, 'accessibilityAction', event);
    if (isDoubleTap) {
      fireEvent(row, 'accessibilityAction', event);
    }
    await advanceTime();
  };
}

/**
 * Every write that a screen can make. `navigate` leads to its control, and `steps` label the
 * controls to press from there. After the write, `SELECT ${query}` gives `expected`.
 */
export const WRITES = [
  {
    name: 'skipping onboarding',
    isFreshInstall: true,
    steps: ['Skip'],
    query: 'onboardingDone FROM settings',
    expected: 1,
  },
  {
    name: 'choosing a currency in onboarding',
    isFreshInstall: true,
    navigate: () => pressEach('Next', 'Next'),
    steps: ['EUR €'],
    query: 'currencyCode FROM settings',
    expected: 'EUR',
  },
  {
    name: 'adding an item',
    navigate: () => fillNewItem('Belt', '10'),
    steps: ['Save'],
    query: "count(*) FROM items WHERE name = 'Belt'",
    expected: 1,
  },
  {
    name: 'editing an item',
    async navigate() {
      await editItem('Tee');
      await typeText('Price', '25');
    },
    steps: ['Save'],
    query: "priceMinor FROM items WHERE name = 'Tee'",
    expected: 2500,
  },
  {
    name: 'archiving an item',
    navigate: () => openItem('Tee'),
    steps: ['Archive'],
    query: ARCHIVED_COUNT,
    expected: 2,
  },
  {
    name: 'restoring an archived item',
    navigate: () => pressEach('Archived', /^Hat · /),
    steps: ['Restore to wardrobe'],
    query: ARCHIVED_COUNT,
    expected: 0,
  },
  {
    name: 'deleting an item',
    navigate: () => openItem('Tee'),
    steps: ['Delete item', 'Delete'],
    query: WEAR_COUNT,
    expected: 7,
  },
  { name: '+1 wear', steps: ['+1 wear: Tee'], query: WEAR_COUNT, expected: 13 },
  {
    name: 'a second wear on one day',
    steps: [/^\+1 wear: Shoes/, 'Add another'],
    query: WEAR_COUNT,
    expected: 13,
  },
  {
    name: 'Log wear',
    navigate: () => openItem('Tee'),
    steps: ['Log wear'],
    query: WEAR_COUNT,
    expected: 13,
  },
  {
    name: 'Undo',
    navigate: () => addWear('Tee'),
    steps: ['Undo'],
    query: WEAR_COUNT,
    expected: 12,
  },
  {
    name: 'deleting a wear',
    navigate: () => openItem('Tee'),
    steps: [createDeleteStep('Yesterday')],
    query: WEAR_COUNT,
    expected: 11,
  },
  {
    name: 'dismissing the swipe hint',
    navigate: () => openItem('Tee'),
    steps: ['Got it'],
    query: 'swipeHintDismissed FROM settings',
    expected: 1,
  },
  {
    name: 'adding an outfit',
    async navigate() {
      await pressEach('Outfits', 'New outfit');
      await typeText('Name', 'Walk');
      await toggleItems('Tee', 'Shoes');
    },
    steps: ['Save'],
    query: 'count(*) FROM outfitPresets',
    expected: 2,
  },
  {
    name: 'editing an outfit',
    async navigate() {
      await openOutfit('Office');
      await press('Edit');
      await toggleItems('Shoes');
    },
    steps: ['Save'],
    query: 'count(*) FROM outfitPresetItems',
    expected: 3,
  },
  {
    name: 'deleting an outfit',
    navigate: () => pressEach('Outfits', /^Office · /, 'Edit'),
    steps: ['Delete outfit', 'Delete'],
    query: 'count(*) FROM outfitPresets',
    expected: 0,
  },
  {
    name: 'logging an outfit',
    navigate: () => press('Outfits'),
    steps: ['Log outfit: Office'],
    query: WEAR_COUNT,
    expected: 14,
  },
  {
    name: 'deleting an outfit log',
    navigate: () => openOutfit('Office'),
    steps: [createDeleteStep(/ 5 Jan$/)],
    query: WEAR_COUNT,
    expected: 10,
  },
  {
    name: 'logging a day',
    navigate: () => pressEach(/1 worn today$/, /^Tee · /, /^Wool coat · /),
    steps: ['Log 2 items'],
    query: WEAR_COUNT,
    expected: 14,
  },
  {
    name: 'removing an outfit from a day',
    navigate: () => pressEach('Calendar', /^5 Jan 2027/),
    steps: ['Remove', 'Remove'],
    query: WEAR_COUNT,
    expected: 10,
  },
  {
    name: 'changing the currency',
    navigate: () => press('Settings'),
    steps: ['Currency', /^Euro/],
    query: 'currencyCode FROM settings',
    expected: 'EUR',
  },
  {
    name: 'changing the appearance',
    navigate: () => press('Settings'),
    steps: ['Appearance', 'Dark'],
    query: 'appearance FROM settings',
    expected: 'dark',
  },
  {
    name: 'turning haptics off',
    navigate: () => press('Settings'),
    steps: ['Haptics'],
    query: 'hapticsOn FROM settings',
    expected: 0,
  },
  {
    name: 'recording a backup',
    navigate: () => pressEach('Settings', 'Back up and restore'),
    steps: ['Back up'],
    query: 'count(lastBackupAt) FROM settings',
    expected: 1,
  },
  {
    name: 'restoring a backup',
    navigate({ filePicker }) {
      const file = createPickedFile('backup.json', createBackupText({ items: [COAT] }));
      filePicker.pickFile.mockResolvedValue(file);
      return pressEach('Settings', 'Back up and restore');
    },
    steps: ['Restore a backup', 'Restore'],
    query: WEAR_COUNT,
    expected: 2,
  },
  {
    name: 'deleting all data',
    navigate: () => press('Settings'),
    steps: ['Delete all data', () => typeText('Type DELETE to confirm', 'DELETE'), 'Delete all'],
    query: WEAR_COUNT,
    expected: 0,
  },
];

export async function prepareWrite({ isFreshInstall = false, navigate = undefined }) {
  const services = await (isFreshInstall ? renderFreshInstall() : renderApp(WARDROBE));
  await navigate?.(services);
  return services;
}

/** Presses each of `steps` once, or twice with `isDoubleTap`. A step that is a function is called instead. */
export async function performWrite({ steps }, { isDoubleTap = false } = {}) {
  const pressControl = isDoubleTap ? doublePress : press;
  for (const step of steps) {
    await (typeof step === 'function' ? step(isDoubleTap) : pressControl(step));
  }
}

export async function readOutcome({ database }, { query }) {
  const [row] = await database.db.execute(`SELECT ${query}`);
  return Object.values(row)[0];
}
