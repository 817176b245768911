import { INBOX } from '@voice-do-diary/core/model'
import { dayOf } from '@voice-do-diary/core/time'
import type { Session } from '@/features/auth'
import type { Files } from '@/ports'
import { writeAudio } from './audio'
import { measureExport } from './contents'
import type { ExportJob } from './job'
import { writeJson } from './json'
import { writeMarkdown } from './markdown/documents'
import { createZipWriter } from './zipWriter'

const FOLDER = 'cache/export'
/** Left free, so that an export never costs the next recording its room. */
const SPARE_BYTES = 30_000_000
/** A row takes about as long to write as this much audio. */
const ROW_WORK_BYTES = 20_000

export type ExportOutcome =
  | { status: 'written'; path: string; bytes: number; absentRecordings: number }
  | { status: 'noSpace'; lackingBytes: number }
  | { status: 'cancelled' }

interface ExportRequest extends Pick<ExportJob, 'drafts' | 't' | 'format'> {
  signal: AbortSignal
  /** From 0 to 1, in whole hundredths. */
  onProgress(fraction: number): void
}

/** The zip outlives the share sheet, because the receiving app may read it later. */
export const removeExport = (files: Files) => files.remove(FOLDER)

/** Writes the whole account into one zip. Any other outcome leaves no file. */
export async function exportAccount(
  { database, services: { files }, user }: Session,
  { signal, onProgress, ...request }: ExportRequest
): Promise<ExportOutcome> {
  await removeExport(files)
  const size = await measureExport(database)
  for (const { audio } of request.drafts)
    size.bytes += (audio && (await files.size(audio.path))) ?? 0

  async function shortage(): Promise<ExportOutcome | null> {
    const lackingBytes = size.bytes + SPARE_BYTES - (await files.freeBytes())
    return lackingBytes > 0 ? { status: 'noSpace', lackingBytes } : null
  }
  const refusal = await shortage()
  if (refusal) return refusal

  const now = Date.now()
  const path = `${FOLDER}/voice-do-diary-${dayOf(now)}.zip`
  const projects = await database.select('projects', 'WHERE deleted = 0')
  const projectsById = new Map(projects.map((one) => [one.id, one]))
  // Each entry is written twice: as JSON and as Markdown.
  const work =
    size.bytes + (2 * size.entries + size.recordings + 1) * ROW_WORK_BYTES
  let done = 0
  const job: ExportJob = {
    ...request,
    database,
    files,
    now,
    user: user.getState(),
    zip: createZipWriter(files, path, signal),
    project: (id) => projectsById.get(id) ?? INBOX,
    zipped: new Set(),
    absent: new Set(),
    advance(rows, bytes = 0) {
      done += rows * ROW_WORK_BYTES + bytes
      onProgress(Math.min(1, Math.floor((100 * done) / work) / 100))
    },
  }

  try {
    await files.makeFolder(FOLDER)
    await writeAudio(job)
    await writeJson(job)
    await writeMarkdown(job)
    await job.zip.finish()
  } catch (error) {
    await removeExport(files)
    if (signal.aborted) return { status: 'cancelled' }
    const filledUp = await shortage()
    if (filledUp) return filledUp
    throw error
  }
  onProgress(1)
  const bytes = (await files.size(path)) ?? 0
  return { status: 'written', path, bytes, absentRecordings: job.absent.size }
}
