import { INBOX_ID, newEntry, SETTINGS_ID } from '@voice-do-diary/core/model'
import { rowOf } from '../server/support/rows'

/** Edits at random on any phone, and keeps a record of what should survive. */
export function createUser(dice) {
  const record = {
    /** Each field that was set: `{table, id, field, value, stamp, body}`. */
    edits: [],
    /** Each word added to a body: `{entryId, word}`. */
    words: [],
    /** Each delete of an entry, with the recordings that its Undo gave back. */
    entryDeletes: [],
  }
  let serial = 0
  const word = () => `<${++serial}>`

  async function note({ database }, table, id, patch) {
    const [stored] = await database.query(
      `SELECT * FROM ${table} WHERE id = ?`,
      [id]
    )
    const stamps = JSON.parse(stored.stamps)
    for (const [field, value] of Object.entries({ deleted: false, ...patch }))
      if (!['id', 'remoteKey'].includes(field))
        record.edits.push({
          table,
          id,
          field,
          value,
          stamp: stamps[field],
          body: stored.body,
        })
    if (['checklistItems', 'recordings'].includes(table))
      await note({ database }, 'entries', stored.entryId, {})
  }
  async function insert(device, table, fields) {
    const row = rowOf(table, { id: dice.id(), ...fields })
    await device.database.write((it) => it.insert(table, row))
    await note(device, table, row.id, row)
  }
  async function update(device, table, id, patch) {
    await device.database.write((it) => it.update(table, id, patch))
    await note(device, table, id, patch)
  }

  /** A row that the user could be looking at. */
  async function shown({ database }, table) {
    const underLiveEntry = ['checklistItems', 'recordings'].includes(table)
      ? 'AND entryId IN (SELECT id FROM entries WHERE deleted = 0)'
      : ''
    return dice.pick(
      await database.select(
        table,
        `WHERE deleted = 0 AND id != '${INBOX_ID}' ${underLiveEntry} ORDER BY id`
      )
    )
  }
  const on = (table, act) => async (device) => {
    const row = await shown(device, table)
    if (row) await act(device, row)
  }
  const change = (table, patchFor) =>
    on(table, (device, row) => update(device, table, row.id, patchFor(row)))

  const addEntry = (device) =>
    insert(
      device,
      'entries',
      newEntry({
        id: dice.id(),
        kind: 'task',
        title: word(),
        createdAt: device.now(),
      })
    )
  const addWord = change('entries', ({ id, body }) => {
    record.words.push({ entryId: id, word: word() })
    return { body: body + record.words.at(-1).word }
  })
  const addItem = on('entries', (device, { id }) =>
    insert(device, 'checklistItems', { entryId: id, text: word() })
  )
  const actions = [
    addEntry,
    addWord,
    addWord,
    addWord,
    addItem,
    addItem,
    on('entries', (device, { id }) =>
      insert(device, 'recordings', {
        entryId: id,
        transcript: word(),
        createdAt: device.now(),
      })
    ),
    on('entries', async (device, { id }) => {
      const projectId = (await shown(device, 'projects'))?.id ?? INBOX_ID
      await update(device, 'entries', id, { projectId })
    }),
    change('entries', () => ({ title: word() })),
    change('entries', () => ({
      urgent: dice.chance(0.5),
      important: dice.chance(0.5),
    })),
    change('entries', ({ id }) => {
      record.entryDeletes.push({ entryId: id, spared: [] })
      return { deleted: true }
    }),
    change('checklistItems', ({ done }) =>
      dice.pick([{ done: !done }, { text: word() }, { deleted: true }])
    ),
    change('recordings', () =>
      dice.pick([{ transcript: word() }, { deleted: true }])
    ),
    change('projects', () => dice.pick([{ name: word() }, { deleted: true }])),
    (device) => insert(device, dice.pick(['projects', 'focusSessions']), {}),
    (device) =>
      update(device, 'settings', SETTINGS_ID, {
        [dice.pick(['workMin', 'longBreakMin'])]: 5 + dice.below(50),
      }),
  ]

  return {
    record,
    addEntry,
    edit: (device) => dice.pick(actions)(device),
    deleteThenUndo: (device, meanwhile) =>
      on('entries', async (_, { id }) => {
        await update(device, 'entries', id, { deleted: true })
        const spared = []
        record.entryDeletes.push({ entryId: id, spared })
        if ((await meanwhile()) === 'killed') return
        // That sync may have told of an older delete, long since purged.
        if (!(await device.database.find('entries', id))) return
        const wasDeleted = (await device.database.find('entries', id)).deleted
        await update(device, 'entries', id, { deleted: false })
        const kept = await device.database.select(
          'recordings',
          'WHERE entryId = ? AND deleted = 0',
          [id]
        )
        spared.push(...kept.map((recording) => recording.id))
        if (wasDeleted)
          for (const it of spared) await note(device, 'recordings', it, {})
      })(device),
  }
}
