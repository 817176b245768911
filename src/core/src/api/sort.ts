import { z } from 'zod'
import { LIMITS, rowSchemas } from '../model'
import { isTimeZone } from '../time'

const { kind, body, deadline } = rowSchemas.entries.shape

export const sortRequestSchema = z.object({
  transcript: body,
  now: z.iso.datetime({ offset: true }).optional(),
  timeZone: z
    .string()
    .max(64)
    .refine(isTimeZone, 'Expected a time zone such as Europe/Paris')
    .optional(),
})

export const sortReplySchema = z.object({
  kind,
  title: z.string(),
  deadline: deadline.unwrap().optional(),
  items: z.array(z.string()).max(LIMITS.items),
})

export type SortReply = z.infer<typeof sortReplySchema>
