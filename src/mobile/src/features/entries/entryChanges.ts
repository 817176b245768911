import type { Entry } from '@voice-do-diary/core/model'
import type { Database } from '@/db'

/** Gives the edit that puts those fields back. */
export function changeEntry(
  database: Database,
  id: string,
  patch: Partial<Entry>
): Promise<() => Promise<unknown>> {
  return database.write(async (transaction) => {
    const entry = await transaction.find('entries', id)
    await transaction.update('entries', id, patch)
    const before = Object.fromEntries(
      Object.entries(entry ?? {}).filter(([field]) => field in patch)
    )
    return () => changeEntry(database, id, before)
  })
}

export function completion(done: boolean): Partial<Entry> {
  return done
    ? { status: 'done', completedAt: Date.now() }
    : { status: 'open', completedAt: null }
}
