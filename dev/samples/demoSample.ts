import { toUtcMidnight } from '../../src/modules/dates/day';
import type { Day } from '../../src/modules/dates/day';
import type { Category, Item } from '../../src/modules/items/item';
import { DEMO_ITEMS } from './demoItems';
import type { DemoItem } from './demoItems';
import type { SampleOutfit, SnapshotBuilder } from './snapshotBuilder';

const TRACKED_DAY_COUNT = 730;
const COAT_WEAR_COUNT = 100;
const EXTRA_PROBABILITIES: [Category, number][] = [
  ['bags', 0.25],
  ['accessories', 0.2],
  ['activewear', 0.15],
  ['other', 0.02],
];

type Entry = { template: DemoItem; item: Item };

/** Returns 0 for July through 6 for January. */
function countMonthsFromMidsummer(day: Day): number {
  return Math.abs(toUtcMidnight(day).getUTCMonth() - 6);
}

function isWeekend(day: Day): boolean {
  return [0, 6].includes(toUtcMidnight(day).getUTCDay());
}

function getCreatedDaysAgo(template: DemoItem): number {
  return Math.min(template.purchasedDaysAgo ?? TRACKED_DAY_COUNT, TRACKED_DAY_COUNT);
}

function isAvailable(template: DemoItem, daysAgo: number, day: Day): boolean {
  const season = countMonthsFromMidsummer(day) <= 2 ? 'warm' : 'cold';
  return (
    daysAgo <= getCreatedDaysAgo(template) &&
    daysAgo > (template.archivedDaysAgo ?? template.idleDayCount ?? 0) &&
    (template.season ?? season) === season
  );
}

/** Returns one day's items. The top or dress comes first, because the calendar draws that one. */
function pickDailyItems(
  { random, getDay }: SnapshotBuilder,
  entries: readonly Entry[],
  daysAgo: number,
  includesOuterwear: boolean,
): Item[] {
  const candidates = entries
    .filter(({ template }) => isAvailable(template, daysAgo, getDay(daysAgo)))
    .flatMap(({ template, item }) => Array<Item>(template.weight).fill(item));
  const getCandidates = (category: Category) =>
    candidates.filter(item => item.category === category);
  const includesDress = getCandidates('dresses').length > 0 && random.hasOccurred(0.08);
  const categories: Category[] = includesDress ? ['dresses'] : ['tops', 'bottoms'];
  categories.push('shoes');
  if (includesOuterwear) {
    categories.push('outerwear');
  }
  for (const [category, probability] of EXTRA_PROBABILITIES) {
    if (random.hasOccurred(probability)) {
      categories.push(category);
    }
  }
  return categories
    .map(getCandidates)
    .filter(items => items.length > 0)
    .map(random.pickElement);
}

/** Returns `COAT_WEAR_COUNT` past days, as days ago, most of them in winter. */
function pickCoatDays({ random, getDay }: SnapshotBuilder): Set<number> {
  const scoredDays = Array.from({ length: TRACKED_DAY_COUNT }, (_day, index) => ({
    daysAgo: index + 1,
    score: countMonthsFromMidsummer(getDay(index + 1)) + random.getFraction() * 7,
  }));
  scoredDays.sort((first, second) => second.score - first.score);
  return new Set(scoredDays.slice(0, COAT_WEAR_COUNT).map(day => day.daysAgo));
}

export function populateDemoSample(builder: SnapshotBuilder): void {
  const { random, getDay } = builder;
  const entries = DEMO_ITEMS.map(template => ({
    template,
    item: builder.addItem({ ...template, createdDaysAgo: getCreatedDaysAgo(template) }),
  }));
  const getItems = (...names: string[]) =>
    names.flatMap(name => builder.snapshot.items.filter(item => item.name === name));
  const addOutfit = (name: string, itemNames: string[], daysAgo = TRACKED_DAY_COUNT) =>
    builder.addOutfit(name, getItems(...itemNames), daysAgo);

  addOutfit('Festival', ['Band tee', 'Chino shorts'], 590);
  const dinner = addOutfit('Dinner out', ['Midi dress', 'Leather loafers', 'Leather tote'], 580);
  const walk = addOutfit(
    'Weekend walk',
    ['Grey hoodie', 'Straight jeans', 'Walking boots', 'Rain jacket'],
    570,
  );
  const office = addOutfit(
    'Office',
    ['Oxford shirt', 'Tailored trousers', 'Leather loafers', 'Navy blazer'],
    560,
  );

  function pickOutfit(day: Day): SampleOutfit | null {
    const outfit = random.pickElement(isWeekend(day) ? [walk, walk, dinner] : [office]);
    const probability = isWeekend(day) ? 0.3 : 0.12;
    return outfit.preset.createdAt < day && random.hasOccurred(probability) ? outfit : null;
  }

  const coatDays = pickCoatDays(builder);
  for (let daysAgo = TRACKED_DAY_COUNT; daysAgo > 0; daysAgo--) {
    const outfit = pickOutfit(getDay(daysAgo));
    if (outfit) {
      builder.logOutfit(outfit, daysAgo);
    } else if (coatDays.has(daysAgo) || random.hasOccurred(0.92)) {
      const includesOuterwear = !coatDays.has(daysAgo) && random.hasOccurred(0.25);
      builder.logItems(pickDailyItems(builder, entries, daysAgo, includesOuterwear), daysAgo);
    }
    if (coatDays.has(daysAgo)) {
      builder.logItems(getItems('Wool coat'), daysAgo);
    }
  }
  builder.logItems(getItems('Cotton tee', 'Straight jeans', 'Chelsea boots'), 0);
}
