import { TABLE_NAMES } from '@voice-do-diary/core/model'
import { isDeepStrictEqual } from 'node:util'

const CHILDREN = ['checklistItems', 'recordings']
export const keyOf = (table, id) => `${table}/${id}`

/** From each row's key to the row, deleted ones too. */
export async function rowsOn({ database }) {
  const rows = new Map()
  for (const table of TABLE_NAMES)
    for (const row of await database.select(table, ''))
      rows.set(keyOf(table, row.id), row)
  return rows
}

const liveIn = (rows, key) =>
  rows.get(key)?.deleted ? undefined : rows.get(key)

/** Children show only under a live entry, and each side purges the rest in its own time. */
function shownIn(rows, key) {
  const row = liveIn(rows, key)
  if (!row || !CHILDREN.includes(key.split('/')[0])) return row
  return liveIn(rows, keyOf('entries', row.entryId)) && row
}

export function* divergences(server, rows, name) {
  for (const key of new Set([...server.keys(), ...rows.keys()])) {
    const row = liveIn(rows, key)
    const neverPushed =
      !server.has(key) && (row?.isInbox || key.startsWith('settings/'))
    if (
      !neverPushed &&
      !isDeepStrictEqual(shownIn(server, key), shownIn(rows, key))
    )
      yield `divergence: ${key} on ${name}`
    if (
      row &&
      CHILDREN.includes(key.split('/')[0]) &&
      !rows.has(keyOf('entries', row.entryId))
    )
      yield `orphan: ${key} on ${name}`
  }
  const inboxes = [...rows.values()].filter((row) => row.isInbox).length
  if (inboxes !== 1) yield `${inboxes} Inboxes on ${name}`
}

/** `purged` holds, for each row that was ever purged, the latest delete behind it. */
export function* losses(rows, { edits, words, entryDeletes }, purged) {
  const latest = new Map()
  for (const edit of edits) {
    const key = `${keyOf(edit.table, edit.id)}/${edit.field}`
    if (!(latest.get(key)?.stamp > edit.stamp)) latest.set(key, edit)
  }

  for (const { table, id, field, value, stamp } of latest.values()) {
    const key = keyOf(table, id)
    const row = liveIn(rows, key)
    if (latest.get(`${key}/deleted`).value) {
      if (row && field === 'deleted') yield `resurrected: ${key}`
      continue
    }
    const entryId =
      CHILDREN.includes(table) && latest.get(`${key}/entryId`).value
    const erased = [key, keyOf('entries', entryId)].some(
      (it) => purged.get(it) >= stamp
    )
    const wentWithEntry =
      table === 'recordings' &&
      !row &&
      entryDeletes.some(
        (it) => it.entryId === entryId && !it.spared.includes(id)
      )
    if (!erased && !wentWithEntry && !isDeepStrictEqual(row?.[field], value))
      yield `lost edit: ${field} of ${key}`
  }

  // Text may go only with a delete: of its entry, or of the copy that kept it.
  const live = [...rows.values()].filter((row) => !row.deleted)
  const text = live.map((row) => row.body).join()
  const deletes = edits.filter(
    ({ field, value }) => field === 'deleted' && value
  )
  for (const { entryId, word } of words) {
    const deleted = deletes.some(
      ({ id, body }) => id === entryId || body?.includes(word)
    )
    if (!deleted && !text.includes(word))
      yield `lost text: ${word} of ${entryId}`
  }
}

export function* leftovers(rows, name) {
  for (const [key, row] of rows)
    if (row.deleted && row.transcript !== '')
      yield `not purged: ${key} on ${name}`
}
