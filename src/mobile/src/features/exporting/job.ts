import type { Project, User } from '@voice-do-diary/core/model'
import type { TFunction } from 'i18next'
import type { Database } from '@/db'
import type { Draft } from '@/features/drafts'
import type { Format } from '@/i18n'
import type { Files } from '@/ports'
import type { ZipWriter } from './zipWriter'

/** What the parts of one export share. */
export interface ExportJob {
  database: Database
  files: Files
  zip: ZipWriter
  user: User
  drafts: Draft[]
  now: number
  t: TFunction
  format: Format
  /** Inbox stands in for a project that is gone, as it does in the app. */
  project(id: string): Project
  /** Ids of recordings whose audio was copied. A sync can bring others afterwards. */
  zipped: Set<string>
  /** Ids of recordings that were written of without their audio. */
  absent: Set<string>
  advance(rows: number, bytes?: number): void
}
