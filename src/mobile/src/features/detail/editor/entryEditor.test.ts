import { newEntry } from '@voice-do-diary/core/model'
import fc from 'fast-check'
import { v7 as uuid } from 'uuid'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import {
  fakeServices,
  fakeSession,
} from '../../../../../../test/fakes/fakeSession'
import { editorFor, saveLeftoverEdits } from './editors'
import { RETRY_MS, TYPING_PAUSE_MS } from './entryEditor'

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())
const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms)
const item = (text) => ({ id: uuid(), text, done: false })
const id = uuid()

async function opened(session) {
  const { database } = session
  const editor = editorFor(session, id)
  const close = editor.open()
  await pass()
  const disk = await session.services.sql.open('account.db')
  return {
    session,
    editor,
    close,
    shown: () => editor.state.getState().content,
    problem: () => editor.state.getState().problem,
    stored: () => database.find('entries', id),
    storedItems: () =>
      database.select(
        'checklistItems',
        'WHERE deleted = 0 ORDER BY sortOrder, id'
      ),
    fillDisk: (full) => disk.query(`PRAGMA query_only = ${Number(full)}`),
    async pull(assignment) {
      await database.write((transaction) =>
        transaction.run('entries', `UPDATE entries SET ${assignment}`)
      )
      await pass()
    },
  }
}

async function openTask() {
  const session = await fakeSession(fakeServices())
  await session.database.write((transaction) =>
    transaction.insert(
      'entries',
      newEntry({ id, kind: 'task', title: 'Shop', body: 'Soon', createdAt: 1 })
    )
  )
  return opened(session)
}

async function killAndRelaunch(session) {
  await session.close()
  const next = await fakeSession(session.services)
  await saveLeftoverEdits(next)
  return next
}

const texts = (items) => items.map(({ text }) => text)

test('a burst of typing writes the entry once, and keeps the space under the caret', async () => {
  const { session, editor, shown, stored } = await openTask()
  let writes = 0
  session.database.subscribe(({ byUser }) => (writes += Number(byUser)))
  for (const title of ['Shop f', 'Shop fo', 'Shop for', 'Shop for ']) {
    editor.typeTitle(title)
    await pass(100)
  }
  await pass(TYPING_PAUSE_MS)
  expect(writes).toBe(1)
  expect((await stored()).title).toBe('Shop for')
  expect(shown().entry.title).toBe('Shop for ')
})

test('looking, or typing and taking it back, is no edit', async () => {
  const { session, editor, close } = await openTask()
  const stamps = () => session.database.query('SELECT stamps FROM entries')
  const before = await stamps()
  editor.typeBody('Soon!')
  editor.typeBody('Soon')
  editor.change({ kind: 'task' })
  await close()
  expect(await stamps()).toEqual(before)
})

test('leaving and backgrounding save at once', async () => {
  const { session, editor, close, stored } = await openTask()
  editor.typeBody('Today')
  session.services.foreground.setState(false, true)
  await pass()
  expect((await stored()).body).toBe('Today')
  editor.typeBody('Tonight')
  await close()
  expect((await stored()).body).toBe('Tonight')
  expect(await session.database.query('SELECT * FROM unsavedEdits')).toEqual([])
})

test('what was being typed when the app was killed is saved at the next launch', async () => {
  const { session, editor } = await openTask()
  editor.typeBody('Half a thou')
  editor.setItems([item('Milk'), item('')])
  const { database } = await killAndRelaunch(session)
  expect(await database.query('SELECT body FROM entries')).toEqual([
    { body: 'Half a thou' },
  ])
  expect(texts(await database.select('checklistItems', ''))).toEqual(['Milk'])
})

test('text over a limit is kept whole through a restart, and blocks no other edit', async () => {
  const first = await openTask()
  const [title, body, line] = [121, 20_001, 201].map((n) => '🙂'.repeat(n))
  first.editor.typeTitle(title)
  first.editor.typeBody(body)
  first.editor.setItems([item(line), item('Eggs')])
  first.editor.change({ urgent: true })
  await first.close()
  expect(first.problem()).toBe('tooLong')
  expect(await first.stored()).toMatchObject({ title: 'Shop', urgent: true })
  expect(texts(await first.storedItems())).toEqual(['Eggs'])

  const { editor, shown, close, stored } = await opened(
    await killAndRelaunch(first.session)
  )
  expect(shown().entry).toMatchObject({ title, body })
  expect(texts(shown().items)).toEqual([line, 'Eggs'])
  editor.typeTitle('🙂'.repeat(120))
  await close()
  expect((await stored()).title).toBe('🙂'.repeat(120))
})

test('a title rubbed out letter by letter goes back to what it was, and a blank item goes', async () => {
  const { editor, shown, close, stored, storedItems } = await openTask()
  const milk = item('Milk')
  editor.setItems([milk])
  for (const title of ['Sho', 'S', ' ']) {
    editor.typeTitle(title)
    await pass(TYPING_PAUSE_MS)
  }
  editor.setItems([{ ...milk, text: '' }])
  await pass(TYPING_PAUSE_MS)
  expect([shown().entry.title, texts(shown().items)]).toEqual([' ', ['']])
  await close()
  expect((await stored()).title).toBe('Shop')
  expect(await storedItems()).toEqual([])
})

