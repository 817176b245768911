import {
  type FocusTimer,
  newPhase,
  type PhaseAction,
  timerAt,
} from '@voice-do-diary/core/focus'
import type { FocusSession, Settings } from '@voice-do-diary/core/model'
import { applyEdit, type Editor } from '@voice-do-diary/core/sync'
import { v7 as uuid } from 'uuid'
import {
  type Database,
  decodeStamped,
  type Transaction,
  upsertStatement,
} from '@/db'
import { readFocus, readLinkedTask } from './storedFocus'

// What the clock did gets the earliest stamp that it can. A device that has not
// heard of a pause or a skip then cannot overrule it by seeing time run out.
const CLOCK: Editor = { deviceId: 'clock', now: () => 0 }

interface Moment {
  timer: FocusTimer
  settings: Settings
  now: number
}

/** Stores what the clock has done, and lets `change` act on the result. */
function settleThen<R>(
  database: Database,
  change: (moment: Moment, transaction: Transaction) => R | Promise<R>
): Promise<R> {
  return database.write(async (transaction) => {
    const now = Date.now()
    const stored = await readFocus(database)
    const timer = timerAt(stored, now)
    for (const row of timer.unstored) {
      const [old] = await database.query(
        'SELECT * FROM focusSessions WHERE id = ?',
        [row.id]
      )
      const settled = applyEdit(
        'focusSessions',
        old && decodeStamped('focusSessions', old),
        old ? timingOf(row) : row,
        CLOCK
      )
      transaction.run(
        'focusSessions',
        ...upsertStatement('focusSessions', settled, true)
      )
    }
    return change({ timer, settings: stored.settings, now }, transaction)
  })
}

/** These are stamped together, so that sync never mixes two devices' timings. */
function timingOf({ pausedAt, pausedMs, endedAt, completed }: FocusSession) {
  return { pausedAt, pausedMs, endedAt, completed }
}

async function storePhase(transaction: Transaction, row: FocusSession) {
  if (await transaction.find('focusSessions', row.id))
    await transaction.update('focusSessions', row.id, timingOf(row))
  else await transaction.insert('focusSessions', row)
}

export function settleFocus(database: Database): Promise<Moment> {
  return settleThen(database, (moment) => moment)
}

/** Does nothing while a phase is under way. A task that is done is let go. */
export function startWork(database: Database): Promise<void> {
  return settleThen(database, async ({ timer, settings, now }, transaction) => {
    if (timer.current) return
    const task = await readLinkedTask(database, null)
    const entryId = task?.status === 'open' ? task.id : null
    chooseTask(transaction, entryId)
    await transaction.insert(
      'focusSessions',
      newPhase({ id: uuid(), phase: 'work', entryId, startedAt: now }, settings)
    )
  })
}

/**
 * Acts on the phase that the user was looking at, and does nothing if it has
 * ended meanwhile. Gives the change that puts the phase back as it was.
 */
export function actOnPhase(
  database: Database,
  phaseId: string,
  action: PhaseAction
): Promise<() => Promise<void>> {
  return settleThen(database, async ({ timer, settings, now }, transaction) => {
    const { current } = timer
    if (current?.id !== phaseId) return async () => {}
    const rows = action(current, now, settings)
    for (const row of rows) await storePhase(transaction, row)
    return () =>
      database.write(async (reversal) => {
        for (const { id } of rows) {
          const patch = id === phaseId ? timingOf(current) : { deleted: true }
          await reversal.update('focusSessions', id, patch)
        }
      })
  })
}

function chooseTask(transaction: Transaction, entryId: string | null) {
  transaction.run('focusChoice', 'UPDATE focusChoice SET entryId = ?', [
    entryId,
  ])
}

/** Links the work under way, if any, and the work phases after it. */
export function linkTask(
  database: Database,
  entryId: string | null
): Promise<void> {
  return settleThen(database, async ({ timer: { current } }, transaction) => {
    chooseTask(transaction, entryId)
    if (current?.phase === 'work')
      await transaction.update('focusSessions', current.id, { entryId })
  })
}
