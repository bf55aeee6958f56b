import Papa from 'papaparse';
import { toDay } from '../dates/day';
import { getCostPerWear } from '../items/costPerWear';
import { isArchived } from '../items/item';
import type { Item, ItemSummary } from '../items/item';
import { MINOR_UNITS_PER_UNIT } from '../money/price';
import type { Outfit, OutfitLog } from '../outfits/outfit';
import type { Wear } from '../wears/wear';
import { FORMULA_START } from './formulaGuard';

export const EXPORT_KINDS = ['items', 'wears', 'outfits'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

type CellGetters<Row> = Record<string, (row: Row) => string | number | null | undefined>;

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

function serializeRows<Row>(rows: readonly Row[], gettersByHeader: CellGetters<Row>): string {
  const getters = Object.values(gettersByHeader);
  const records = rows.map(row => getters.map(getCell => getCell(row)));
  const headers = Object.keys(gettersByHeader);
  const text = Papa.unparse([headers, ...records], { escapeFormulae: FORMULA_START });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

function formatAmount(amountMinor: number | null): string | null {
  return amountMinor === null ? null : (amountMinor / MINOR_UNITS_PER_UNIT).toFixed(2);
}

export function serializeItems(items: readonly ItemSummary[]): string {
  return serializeRows(items, {
    Name: item => item.name,
    Price: item => formatAmount(item.priceMinor),
    Category: item => item.category,
    Colour: item => item.colour,
    Brand: item => item.brand,
    'Purchase date': item => item.purchaseDate,
    Notes: item => item.notes,
    'Earlier wears': item => item.priorWearCount,
    'Total wears': item => item.wearCount,
    'Cost per wear': item => formatAmount(getCostPerWear(item)),
    'Last worn': item => item.lastWornOn,
    Archived: item => (isArchived(item) ? 'yes' : 'no'),
    'Added on': item => toDay(item.createdAt),
  });
}

function compareWearDays(first: Wear, second: Wear): number {
  return Number(first.wornOn > second.wornOn) - Number(first.wornOn < second.wornOn);
}

/** Writes the dated `wears`, oldest first. `items` and `outfitLogs` supply the names. */
export function serializeWears(
  wears: readonly Wear[],
  items: readonly Item[],
  outfitLogs: readonly OutfitLog[],
): string {
  const itemNamesById = new Map(items.map(item => [item.id, item.name]));
  const outfitNamesById = new Map(outfitLogs.map(log => [log.id, log.presetName]));
  return serializeRows([...wears].sort(compareWearDays), {
    Date: wear => wear.wornOn,
    Item: wear => itemNamesById.get(wear.itemId),
    Outfit: wear => wear.outfitLogId && outfitNamesById.get(wear.outfitLogId),
  });
}

export function serializeOutfits(outfits: readonly Outfit[]): string {
  return serializeRows(outfits, {
    Outfit: outfit => outfit.name,
    Items: outfit => outfit.members.map(item => item.name).join(' | '),
    'Item count': outfit => outfit.members.length,
    'Cost per wear': outfit => formatAmount(outfit.costPerWear),
    'Times logged': outfit => outfit.logCount,
    'Last logged': outfit => outfit.lastLoggedOn,
  });
}
