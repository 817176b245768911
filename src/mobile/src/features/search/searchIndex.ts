import type { Entry } from '@voice-do-diary/core/model'
import { type Passage, searchableWords } from '@voice-do-diary/core/search'
import { foldText } from '@voice-do-diary/core/text'
import { type Database, placeholders, type Transaction } from '@/db'
import type { Session } from '@/features/auth'
import { readPassages, TEXT_TABLES } from './passages'

// A save waits for the batch in hand, so those that nobody asked for are small.
const BACKGROUND_BATCH = 100
const AWAITED_BATCH = 600
const PAUSE_MS = 120

interface QueuedEntry extends Pick<
  Entry,
  'id' | 'kind' | 'title' | 'entryDate' | 'createdAt'
> {
  /** As JSON. */
  tags: string
}

function addToIndex(
  transaction: Transaction,
  { id, kind, title, tags, entryDate, createdAt }: QueuedEntry,
  passages: Passage[] = []
) {
  // Other kinds keep their tags unseen, in case they become a dream again.
  const shownTags = kind === 'dream' ? (JSON.parse(tags) as string[]) : []
  const texts = [title, ...shownTags, ...passages.map(({ text }) => text)]
  transaction.run(
    'searchWords',
    'INSERT INTO searchWords (entryId, kind, entryDate, createdAt, words) VALUES (?, ?, ?, ?, ?)',
    [id, kind, entryDate, createdAt, searchableWords(texts)]
  )
  for (const tag of shownTags) {
    transaction.run(
      'dreamTags',
      'INSERT OR IGNORE INTO dreamTags (entryId, folded, tag, entryDate, createdAt) VALUES (?, ?, ?, ?, ?)',
      [id, foldText(tag), tag, entryDate, createdAt]
    )
  }
}

/** Indexes the newest of the changed entries, and tells whether more may wait. */
function indexBatch(database: Database, size: number): Promise<boolean> {
  return database.write(async (transaction) => {
    const queued = await database.query<{ entryId: string }>(
      `SELECT entryId FROM searchQueue ORDER BY entryId DESC LIMIT ${size}`
    )
    if (queued.length === 0) return false

    const ids = queued.map(({ entryId }) => entryId)
    const inBatch = `IN (${placeholders(ids)})`
    const [entries, passages] = await Promise.all([
      database.query<QueuedEntry>(
        `SELECT id, kind, title, tags, entryDate, createdAt FROM entries
         WHERE id ${inBatch} AND NOT deleted`,
        ids
      ),
      readPassages(database, ids),
    ])
    for (const table of ['searchQueue', 'searchWords', 'dreamTags'])
      transaction.run(
        table,
        `DELETE FROM ${table} WHERE entryId ${inBatch}`,
        ids
      )
    for (const entry of entries)
      addToIndex(transaction, entry, passages.get(entry.id))
    return ids.length === size
  })
}

/** Resolves once the index holds everything that has been committed. */
export async function finishIndexing(database: Database): Promise<void> {
  let more = true
  while (more) more = await indexBatch(database, AWAITED_BATCH)
}

/** Works off changes in the background, until stopped or the account closes. */
export function keepIndexFresh({
  database,
  services,
  signal,
}: Session): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  let stopped = false

  function schedule() {
    timer ??= setTimeout(() => void work(), PAUSE_MS)
  }

  async function work() {
    timer = undefined
    if (stopped || signal.aborted) return
    try {
      if (await indexBatch(database, BACKGROUND_BATCH)) schedule()
    } catch (error) {
      // The queue is intact, so the next change or search tries again.
      services.log.failure('index', error)
    }
  }

  const unsubscribe = database.subscribe(({ tables }) => {
    if (TEXT_TABLES.some((table) => tables.has(table))) schedule()
  })
  schedule()
  return () => {
    stopped = true
    unsubscribe()
  }
}
