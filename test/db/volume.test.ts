import { createSample } from '../../dev/samples';
import { deleteItem, findItemSummaries, listItemSummaries } from '../../src/db/itemRepository';
import {
  deleteOutfitLog,
  listPresetLogs,
  listPresetSummaries,
} from '../../src/db/outfitRepository';
import { readSnapshot } from '../../src/db/snapshotRepository';
import {
  countItemWearsByDay,
  countMonthWears,
  deleteWears,
  listCalendarDays,
  listDayWears,
  listItemWears,
  logWears,
} from '../../src/db/wearRepository';
import { DEFAULT_SETTINGS, TODAY } from '../modules/support/records';
import {
  openPopulatedDatabase,
  recordStatements,
  verifyOpenedDatabases,
} from './support/testDatabase';

const SAMPLE = createSample('heavy', TODAY);
const ITEM_IDS = SAMPLE.items.map(item => item.id);
const [MOST_WORN_ID] = ITEM_IDS;
const [PRESET] = SAMPLE.outfitPresets;

let database;

beforeAll(async () => {
  database = await openPopulatedDatabase(SAMPLE);
});
afterAll(verifyOpenedDatabases);

async function getQueryPlan(statements) {
  const steps = [];
  for (const { sql, parameters } of statements) {
    steps.push(...(await database.db.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
  }
  return steps.map(step => step.detail).join('\n');
}

/** `statementCount` includes BEGIN and COMMIT. */
const OPERATIONS = [
  {
    name: 'listing all items',
    run: ({ db }) => listItemSummaries(db),
    statementCount: 1,
    indexName: 'wearsByItem',
  },
  {
    name: 'finding 15 items',
    run: ({ db }) => findItemSummaries(db, ITEM_IDS.slice(0, 15)),
    statementCount: 1,
    indexName: 'sqlite_autoindex_items_1',
  },
  {
    name: 'listing all presets',
    run: ({ db }) => listPresetSummaries(db),
    statementCount: 1,
    indexName: 'outfitLogsByPreset',
  },
  {
    name: 'listing the logs of a preset',
    run: ({ db }) => listPresetLogs(db, PRESET.id, 50),
    statementCount: 1,
    indexName: 'outfitLogsByPreset',
  },
  {
    name: 'listing the wears of an item',
    run: ({ db }) => listItemWears(db, MOST_WORN_ID, 50),
    statementCount: 1,
    indexName: 'wearsByItem',
  },
  {
    name: 'counting the daily wears of an item',
    run: ({ db }) => countItemWearsByDay(db, MOST_WORN_ID),
    statementCount: 1,
    indexName: 'wearsByItem',
  },
  {
    name: 'listing the wears of a day',
    run: ({ db }) => listDayWears(db, '2026-03-01'),
    statementCount: 1,
    indexName: 'wearsByDay',
  },
  {
    name: 'listing a calendar month',
    run: ({ db }) => listCalendarDays(db, '2026-02'),
    statementCount: 1,
    indexName: 'wearsByDay',
  },
  {
    name: 'counting the wears of a month',
    run: ({ db }) => countMonthWears(db, '2026-02', false),
    statementCount: 1,
    indexName: 'wearsByDay',
  },
  {
    name: 'logging a 15-item outfit',
    run: ({ db, context }) =>
      logWears(db, context, {
        itemIds: ITEM_IDS.slice(0, 15),
        wornOn: TODAY,
        preset: PRESET,
        allowsRepeat: false,
      }),
    statementCount: 6,
    indexName: 'wearsByItem',
  },
  {
    name: 'deleting wears',
    run: ({ db }) =>
      deleteWears(
        db,
        SAMPLE.wears.slice(0, 15).map(wear => wear.id),
      ),
    statementCount: 1,
    indexName: 'sqlite_autoindex_wears_1',
  },
  {
    name: 'deleting an outfit log',
    run: ({ db }) => deleteOutfitLog(db, SAMPLE.outfitLogs[9].id),
    statementCount: 4,
    indexName: 'wearsByOutfitLog',
  },
  {
    name: 'deleting an item',
    run: ({ db }) => deleteItem(db, ITEM_IDS[100]),
    statementCount: 3,
    indexName: 'wearsByItem',
  },
];

describe.each(OPERATIONS)('$name', ({ run, statementCount, indexName }) => {
  let statements;

  beforeAll(async () => {
    statements = await recordStatements(database, () => run(database));
  });

  test(`has a statement count of ${statementCount}`, () => {
    expect(statements).toHaveLength(statementCount);
  });

  test(`uses ${indexName} and scans neither wears nor logs`, async () => {
    const plan = await getQueryPlan(statements);

    expect(plan).toContain(`INDEX ${indexName}`);
    expect(plan).not.toMatch(/SCAN (wears|outfitLogs)|AUTOMATIC/);
  });
});

test.each([
  ['an item', ({ db }) => listItemWears(db, MOST_WORN_ID, 50)],
  ['a preset', ({ db }) => listPresetLogs(db, PRESET.id, 50)],
])('a page of the history of %s is read in index order, without a sort', async (_name, run) => {
  const statements = await recordStatements(database, () => run(database));

  expect(await getQueryPlan(statements)).not.toContain('TEMP B-TREE');
});

test('a backup reads each of the 6 tables once, in one transaction', async () => {
  const statements = await recordStatements(database, () =>
    readSnapshot(database.db, DEFAULT_SETTINGS),
  );

  expect(statements.map(({ sql }) => sql.split(' ')[0])).toEqual([
    'BEGIN',
    ...Array(6).fill('SELECT'),
    'COMMIT',
  ]);
});