test('a failed save keeps the typing after leaving, and is tried again', async () => {
  const { session, editor, close, problem, stored, fillDisk } = await openTask()
  await fillDisk(true)
  editor.typeBody('Precious')
  await close()
  expect(problem()).toBe('failed')
  const again = await opened(session)
  expect(again.shown().entry.body).toBe('Precious')
  await again.close()
  await fillDisk(false)
  await pass(RETRY_MS)
  expect([(await stored()).body, problem()]).toEqual(['Precious', undefined])
})

test('a pull shows at once, but never replaces typing, and its body is kept as a copy', async () => {
  const { session, editor, shown, close, pull } = await openTask()
  editor.typeBody('Mine')
  await pull("title = 'Their title', body = 'Theirs'")
  expect(shown().entry).toMatchObject({ title: 'Their title', body: 'Mine' })
  await close()
  expect(
    await session.database.query(
      'SELECT title, body, conflictOf FROM entries ORDER BY body'
    )
  ).toEqual([
    { title: 'Their title', body: 'Mine', conflictOf: null },
    { title: 'Their title', body: 'Theirs', conflictOf: id },
  ])
})

test('an entry deleted elsewhere is gone, unless it was being typed in', async () => {
  const { editor, shown, close, stored, pull } = await openTask()
  await pull('deleted = 1')
  expect(shown()).toBeNull()
  await pull('deleted = 0')
  editor.typeBody('Wait')
  await pull('deleted = 1')
  await close()
  expect(await stored()).toMatchObject({ body: 'Wait', deleted: false })
})

test('edits left behind never revive an entry that was then deleted', async () => {
  const { session, editor, close, stored, pull, fillDisk } = await openTask()
  editor.typeBody('Kept')
  await pass()
  await fillDisk(true)
  await close()
  await fillDisk(false)
  await pull('deleted = 1')
  await pass(RETRY_MS)
  expect((await stored()).deleted).toBe(true)
  expect((await opened(session)).shown()).toBeNull()
  const { database } = await killAndRelaunch(session)
  expect((await database.find('entries', id)).deleted).toBe(true)
  expect(await database.query('SELECT * FROM unsavedEdits')).toEqual([])
})

test('rubbing out the title and then deleting the entry leaves it deleted', async () => {
  const { editor, close, stored, pull } = await openTask()
  editor.typeTitle('S')
  await pass(TYPING_PAUSE_MS)
  editor.typeTitle('')
  await editor.finish()
  await pull('deleted = 1')
  await close()
  expect(await stored()).toMatchObject({ title: 'Shop', deleted: true })
})

test('Undo puts an item back in its place, also after leaving', async () => {
  const { editor, close, storedItems } = await openTask()
  const items = ['Milk', 'Eggs', 'Bread'].map(item)
  editor.setItems(items)
  const undo = editor.removeItem(items[1].id)
  await close()
  expect(texts(await storedItems())).toEqual(['Milk', 'Bread'])
  undo()
  await pass()
  expect(texts(await storedItems())).toEqual(['Milk', 'Eggs', 'Bread'])
})

test('whenever saves land among the edits, the screen and then the database hold what was done', async () => {
  const step = fc.record({
    act: fc.constantFrom(
      'add',
      'type',
      'tick',
      'move',
      'remove',
      'undo',
      'body'
    ),
    at: fc.nat(5),
    to: fc.nat(5),
    word: fc.constantFrom('a', 'b', 'c'),
    turns: fc.nat(60),
  })
  await fc.assert(
    fc.asyncProperty(fc.array(step, { size: 'medium' }), async (steps) => {
      const { session, editor, shown, close, storedItems } = await openTask()
      const items = []
      let body = 'Soon'
      for (const { act, at, to, word, turns } of steps) {
        const index = at % items.length
        const target = items[index]
        if (act === 'body') editor.typeBody((body = word))
        else if (act === 'add' || !target) items.splice(to, 0, item(word))
        else if (act === 'type') target.text = word
        else if (act === 'tick') target.done = !target.done
        else if (act === 'move') items.splice(to, 0, ...items.splice(index, 1))
        else if (act === 'remove') items.splice(index, 1)
        else {
          const undo = editor.removeItem(target.id)
          for (let turn = 0; turn < turns; turn++) await null
          undo()
        }
        if (act !== 'undo' || !target) editor.setItems(structuredClone(items))
        for (let turn = 0; turn < turns; turn++) await null
        expect(shown()).toMatchObject({ entry: { body }, items })
      }
      await close()
      expect(await storedItems()).toMatchObject(items)
      expect(await session.database.query('SELECT body FROM entries')).toEqual([
        { body },
      ])
      expect(session.services.seen.failures).toEqual([])
    }),
    { numRuns: 60 }
  )
}, 30_000)
