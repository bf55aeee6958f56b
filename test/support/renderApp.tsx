import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { prepareDatabase } from '../../src/db/prepareDatabase';
import { restoreSnapshot } from '../../src/db/snapshotRepository';
import { useDatabaseHealthStore } from '../../src/store/databaseHealthStore';
import { useDateSheetStore } from '../../src/store/dateSheetStore';
import { useDialogStore } from '../../src/store/dialogStore';
import { useProgressStore } from '../../src/store/progressStore';
import { useToastStore } from '../../src/store/toastStore';
import { useWardrobeViewStore } from '../../src/store/wardrobeViewStore';
import { createFakeDatabase } from '../fakes/fakeDatabase';
import { createFakeServices } from '../fakes/fakeServices';
import { advanceTime } from './actions';
import { toLocalNoon } from './localNoon';
import { createSnapshot, TODAY } from './wardrobeFixture';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const STORES = [
  useDatabaseHealthStore,
  useDateSheetStore,
  useDialogStore,
  useProgressStore,
  useToastStore,
  useWardrobeViewStore,
];

beforeEach(() => {
  jest.useFakeTimers({ now: toLocalNoon(TODAY) });
});

/** Starts the whole app on `database`, as a new process would, and returns its fake services. */
export async function launchApp(database, locale?) {
  STORES.forEach(store => store.setState(store.getInitialState()));
  const services = createFakeServices(database, locale);
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export async function renderFreshInstall(locale?) {
  return launchApp(await createFakeDatabase(), locale);
}

export async function createWardrobeDatabase(wardrobe) {
  const database = await createFakeDatabase();
  await prepareDatabase(database.db);
  await restoreSnapshot(database.db, createSnapshot(wardrobe));
  // Reopening turns foreign keys off again, so that the app has to enable them itself.
  return createFakeDatabase(database.exportBytes());
}

/** Starts the app after onboarding, with the `items`, `outfits` and `settings` of `wardrobe`. */
export async function renderApp({ locale = undefined, ...wardrobe } = {}) {
  return launchApp(await createWardrobeDatabase(wardrobe), locale);
}

/** Force quits the app and starts it again on the committed database file. */
export async function relaunchApp({ database, locale }) {
  screen.unmount();
  return launchApp(await createFakeDatabase(database.exportBytes()), locale);
}
