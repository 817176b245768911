import { newEntry } from '@voice-do-diary/core/model'
import { applyEdit } from '@voice-do-diary/core/sync'
import { randomUUID } from 'node:crypto'
import { upsertStatement } from '@/db/codec'
import { databaseName } from '@/features/auth/accountStorage'
import { centreOf } from './pointers'

export const LONGEST_TITLE =
  'Ask the Stadtwerke about the Fernwärmeanschlussgebühr, then compare it with last year and write back to the landlord too'

export async function runSql(page, statements) {
  const userId = await page.evaluate(
    () => JSON.parse(localStorage['secrets.signIn']).user.id
  )
  await page.evaluate(
    ([name, batch]) => window.preview.sqlHost.batch(name, batch),
    [databaseName(userId), statements]
  )
}

/** Puts tasks straight into the phone's database, the first being the newest, and restarts. */
export async function addTasks(phone, tasks) {
  const { page } = phone
  const editor = { deviceId: 'test', now: Date.now }
  const now = Date.now()
  const statements = tasks.map((fields, index) => {
    const row = newEntry({
      id: randomUUID(),
      kind: 'task',
      createdAt: now - index,
      ...fields,
    })
    const stamped = applyEdit('entries', undefined, row, editor)
    return upsertStatement('entries', stamped, false)
  })
  await runSql(page, statements)
  await page.reload()
  await phone.mic.waitFor()
}

export const numbered = (count, fields) =>
  Array.from({ length: count }, (_, index) => ({
    title: `Errand ${index + 1}`,
    ...fields,
  }))

/** A task's row or card, whose name goes on to say when it is due. */
export const taskIn = (container, title) =>
  container.getByRole('button', { name: new RegExp(`^${title}(,|$)`) })

export const quadrant = (page, name) =>
  page.getByRole('group', { name, exact: true })

export const gripOf = (phone, title) => phone.button(`Move “${title}” to…`)

/** Carries `from` over `to`, a locator or a point, and keeps hold of it. */
export async function carry(pointer, from, to) {
  await pointer.down(await centreOf(from))
  await pointer.move('x' in to ? to : await centreOf(to))
}

/** Pulls a row sideways and keeps hold of it. Gives the point where it began. */
export async function pull(pointer, row, distance) {
  const { x, y } = await centreOf(row)
  await carry(pointer, row, { x: x + distance, y })
  return { x, y }
}

/** Names as they are drawn: a recycling list keeps its elements in any order. */
export const fromTheTop = (locator) =>
  locator.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((element) => element.ariaLabel ?? element.textContent)
  )

/** The haptic cues played since the last call. */
export const takeHaptics = (page) =>
  page.evaluate(() => {
    const cues = performance.getEntriesByName('haptic')
    performance.clearMarks('haptic')
    return cues.map(({ detail }) => detail)
  })
