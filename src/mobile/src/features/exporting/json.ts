import { TABLE_NAMES, type TableName } from '@voice-do-diary/core/model'
import { updatedAt } from '@voice-do-diary/core/sync'
import { decodeStamped } from '@/db'
import type { Draft } from '@/features/drafts'
import type { SqlRow } from '@/ports'
import { soundOf, zippedAt } from './audio'
import { eachPage } from './contents'
import type { ExportJob } from './job'

/** Goes up when a field is removed or changes meaning. See docs/export.md. */
const VERSION = 1

function exportedRow(job: ExportJob, table: TableName, stored: SqlRow) {
  const { row, stamps } = decodeStamped(table, stored)
  return {
    ...row,
    deleted: undefined,
    updatedAt: updatedAt(stamps),
    ...('projectId' in row && { projectId: job.project(row.projectId).id }),
    ...('remoteKey' in row && {
      remoteKey: undefined,
      backedUp: row.remoteKey !== null,
      file: zippedAt(job, row),
    }),
  }
}

function exportedDraft(job: ExportJob, draft: Draft) {
  const sound = soundOf(draft)
  return {
    ...draft,
    audio: sound && {
      ...draft.audio,
      path: undefined,
      file: zippedAt(job, sound),
    },
  }
}

/** One JSON object, with a row on each line. */
export function writeJson(job: ExportJob): Promise<void> {
  return job.zip.addText('data.json', async (write) => {
    await write(
      `{"format":"voice-do-diary","version":${VERSION},"exportedAt":${job.now},\n"account":${JSON.stringify(job.user)}`
    )
    async function list(
      name: string,
      fill: (add: (rows: object[]) => Promise<void>) => Promise<void>
    ) {
      let written = 0
      await write(`,\n"${name}":[`)
      await fill((rows) =>
        write(
          rows
            .map((row) => `${written++ ? ',' : ''}\n${JSON.stringify(row)}`)
            .join('')
        )
      )
      await write('\n]')
    }

    for (const table of TABLE_NAMES) {
      await list(table, (add) =>
        eachPage(job.database, table, async (rows) => {
          await add(rows.map((row) => exportedRow(job, table, row)))
          if (table === 'entries') job.advance(rows.length)
        })
      )
    }
    await list('drafts', (add) =>
      add(job.drafts.map((draft) => exportedDraft(job, draft)))
    )
    await write('}\n')
  })
}
