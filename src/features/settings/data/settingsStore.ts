import { writeDb, type Db } from '@/src/infrastructure/database/database';
import { readLocalValue, writeLocalValue } from '@/src/infrastructure/database/localValues';
import { deviceLanguage, switchLanguage } from '@/src/infrastructure/localization/locale';

import { settingsSchema, type Settings } from '../domain/settings';

export async function readSettings(db: Db): Promise<Settings> {
  return settingsSchema.parse((await readLocalValue(db, 'settings')) ?? {});
}

export function applyLanguage({ language }: Settings): void {
  switchLanguage(language ?? deviceLanguage());
}

export async function changeSettings(changes: Partial<Settings>): Promise<void> {
  const settings = await writeDb(['settings'], async (db) => {
    const changed = settingsSchema.parse({ ...(await readSettings(db)), ...changes });
    await writeLocalValue(db, 'settings', changed);
    return changed;
  });
  applyLanguage(settings);
}
