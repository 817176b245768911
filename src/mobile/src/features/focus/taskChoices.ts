import { inTaskOrder } from '@voice-do-diary/core/matrix'
import type { Entry } from '@voice-do-diary/core/model'
import type { Database } from '@/db'

export const CHOICE_TABLES = ['entries', 'searchWords']

/** The first open tasks that hold every term, by deadline and then priority. */
export async function readTaskChoices(
  database: Database,
  terms: string[],
  limit: number
): Promise<Entry[]> {
  const matching = `AND id IN (SELECT entryId FROM searchWords
    WHERE kind = 'task'${' AND instr(words, ?)'.repeat(terms.length)})`
  const first = (deadline: string, count: number) =>
    database.select(
      'entries',
      `INDEXED BY openTasks WHERE deleted = 0 AND kind = 'task' AND status = 'open'
         AND deadline ${deadline} ${terms.length > 0 ? matching : ''}
       ORDER BY deadline, important DESC, urgent DESC, createdAt DESC
       LIMIT ${count}`,
      terms
    )
  const dated = await first(`> ''`, limit)
  const undated = await first('IS NULL', limit - dated.length)
  return inTaskOrder([...dated, ...undated])
}
