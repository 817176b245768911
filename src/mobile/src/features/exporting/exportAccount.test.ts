import { INBOX_ID, newEntry } from '@voice-do-diary/core/model'
import { strFromU8, unzipSync } from 'fflate'
import { randomBytes, randomUUID } from 'node:crypto'
import { beforeEach, expect, test } from 'vitest'
import { insertRecording } from '@/db'
import { newDraft } from '@/features/drafts/draft'
import { createFormat, createTranslator } from '@/i18n'
import { fakeSession } from '../../../../../test/fakes/fakeSession'
import { exportAccount } from './exportAccount'

const { t } = createTranslator()
const NOON = Date.UTC(2026, 0, 5, 12)
let session, files

beforeEach(async () => {
  session = await fakeSession()
  files = session.services.files
})

async function insert(table, fields) {
  const row = { id: randomUUID(), ...fields }
  await session.database.write((transaction) => transaction.insert(table, row))
  return row
}

const addEntry = (kind, title, fields) =>
  insert(
    'entries',
    newEntry({ id: randomUUID(), kind, title, createdAt: NOON, ...fields })
  )

const addProject = (name, fields) =>
  insert('projects', {
    name,
    color: '#000000',
    isInbox: false,
    sortOrder: 1,
    createdAt: 1,
    ...fields,
  })

async function addRecording(entry, transcript, audio = randomBytes(100)) {
  const id = randomUUID()
  const path = `${session.audioFolder}/${id}.aac`
  await files.append(path, audio)
  await session.database.write((transaction) =>
    insertRecording(transaction, path, {
      id,
      transcript,
      entryId: entry.id,
      createdAt: NOON,
      sizeBytes: audio.length,
      durationSec: 65,
      levels: [1],
      mediaType: 'audio/aac',
    })
  )
  return { id, path, audio, file: `audio/2026-01-05_${id}.aac` }
}

const run = (request) =>
  exportAccount(session, {
    t,
    format: createFormat(session.services.locale, t),
    drafts: [],
    signal: new AbortController().signal,
    onProgress() {},
    ...request,
  })

async function exported(request) {
  const outcome = await run(request)
  const zipped = unzipSync(await files.read(outcome.path))
  const text = (name) => strFromU8(zipped[name])
  return { outcome, zipped, text, data: JSON.parse(text('data.json')) }
}

test('a task reads well in Markdown, and is whole in JSON with its audio', async () => {
  const work = await addProject('Work *2026*')
  const task = await addEntry('task', 'Send <the> budget', {
    projectId: work.id,
    body: 'First line\n# second',
    deadline: '2026-01-06T17:00:00.000Z',
    reminderOffsetMin: 60,
    important: true,
    placed: true,
  })
  await insert('checklistItems', {
    entryId: task.id,
    text: 'Post',
    done: false,
    sortOrder: 2,
  })
  await insert('checklistItems', {
    entryId: task.id,
    text: '[Sign]',
    done: true,
    sortOrder: 1,
  })
  const { audio, file } = await addRecording(
    task,
    'send the budget',
    randomBytes(1_300_000)
  )

  const { zipped, text, data } = await exported()
  expect(text('tasks.md').trim().split('\n\n')).toEqual([
    '# Tasks',
    '## Work \\*2026\\*',
    '### Send \\<the\\> budget',
    'Open · Due 6 January 2026, 17:00 · Reminder: 1 hour before · Schedule · Added 5 January 2026, 12:00',
    'First line  \n\\# second',
    '- [x] \\[Sign\\]\n- [ ] Post',
    `[Recording, 1:05](${file})`,
    '> send the budget',
  ])
  expect(data).toMatchObject({
    format: 'voice-do-diary',
    version: 1,
    recordings: [{ file, backedUp: false }],
  })
  expect(data.entries).toEqual([
    { ...task, deleted: undefined, updatedAt: expect.any(Number) },
  ])
  expect(audio.equals(zipped[file])).toBe(true)
})

test('the journal goes by date, at the clock time where it was written', async () => {
  await addEntry('dream', 'Later', {
    lucid: true,
    tags: ['water', '*sea'],
    utcOffsetMin: -300,
  })
  await addEntry('dream', 'Earlier', { entryDate: '2025-12-31' })
  await addRecording(
    await addEntry('diary', 'Canal', { mood: 4, body: 'A walk' }),
    'A walk'
  )
  const { text } = await exported()
  expect(text('dreams.md').match(/^##.*/gm)).toEqual([
    '## 31 December 2025',
    '### Earlier',
    '## 5 January 2026',
    '### Later',
  ])
  expect(text('dreams.md')).toContain(
    'Lucid · Tags: water, \\*sea · Added 5 January 2026, 07:00'
  )
  expect(text('diary.md').match(/Mood: Good|A walk/g)).toEqual([
    'Mood: Good',
    'A walk',
  ])
})

