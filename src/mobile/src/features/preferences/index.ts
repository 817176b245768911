import {
  DEFAULT_SETTINGS,
  type Settings,
  SETTINGS_ID,
} from '@voice-do-diary/core/model'
import { type Database, useLiveQuery } from '@/db'

export async function readPreferences(database: Database): Promise<Settings> {
  return (await database.find('settings', SETTINGS_ID)) ?? DEFAULT_SETTINGS
}

export function usePreferences(): Settings {
  return (
    useLiveQuery({
      key: ['settings'],
      tables: ['settings'],
      read: readPreferences,
    }) ?? DEFAULT_SETTINGS
  )
}

export function changePreferences(
  database: Database,
  patch: Partial<Settings>
): Promise<void> {
  return database.write((transaction) =>
    transaction.update('settings', SETTINGS_ID, patch)
  )
}
