import type { Entry } from '@voice-do-diary/core/model'
import { cleanText, singleLine } from '@voice-do-diary/core/text'
import { v7 as uuid } from 'uuid'
import type { Database, Transaction } from '@/db'
import {
  type Content,
  differing,
  type Edits,
  editsSchema,
  hasEdits,
  isEmpty,
  NO_EDITS,
} from './edits'

/** Null for an entry that this device does not have. */
export async function readContent(
  database: Database,
  id: string
): Promise<Content | null> {
  const [entry, items] = await Promise.all([
    database.find('entries', id),
    database.select('checklistItems', 'WHERE entryId = ? AND deleted = 0', [
      id,
    ]),
  ])
  return entry ? { entry, items } : null
}

export async function readUnsaved(
  database: Database,
  id: string
): Promise<Edits> {
  const [row] = await database.query<{ content: string }>(
    'SELECT content FROM unsavedEdits WHERE entryId = ?',
    [id]
  )
  return row ? editsSchema.parse(JSON.parse(row.content)) : NO_EDITS
}

export function keepUnsaved(
  transaction: Transaction,
  id: string,
  edits: Edits
) {
  if (hasEdits(edits))
    transaction.run(
      'unsavedEdits',
      'INSERT OR REPLACE INTO unsavedEdits (entryId, content) VALUES (?, ?)',
      [id, JSON.stringify(edits)]
    )
  else
    transaction.run(
      'unsavedEdits',
      'DELETE FROM unsavedEdits WHERE entryId = ?',
      [id]
    )
}

/** A body that was pulled in under the typing was never seen, so it must not be lost. */
function replacesUnseenBody({ body }: Entry, { entry, baseBody }: Edits) {
  if (entry.body === undefined || baseBody === undefined) return false
  return body !== cleanText(baseBody) && !entry.body.startsWith(body)
}

/** Writes only what differs, so that looking at an entry never counts as editing it. */
export async function writeEdits(
  transaction: Transaction,
  entry: Entry,
  edits: Edits
): Promise<void> {
  if (replacesUnseenBody(entry, edits))
    await transaction.insert('entries', {
      ...entry,
      id: uuid(),
      conflictOf: entry.id,
      reminderOffsetMin: null,
    })
  const title = edits.entry.title ? singleLine(edits.entry.title) : entry.title
  const fields = differing({ ...edits.entry, title }, entry)
  if (!isEmpty(fields)) await transaction.update('entries', entry.id, fields)

  for (const [id, { text, ...others }] of Object.entries(edits.items)) {
    const item = await transaction.find('checklistItems', id)
    // Any other change to a deleted row would bring it back.
    if (others.deleted && item?.deleted) continue
    const words = text && !others.deleted ? { text: singleLine(text) } : null
    const patch = differing({ ...others, ...words }, item)
    if (item && !isEmpty(patch))
      await transaction.update('checklistItems', id, patch)
    else if (!item && words)
      await transaction.insert('checklistItems', {
        done: false,
        sortOrder: 0,
        ...others,
        ...words,
        id,
        entryId: entry.id,
      })
  }
}