test('every row appears once across pages, with progress that only rises', async () => {
  const titles = Array.from({ length: 450 }, (_, index) => `Note ${index}`)
  for (const [index, title] of titles.entries())
    await addEntry('note', title, {
      createdAt: NOON + index,
      body: `🌙 ${randomBytes(2000).toString('hex')}`,
    })
  const progress = []
  const { text, data } = await exported({
    onProgress: (step) => progress.push(step),
  })
  expect(text('notes.md').match(/Note \d+/g)).toEqual(titles)
  expect(data.entries.map(({ title }) => title).sort()).toEqual(titles.sort())
  expect(new Set(progress).size).toBeGreaterThan(4)
  expect(progress).toEqual(progress.toSorted())
})

test('what was deleted stays out, and an entry whose project is gone is in Inbox', async () => {
  const gone = await addProject('Gone', { deleted: true })
  await addEntry('note', 'Kept', { projectId: gone.id })
  const deleted = await addEntry('note', 'Gone')
  await addRecording(deleted, 'Gone')
  await insert('checklistItems', {
    entryId: deleted.id,
    text: 'Gone',
    done: false,
    sortOrder: 0,
  })
  await session.database.write((transaction) =>
    transaction.update('entries', deleted.id, { deleted: true })
  )
  const { zipped, text, data } = await exported()
  expect(Object.keys(zipped)).toEqual([
    'data.json',
    'tasks.md',
    'notes.md',
    'diary.md',
    'dreams.md',
    'README.md',
  ])
  expect(Object.keys(zipped).map(text).join()).not.toContain('Gone')
  expect(text('notes.md')).toContain('## Inbox\n\n### Kept')
  expect(data.entries).toMatchObject([{ projectId: INBOX_ID }])
})

test('says which audio is not on this phone, and keeps its transcript', async () => {
  const lost = await addRecording(await addEntry('note', 'Lost'), 'lost words')
  await files.remove(lost.path)
  const remote = await addRecording(
    await addEntry('note', 'Remote'),
    'remote words'
  )
  await session.database.write(({ run }) => {
    run('audioFiles', 'DELETE FROM audioFiles WHERE recordingId = ?', [
      remote.id,
    ])
    run('recordings', "UPDATE recordings SET remoteKey = 'key' WHERE id = ?", [
      remote.id,
    ])
  })
  const { outcome, text, data } = await exported()
  expect(outcome.absentRecordings).toBe(2)
  expect(text('missing-audio.md').match(/^- .*/gm).sort()).toEqual([
    '- Lost · 5 January 2026, 12:00 · Not on this phone, and not backed up',
    '- Remote · 5 January 2026, 12:00 · Not on this phone, but in your backup',
  ])
  expect(text('notes.md')).toContain('> remote words')
  expect(data.recordings.map(({ file }) => file)).toEqual([null, null])
})

test('an unfinished draft is exported with its edits and audio', async () => {
  const path = `${session.audioFolder}/draft.wav`
  await files.append(path, Uint8Array.of(1, 2, 3))
  const draft = {
    ...newDraft({ as: 'auto' }, 'Europe/London'),
    transcript: 'half a thought',
    edits: { title: 'My title' },
    audio: {
      id: randomUUID(),
      path,
      mediaType: 'audio/wav',
      durationSec: 3,
      levels: [],
    },
  }
  const { zipped, text, data } = await exported({ drafts: [draft] })
  expect(text('drafts.md')).toContain('My title\n\nhalf a thought')
  expect(zipped[data.drafts[0].audio.file]).toEqual(Uint8Array.of(1, 2, 3))
})

test('refuses before writing when the zip would not fit, and says how much is lacking', async () => {
  await addRecording(await addEntry('note', 'Long'), '', randomBytes(2e6))
  files.free = 31e6
  const { status, lackingBytes } = await run()
  expect(status).toBe('noSpace')
  expect(await files.list('cache')).toEqual([])
  files.free += lackingBytes
  expect((await run()).status).toBe('written')
})

test.each([
  ['cancelled', (controller) => controller.abort()],
  ['noSpace', () => (files.free = 0)],
  [
    'Unreadable',
    () => (files.read = () => Promise.reject(new Error('Unreadable'))),
  ],
])(
  'an export that ends midway as %s leaves no file',
  async (status, interrupt) => {
    const entry = await addEntry('note', 'Long')
    await addRecording(entry, '', randomBytes(1e6))
    await addRecording(entry, '', randomBytes(1e6))
    await run()
    const controller = new AbortController()
    const outcome = await run({
      signal: controller.signal,
      onProgress: () => interrupt(controller),
    }).catch(({ message }) => ({ status: message }))
    expect(outcome.status).toBe(status)
    expect(await files.list('cache')).toEqual([])
  }
)

test('a recording that arrives during the export is not said to be in the zip', async () => {
  const entry = await addEntry('note', 'Idea')
  const early = await addRecording(entry, 'Early')
  const read = files.read.bind(files)
  files.read = async (path) => {
    if (path === early.path) await addRecording(entry, 'Late')
    return read(path)
  }
  const { data, outcome, text } = await exported()
  expect(data.recordings.map(({ file }) => file).sort()).toEqual([
    early.file,
    null,
  ])
  expect(outcome.absentRecordings).toBe(1)
  expect(text('missing-audio.md')).toContain('Idea')
})
