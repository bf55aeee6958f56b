import { fireEvent, screen } from '@testing-library/react-native';
import { createRandom } from '../../dev/samples/random';
import { addDays } from '../../src/modules/dates/day';
import { advanceTime, longPress, pickDay, press, typeText } from '../support/actions';
import { relaunchApp, renderApp } from '../support/renderApp';
import { fillNewItem, getRowLabel, listRowNames, openItem } from '../support/wardrobeActions';
import { COAT, OFFICE, SHOES, TEE, TODAY, YESTERDAY } from '../support/wardrobeFixture';
import { listLabels, pressEach, TOAST_DURATION_MS } from './support/flows';

const SEEDS = [300, 55555];
const ACTION_COUNT = 14;
const WARDROBE = {
  items: [COAT, TEE, SHOES, { name: 'Belt' }],
  outfits: [OFFICE, { name: 'Walk', itemNames: ['Tee', 'Shoes', 'Belt'], loggedOn: [YESTERDAY] }],
};

/** Presses one of the enabled controls that match `pattern`. Returns whether there was one. */
async function pressAny(random, pattern) {
  const controls = screen.queryAllByRole('button', { name: pattern, disabled: false });
  if (controls.length > 0) {
    fireEvent.press(random.pickElement(controls));
    await advanceTime();
  }
  return controls.length > 0;
}

async function deleteAnyRow(random) {
  const rows = screen.queryAllByLabelText(/./).filter(row => row.props.accessibilityActions);
  if (rows.length > 0) {
    const event = { nativeEvent: { actionName: 'delete' } };
    fireEvent(random.pickElement(rows), 'accessibilityAction', event);
    await advanceTime();
  }
}

async function logWears(random, pattern) {
  await pressAny(random, pattern);
  await pressAny(random, /^(Add another|Log all|Only the others)$/);
  if (random.hasOccurred(0.3)) {
    await pressAny(random, 'Undo');
  }
}

function createItemAction(runOnDetail) {
  return async (random, services) => {
    if (listRowNames().length > 0) {
      await openItem(random.pickElement(listRowNames()));
      await runOnDetail(random, services);
      await pressAny(random, 'Back');
    }
  };
}

/** Each action starts and ends on the Wardrobe. */
const ACTIONS = [
  random => logWears(random, /^\+1 wear: /),
  async random => {
    await fillNewItem(`Item ${random.getInteger(1, 99999)}`, String(random.getInteger(0, 200)));
    await press('Save');
  },
  async random => {
    await press('Outfits');
    await logWears(random, /^Log outfit: /);
    await press('Wardrobe');
  },
  async random => {
    await press('Outfits');
    await pressAny(random, /^(Office|Walk) · /);
    await deleteAnyRow(random);
    await pressEach('Back', 'Wardrobe');
  },
  createItemAction(async (random, services) => {
    const day = addDays(TODAY, -random.getInteger(0, 40));
    await pickDay(services, day, () => longPress('Log wear'));
    await pressAny(random, 'Add another');
  }),
  createItemAction(async random => {
    await press('Edit');
    await typeText('Price', String(random.getInteger(0, 200)));
    await press('Save');
  }),
  createItemAction(deleteAnyRow),
  createItemAction(async random => {
    await press('Delete item');
    await press(random.pickElement(['Delete', 'Archive instead']));
  }),
];

/** Returns the labels that hold a figure, on every tab, the calendar and each item's screen. */
async function readScreens() {
  await advanceTime(TOAST_DURATION_MS);
  const labelsByScreen = {};
  async function visitScreen(label) {
    await press(label);
    labelsByScreen[label] = listLabels(/\d|[Tt]oday|Yesterday/);
  }
  for (const label of ['Outfits', 'Stats', 'Wardrobe']) {
    await visitScreen(label);
  }
  for (const label of ['Calendar', ...listRowNames().map(getRowLabel)]) {
    await visitScreen(label);
    await press('Back');
  }
  return labelsByScreen;
}

test.each(SEEDS)(
  'after the actions of seed %i, the screens equal those of a relaunch',
  async seed => {
    const random = createRandom(seed);
    const services = await renderApp(WARDROBE);
    // Visiting the screens fills the cache that the actions have to keep fresh.
    const initialScreens = await readScreens();
    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
      await random.pickElement(ACTIONS)(random, services);
    }
    const cachedScreens = await readScreens();
    expect(cachedScreens).not.toEqual(initialScreens);
    expect(services.logError).not.toHaveBeenCalled();
    await relaunchApp(services);
    expect(await readScreens()).toEqual(cachedScreens);
  },
);
