import { expect, test } from 'vitest'
import { fakeSession } from '../../../../../test/fakes/fakeSession'
import {
  bodyOf,
  createDraftStore,
  fitsLimits,
  formOf,
  newDraft,
  saveAsEntry,
  sortDraft,
  unfinishedDrafts,
} from '.'

const draftOf = (transcript, edits = {}, target = { as: 'auto' }) => ({
  ...newDraft(target, 'Europe/London'),
  transcript,
  edits,
})
const form = (draft, smart) => formOf(draft, sortDraft(draft, [], smart))
const audio = {
  id: crypto.randomUUID(),
  path: 'audio/account/a.wav',
  mediaType: 'audio/wav',
  durationSec: 2,
  levels: [],
}

test('a changed transcript re-sorts only untouched fields', () => {
  const sorted = form(
    draftOf('buy tea and rice tomorrow', { title: 'Shop', deadline: null })
  )
  expect(sorted).toMatchObject({
    kind: 'task',
    title: 'Shop',
    deadline: null,
    items: [{ text: 'Tea' }, { text: 'Rice' }],
  })
})

test("the smart answer gives way to the type chip and to the user's edits", () => {
  const transcript = 'I was in my old school and it was flooding'
  const smart = { transcript, kind: 'dream', title: 'My old school', items: [] }
  expect(form(draftOf(transcript), smart)).toMatchObject({
    kind: 'dream',
    title: 'My old school',
  })
  expect(form(draftOf(transcript, { title: 'Mine' }), smart)).toMatchObject({
    kind: 'dream',
    title: 'Mine',
  })
  expect(form(draftOf(transcript, { kind: 'diary' }), smart).kind).toBe('diary')
  expect(form(draftOf(transcript, {}, { as: 'note' }), smart).kind).toBe('note')
})

test("a quadrant's mic places the task, and the plain mic does not", () => {
  expect(
    form(draftOf('Call Dana', {}, { as: 'task', quadrant: 'drop' })).placed
  ).toBe(true)
  expect(form(draftOf('Call Dana'))).toMatchObject({
    placed: false,
    urgent: false,
    important: false,
  })
})

test('details typed for a task follow it into a note', () => {
  const draft = draftOf('Call Dana', {
    kind: 'note',
    details: 'Her new number is on the fridge',
  })
  expect(bodyOf(draft.transcript, form(draft))).toBe(
    'Call Dana\n\nHer new number is on the fridge'
  )
})

test('limits count code points', () => {
  const fits = (title) => fitsLimits(draftOf(''), form(draftOf('', { title })))
  expect([fits('🌙'.repeat(120)), fits('a'.repeat(121))]).toEqual([true, false])
})

test('saving twice commits entry, items and recording once, and ends the draft', async () => {
  const session = await fakeSession()
  const drafts = createDraftStore(session)
  const draft = { ...draftOf('buy milk, eggs and bread'), audio }
  drafts.add(draft)
  const save = () =>
    saveAsEntry(drafts, session.services.files, draft.id, form(draft))
  await Promise.all([save(), save()])
  const counts = ['entries', 'checklistItems', 'recordings', 'drafts'].map(
    async (table) =>
      (await session.database.query(`SELECT 1 FROM ${table}`)).length
  )
  expect(await Promise.all(counts)).toEqual([1, 3, 1, 0])
})

test('a failed save commits nothing and keeps the draft', async () => {
  const session = await fakeSession()
  const drafts = createDraftStore(session)
  const draft = { ...draftOf('buy milk, eggs and bread'), audio }
  drafts.add(draft)
  await session.database.write((transaction) =>
    transaction.run(
      'audioFiles',
      'INSERT INTO audioFiles (recordingId, localPath) VALUES (?, ?)',
      [audio.id, 'taken']
    )
  )
  await expect(
    saveAsEntry(drafts, session.services.files, draft.id, form(draft))
  ).rejects.toThrow()
  expect(await session.database.select('entries', '')).toEqual([])
  expect(unfinishedDrafts(drafts.state.getState())).toEqual([draft])
})

test('one unreadable draft hides no other', async () => {
  const session = await fakeSession()
  createDraftStore(session).add(draftOf('Still here'))
  await session.database.write((transaction) =>
    transaction.run(
      'drafts',
      "INSERT INTO drafts (id, startedAt, content) VALUES ('0', 0, '{')"
    )
  )
  const drafts = createDraftStore(session)
  await drafts.load()
  expect(unfinishedDrafts(drafts.state.getState())).toMatchObject([
    { transcript: 'Still here' },
  ])
})

test('a draft that the database refused is there after a kill, until it is saved', async () => {
  const session = await fakeSession()
  const { services } = session
  const draft = { ...draftOf('Still here'), audio }
  await services.files.append(audio.path, new Uint8Array(3))
  const write = () => Promise.reject(new Error('The database is locked'))
  createDraftStore({ ...session, database: { write } }).add(draft)
  await expect.poll(() => services.files.contents.size).toBe(2)

  async function launch() {
    const drafts = createDraftStore(await fakeSession(services))
    await drafts.load()
    return drafts
  }
  const drafts = await launch()
  expect(unfinishedDrafts(drafts.state.getState())).toEqual([draft])
  await saveAsEntry(drafts, services.files, draft.id, form(draft))
  expect((await launch()).state.getState()).toEqual({})
  expect([...services.files.contents.keys()]).toEqual([audio.path])
})
