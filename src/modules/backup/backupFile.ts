import { z } from 'zod';
import { CATEGORIES, MAX_ITEM_LENGTHS, MAX_PRIOR_WEAR_COUNT } from '../items/item';
import { MAX_PRICE_MINOR } from '../money/price';
import { MAX_OUTFIT_ITEM_COUNT, MAX_OUTFIT_NAME_LENGTH } from '../outfits/outfit';
import { APPEARANCES } from '../settings/settings';
import { countCharacters, validateName } from '../text/text';
import { findIntegrityError } from './integrity';
import type { IntegrityError } from './integrity';
import type { Snapshot } from './snapshot';

const FORMAT_NAME = 'wearworth-backup';
const FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;

export type Backup = Snapshot & { createdAt: string };

type BackupError =
  | { kind: 'truncated' | 'notBackup' | 'newerVersion' }
  | { kind: 'invalidValue'; path: string }
  | IntegrityError;

type ParsedBackup = { backup: Backup; error: null } | { backup: null; error: BackupError };

const id = z.string().min(1);
const day = z.iso.date();
const timestamp = z.iso.datetime();

function createNameSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(name => validateName(name, maxLength) === null);
}

function createTextSchema(maxLength: number) {
  return z.string().refine(text => countCharacters(text) <= maxLength);
}

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

const backupSchema = z.object({
  createdAt: timestamp,
  settings: z.object({
    currencyCode: z.string().regex(/^[A-Z]{3}$/),
    hapticsOn: z.boolean(),
    onboardingDone: z.boolean(),
    appearance: z.enum(APPEARANCES),
    swipeHintDismissed: z.boolean(),
    lastBackupAt: timestamp.nullable(),
  }),
  items: z.array(
    z.object({
      id,
      name: createNameSchema(MAX_ITEM_LENGTHS.name),
      priceMinor: z.int().min(0).max(MAX_PRICE_MINOR),
      category: z.enum(CATEGORIES),
      colour: z.string().nullable(),
      brand: createTextSchema(MAX_ITEM_LENGTHS.brand).nullable(),
      notes: createTextSchema(MAX_ITEM_LENGTHS.notes).nullable(),
      purchaseDate: day.nullable(),
      priorWearCount: z.int().min(0).max(MAX_PRIOR_WEAR_COUNT),
      archivedAt: timestamp.nullable(),
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
  ),
  outfitPresets: z.array(
    z.object({
      id,
      name: createNameSchema(MAX_OUTFIT_NAME_LENGTH),
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
  ),
  outfitPresetItems: z.array(
    z.object({ presetId: id, itemId: id, position: z.int().min(0).lt(MAX_OUTFIT_ITEM_COUNT) }),
  ),
  outfitLogs: z.array(
    z.object({
      id,
      presetId: id.nullable(),
      presetName: createNameSchema(MAX_OUTFIT_NAME_LENGTH),
      wornOn: day,
      createdAt: timestamp,
    }),
  ),
  wears: z.array(
    z.object({ id, itemId: id, wornOn: day, outfitLogId: id.nullable(), createdAt: timestamp }),
  ),
});

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...backup });
}

function createError(error: BackupError): ParsedBackup {
  return { backup: null, error };
}

/** Validates all of `text`: its format, version, values and references. */
export function parseBackup(text: string): ParsedBackup {
  let json: unknown;
  try {
    // `trim` also removes a byte-order mark.
    json = JSON.parse(text.trim());
  } catch {
    return createError({ kind: text.includes(FORMAT_NAME) ? 'truncated' : 'notBackup' });
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    return createError({ kind: 'notBackup' });
  }
  if (header.data.version > FORMAT_VERSION) {
    return createError({ kind: 'newerVersion' });
  }
  const content = backupSchema.safeParse(json);
  if (!content.success) {
    const path = z.core.toDotPath(content.error.issues[0]?.path ?? []);
    return createError({ kind: 'invalidValue', path });
  }
  const integrityError = findIntegrityError(content.data);
  return integrityError ? createError(integrityError) : { backup: content.data, error: null };
}
