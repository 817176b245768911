import type { Entry } from '@voice-do-diary/core/model'
import type { Database } from '@/db'

export const CHOICE_TABLES = ['entries', 'searchWords']

/** The first open tasks that hold every term, by deadline and then priority. */
export async function readTaskChoices(
  database: Database,
  terms: string[],
  limit: number
): Promise<Entry[]> {
  const words =
    terms.length > 0 ? 'CROSS JOIN searchWords ON entryId = entries.id' : ''
  const first = (deadline: string, count: number) =>
    database.select(
      'entries',
      `${words} WHERE deleted = 0 AND entries.kind = 'task' AND status = 'open'
         AND deadline ${deadline} ${'AND instr(words, ?) '.repeat(terms.length)}
       ORDER BY deadline, important DESC, urgent DESC, entries.createdAt DESC
       LIMIT ${count}`,
      terms
    )
  const dated = await first('IS NOT NULL', limit)
  return [...dated, ...(await first('IS NULL', limit - dated.length))]
}
