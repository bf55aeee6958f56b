import type { Settings } from '../modules/settings/settings';
import type { Db, SqlExecutor } from './db';

type SettingsRow = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? number : Settings[Key];
};

/** Returns `defaults` until the first change creates the row. */
export async function getSettings(executor: SqlExecutor, defaults: Settings): Promise<Settings> {
  const [row] = await executor.execute<SettingsRow>('SELECT * FROM settings');
  if (!row) {
    return defaults;
  }
  return {
    currencyCode: row.currencyCode,
    hapticsOn: row.hapticsOn === 1,
    onboardingDone: row.onboardingDone === 1,
    appearance: row.appearance,
    swipeHintDismissed: row.swipeHintDismissed === 1,
    lastBackupAt: row.lastBackupAt,
  };
}

export async function replaceSettings(executor: SqlExecutor, settings: Settings): Promise<void> {
  await executor.execute(
    `REPLACE INTO settings
      (id, currencyCode, hapticsOn, onboardingDone, appearance, swipeHintDismissed, lastBackupAt)
    VALUES (1, ?, ?, ?, ?, ?, ?)`,
    [
      settings.currencyCode,
      Number(settings.hapticsOn),
      Number(settings.onboardingDone),
      settings.appearance,
      Number(settings.swipeHintDismissed),
      settings.lastBackupAt,
    ],
  );
}

export function updateSettings(
  db: Db,
  defaults: Settings,
  changes: Partial<Settings>,
): Promise<void> {
  return db.transaction(async transaction => {
    const settings = await getSettings(transaction, defaults);
    await replaceSettings(transaction, { ...settings, ...changes });
  });
}
