import { newEntry } from '@voice-do-diary/core/model'
import { applyEdit } from '@voice-do-diary/core/sync'
import { randomUUID } from 'node:crypto'

const createdAt = Date.parse('2027-03-01T08:00:00Z')

const EXAMPLES = {
  projects: {
    name: 'Garden',
    color: '#4350D8',
    isInbox: false,
    sortOrder: 1,
    createdAt,
  },
  entries: newEntry({ id: '', kind: 'note', title: 'A note', createdAt }),
  checklistItems: { text: 'Milk', done: false, sortOrder: 0 },
  recordings: {
    remoteKey: null,
    mediaType: 'audio/aac',
    durationSec: 3,
    sizeBytes: 9000,
    levels: [10, 80],
    transcript: 'What was said',
    createdAt,
  },
  focusSessions: {
    entryId: null,
    phase: 'work',
    plannedMin: 25,
    startedAt: createdAt,
    pausedAt: null,
    pausedMs: 0,
    endedAt: null,
    completed: false,
  },
}

export const rowOf = (table, fields) => ({
  ...EXAMPLES[table],
  id: randomUUID(),
  ...fields,
})

const editor = (time, deviceId) => ({ deviceId, now: () => createdAt + time })

/** A new row, as a phone would push it. */
export const made = (table, fields) => ({
  table,
  ...applyEdit(table, undefined, rowOf(table, fields), editor(0, 'a')),
})

export const edited = (change, patch, time = 1, deviceId = 'a') => ({
  table: change.table,
  ...applyEdit(change.table, change, patch, editor(time, deviceId)),
})

export const push = async (user, ...changes) =>
  (await user.call('POST', '/sync/push', { changes })).body

export const pull = async (user, since = 0) =>
  (await user.call('GET', `/sync/pull?since=${since}`)).body

/** The server's present version of a pushed row. */
export const pulled = async (user, { row }) =>
  (await pull(user)).changes.find(({ id }) => id === row.id)
