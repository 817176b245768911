import {
  ENTRY_KINDS,
  type EntryKind,
  type Rows,
} from '@voice-do-diary/core/model'
import { type Database, decodeRow, placeholders } from '@/db'
import { soundOf } from '../audio'
import { eachPage, eachPageOfKind } from '../contents'
import type { ExportJob } from '../job'
import type { WriteText } from '../zipWriter'
import { inlineText } from './escape'
import { createPassages, paragraphs, type Passages } from './passages'

const FILE_NAMES = {
  task: 'tasks.md',
  note: 'notes.md',
  diary: 'diary.md',
  dream: 'dreams.md',
  drafts: 'drafts.md',
  absent: 'missing-audio.md',
  readme: 'README.md',
}

async function childrenOf<T extends 'checklistItems' | 'recordings'>(
  database: Database,
  table: T,
  order: keyof Rows[T] & string,
  entryIds: string[]
) {
  const rows = await database.select(
    table,
    `WHERE entryId IN (${placeholders(entryIds)}) AND deleted = 0 ORDER BY entryId, ${order}`,
    entryIds
  )
  const byEntry = new Map(entryIds.map((id) => [id, [] as Rows[T][]]))
  for (const row of rows) byEntry.get(row.entryId)?.push(row)
  return (entryId: string) => byEntry.get(entryId) ?? []
}

function writeEntries(
  job: ExportJob,
  passages: Passages,
  kind: EntryKind,
  write: WriteText
) {
  const { database } = job
  let section = ''
  return eachPageOfKind(database, kind, async (rows, ids) => {
    const items = await childrenOf(database, 'checklistItems', 'sortOrder', ids)
    const recordings = await childrenOf(
      database,
      'recordings',
      'createdAt',
      ids
    )
    let page = ''
    for (const row of rows) {
      const entry = decodeRow('entries', row)
      const heading = passages.section(entry)
      if (heading !== section) page += paragraphs(heading)
      section = heading
      page += passages.entry(entry, items(entry.id), recordings(entry.id))
    }
    await write(page)
    job.advance(rows.length)
  })
}

async function writeAbsences(
  { database, drafts, absent, t }: ExportJob,
  passages: Passages,
  write: WriteText
) {
  await write(paragraphs(t('exporting.file.aboutAbsent')))
  await eachPage(database, 'recordings', async (rows) => {
    const recordings = rows
      .filter(({ id }) => absent.has(String(id)))
      .map((row) => decodeRow('recordings', row))
    const entryIds = recordings.map(({ entryId }) => entryId)
    const entries = await database.query<{ id: string; title: string }>(
      `SELECT id, title FROM entries WHERE id IN (${placeholders(entryIds)})`,
      entryIds
    )
    const titles = new Map(entries.map(({ id, title }) => [id, title]))
    await write(
      recordings
        .map((one) => passages.absence(one, titles.get(one.entryId) ?? ''))
        .join('')
    )
  })
  for (const sound of drafts.map(soundOf)) {
    if (sound && absent.has(sound.id))
      await write(passages.absence(sound, t('exporting.file.titles.drafts')))
  }
}

export async function writeMarkdown(job: ExportJob): Promise<void> {
  const { zip, t, drafts } = job
  const passages = createPassages(job)
  const add = (
    document: keyof typeof FILE_NAMES,
    fill: (write: WriteText) => Promise<void>
  ) =>
    zip.addText(FILE_NAMES[document], async (write) => {
      await write(paragraphs(`# ${t(`exporting.file.titles.${document}`)}`))
      await fill(write)
    })

  for (const kind of ENTRY_KINDS)
    await add(kind, (write) => writeEntries(job, passages, kind, write))
  if (drafts.length > 0)
    await add('drafts', (write) => write(drafts.map(passages.draft).join('')))
  if (job.absent.size > 0)
    await add('absent', (write) => writeAbsences(job, passages, write))
  await add('readme', (write) =>
    write(
      paragraphs(
        `${inlineText(job.user.email)} · ${passages.moment(job.now)}`,
        t('exporting.file.about')
      )
    )
  )
}
