import { z } from 'zod'
import { TABLE_NAMES } from '../model'

/** The most that one push or one page of a pull carries. */
export const SYNC_BATCH = { rows: 500, bytes: 1024 * 1024 } as const

const positionSchema = z.object({
  /** Changes when the server may have lost rows, as after a restore. */
  epoch: z.string(),
  /** The account's counter, before anything this request wrote. */
  latest: z.int(),
})
export type SyncPosition = z.infer<typeof positionSchema>

export const pushSchema = z.object({
  changes: z
    .array(z.unknown())
    .max(SYNC_BATCH.rows)
    .describe('Each is {table, row, stamps}, and is checked on its own.'),
})

export const pushReplySchema = positionSchema.extend({
  rejected: z.array(
    z.object({
      index: z.int(),
      reason: z.enum(['invalid', 'no_entry', 'account_full']),
    })
  ),
})
export type PushReply = z.infer<typeof pushReplySchema>

export const pullQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
})

export const pullReplySchema = positionSchema.extend({
  cursor: z
    .int()
    .describe('The next `since`. More waits while below `latest`.'),
  // The server checked each row as it came in, so phones are spared doing it again.
  changes: z.array(
    z.object({
      table: z.enum(TABLE_NAMES),
      id: z.string(),
      row: z.unknown().describe('The whole row, or null once it is purged.'),
      stamps: z.unknown().describe('From each field to its stamp.'),
    })
  ),
})
