import { QUADRANTS } from '@voice-do-diary/core/matrix'
import {
  KIND_CHOICES,
  MEDIA_TYPES,
  rowSchemas,
} from '@voice-do-diary/core/model'
import { dayOf } from '@voice-do-diary/core/time'
import { v7 as uuid } from 'uuid'
import { z } from 'zod'
import type { CaptureTarget } from '@/navigation'

// Text is unlimited here, so that what is too long to save is still kept.
const formSchema = rowSchemas.entries
  .pick({
    kind: true,
    projectId: true,
    deadline: true,
    reminderOffsetMin: true,
    urgent: true,
    important: true,
    placed: true,
    mood: true,
    lucid: true,
    tags: true,
    entryDate: true,
  })
  .extend({
    title: z.string(),
    /** Text beside the transcript: what a task's title left out, or the user added. */
    details: z.string(),
    items: z.array(
      z.object({ id: z.string(), text: z.string(), done: z.boolean() })
    ),
  })

export const draftSchema = z.object({
  /** Also the id of the entry it becomes, so it can only become one. */
  id: z.string(),
  startedAt: z.number(),
  startedOn: z.string(),
  timeZone: z.string(),
  utcOffsetMin: z.number(),
  target: z.object({
    as: z.enum(KIND_CHOICES),
    projectId: z.string().optional(),
    quadrant: z.enum(QUADRANTS).optional(),
    entryId: z.string().optional(),
  }),
  transcript: z.string(),
  audio: z
    .object({
      id: z.string(),
      path: z.string(),
      mediaType: z.enum(MEDIA_TYPES),
      durationSec: z.number(),
      levels: z.array(z.number()),
    })
    .nullable(),
  /** Only the fields that the user touched. The sorter fills the others. */
  edits: formSchema.partial().catch({}),
})

/** A thought that has been captured and not yet saved. */
export type Draft = z.infer<typeof draftSchema>
export type DraftForm = z.infer<typeof formSchema>

export function newDraft(target: CaptureTarget, timeZone: string): Draft {
  const now = new Date()
  return {
    id: uuid(),
    startedAt: now.getTime(),
    startedOn: dayOf(now),
    timeZone,
    utcOffsetMin: 0 - now.getTimezoneOffset(),
    target,
    transcript: '',
    audio: null,
    edits: {},
  }
}

export function isBlank({ audio, transcript, edits }: Draft): boolean {
  const texts = [
    transcript,
    edits.title,
    edits.details,
    ...(edits.items ?? []).map(({ text }) => text),
  ]
  return !audio && !texts.some((text) => text?.trim())
}
