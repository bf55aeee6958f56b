import { screen } from '@testing-library/react-native';
import { advanceTime, getControl, press } from '../support/actions';
import { returnToForeground } from '../support/deviceActions';
import { toLocalNoon } from '../support/localNoon';
import { renderApp } from '../support/renderApp';
import { addWear, getRowLabel, openItem } from '../support/wardrobeActions';
import { COAT, TODAY, TOMORROW, YESTERDAY } from '../support/wardrobeFixture';
import { listLabels, selectRows } from './support/flows';

const LAST_SECOND = new Date(2027, 0, 17, 23, 59, 59);
const WORN_TODAY = { items: [{ ...COAT, wornOn: [TODAY], purchaseDate: TODAY }] };

function listWearDays(services) {
  return selectRows(services, 'SELECT wornOn FROM wears ORDER BY wornOn');
}

describe.each([
  ['midnight with the app open', () => advanceTime(1000)],
  ['a return to the foreground on the next day', () => returnToForeground(toLocalNoon(TOMORROW))],
])('after %s', (_name, startNextDay) => {
  beforeEach(() => jest.setSystemTime(LAST_SECOND));

  test('nothing is marked as worn today', async () => {
    await renderApp(WORN_TODAY);
    expect(getControl('1 item · 1 worn today')).toBeOnTheScreen();
    await startNextDay();
    expect(getControl('1 item · Log today')).toBeOnTheScreen();
  });

  test('a wear gets the new date, without the same-day question', async () => {
    const services = await renderApp(WORN_TODAY);
    await startNextDay();
    await addWear('Wool coat');
    expect(await listWearDays(services)).toEqual([{ wornOn: TODAY }, { wornOn: TOMORROW }]);
  });

  test('the open Item Detail moves on by a day', async () => {
    await renderApp(WORN_TODAY);
    await openItem('Wool coat');
    await startNextDay();
    expect(listLabels(/^(Days owned|Yesterday|Today)/)).toEqual(['Days owned: 1', 'Yesterday']);
  });
});

test('the chart gains the new month on a return to the foreground', async () => {
  await renderApp(WORN_TODAY);
  await press('Stats');
  await returnToForeground(toLocalNoon('2027-02-01'));
  expect(screen.getByLabelText(/January 2027: 1 wear\. February 2027: 0 wears$/)).toBeOnTheScreen();
});

test('after travel back by a day, the wear dated tomorrow still counts', async () => {
  await renderApp({ items: [{ ...COAT, wornOn: [TODAY] }] });
  await returnToForeground(toLocalNoon(YESTERDAY));
  await addWear('Wool coat');
  expect(getRowLabel('Wool coat')).toContain('2 wears');
});
