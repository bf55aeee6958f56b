import { screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';
import { addDays } from '../../src/modules/dates/day';
import { getControl, press, queryControl, typeText } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { addWear, listRowNames } from '../support/wardrobeActions';
import { ARCHIVED_HAT, COAT, SHOES, TEE, TODAY } from '../support/wardrobeFixture';
import { getScreenTitle, listLabels, pressEach, selectCategory } from './support/flows';

const RANKING_LABEL = / per wear( · Archived)?$/;

async function openStats(items) {
  await renderApp({ items });
  await press('Stats');
}

function listRankedNames() {
  return listLabels(RANKING_LABEL).map(label => label.split(' · ')[0]);
}

test('the average is the mean over worn items, above the overall figure', async () => {
  await openStats([COAT, TEE, SHOES]);
  expect(screen.getByLabelText('£32.50')).toBeOnTheScreen();
  expect(screen.getByText('£36.67 per wear overall')).toBeOnTheScreen();
});

test('items without wears get their own state', async () => {
  await openStats([SHOES]);
  expect(screen.getByText('Ready when you are')).toBeOnTheScreen();
  expect(screen.queryByText('Best value')).toBeNull();
});

test('best value lists the 5 lowest, without free and unworn items', async () => {
  const wornItems = [6, 5, 4, 3, 2, 1].map(number => ({
    name: `Top ${number}`,
    priceMinor: number * 100,
    priorWearCount: 1,
  }));
  await openStats([...wornItems, SHOES, { name: 'Gift', priceMinor: 0, priorWearCount: 1 }]);
  expect(listRankedNames()).toEqual(['Top 1', 'Top 2', 'Top 3', 'Top 4', 'Top 5']);
});

test('a best-value row opens its item', async () => {
  await openStats([COAT, TEE]);
  await press(/^Tee · /);
  expect(getScreenTitle()).toBe('Tee');
});

test('"Ready for another outing" lists last wears of 60 days ago or more, oldest first', async () => {
  await openStats(
    [59, 60, 200].map(dayCount => ({
      name: `Dress ${dayCount}`,
      wornOn: [addDays(TODAY, -dayCount)],
    })),
  );
  expect(listLabels(/Last worn/)).toEqual([
    expect.stringMatching(/^Dress 200/),
    expect.stringMatching(/^Dress 60/),
  ]);
});

test('the chart reads out 6 months, with empty ones and without earlier wears', async () => {
  const wornOn = ['2026-07-31', '2026-08-01', '2026-12-31', '2027-01-01', TODAY];
  await openStats([{ ...COAT, wornOn, priorWearCount: 40 }]);
  expect(listLabels(/^Wears per month/)[0].split('. ')).toEqual([
    'Wears per month',
    'August 2026: 1 wear',
    'September 2026: 0 wears',
    'October 2026: 0 wears',
    'November 2026: 0 wears',
    'December 2026: 1 wear',
    'January 2027: 2 wears',
  ]);
});

test('the chart draws a bar for each month', async () => {
  await openStats([COAT]);
  const { props } = screen.UNSAFE_getByType(BarChart);
  expect(props.data.map(bar => bar.value)).toEqual([0, 0, 0, 0, 0, 2]);
});

test('each category shows its items, wears and average', async () => {
  await openStats([TEE, { ...COAT, category: 'tops' }, SHOES]);
  expect(screen.root).toHaveTextContent(/Tops£32\.502 items · 6 wearsShoesNot worn yet1 item/);
});

test('the unworn link clears the search and the category first', async () => {
  await renderApp({ items: [COAT, SHOES] });
  await typeText('Name or brand', 'coat');
  await selectCategory('Outerwear');
  await pressEach('Stats', '1 item ready for a first outing');
  expect(listRowNames()).toEqual(['Shoes']);
  expect(getControl('Unworn only')).toBeChecked();
});

test('a wear logged on another tab shows on return', async () => {
  await openStats([COAT]);
  await press('Wardrobe');
  await addWear('Wool coat');
  await press('Stats');
  expect(screen.getByLabelText('Total wears: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText(/January 2027: 3 wears$/)).toBeOnTheScreen();
});

describe('scope', () => {
  test.each([
    ['current items', [], 1, 2, '£120.00', ['Wool coat']],
    ['all items', ['Include archived'], 2, 5, '£150.00', ['Hat', 'Wool coat']],
  ])(
    'every figure, list and chart covers %s',
    async (_name, labels, itemCount, wearCount, value, expectedNames) => {
      await openStats([COAT, ARCHIVED_HAT]);
      await pressEach(...labels);
      expect(listLabels(/^(Items|Total \w+): /)).toEqual([
        `Items: ${itemCount}`,
        `Total wears: ${wearCount}`,
        `Total value: ${value}`,
      ]);
      expect(listLabels(/^Wears per month/)[0]).toContain(`January 2027: ${wearCount} wears`);
      expect(listRankedNames()).toEqual(expectedNames);
    },
  );

  test('the switch is absent without an archived item', async () => {
    await openStats([COAT]);
    expect(queryControl('Include archived')).toBeNull();
  });

  test('the switch stays when every item is archived', async () => {
    await openStats([ARCHIVED_HAT]);
    await press('Include archived');
    expect(screen.getByLabelText('Items: 1')).toBeOnTheScreen();
  });
});

test('the unworn link opens the archived items when all unworn items are archived', async () => {
  await renderApp({ items: [COAT, { ...SHOES, archivedAt: '2027-01-01T12:00:00.000Z' }] });
  await pressEach('Stats', 'Include archived', '1 item ready for a first outing · 1 archived');
  expect(listRowNames()).toEqual(['Shoes']);
});
