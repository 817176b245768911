// npm run -s sort [-- --smart] < lines.jsonl; docs/sorting.md has the format.
import { sortRequestSchema } from '@voice-do-diary/core/api'
import { KIND_CHOICES } from '@voice-do-diary/core/model'
import { sortTranscript } from '@voice-do-diary/core/sorting'
import {
  type Deadline,
  hasTime,
  MINUTE,
  momentAt,
  wallTimeAt,
} from '@voice-do-diary/core/time'
import { createInterface } from 'node:readline'
import { parseArgs } from 'node:util'
import { z } from 'zod'
import { smartSort } from '../../src/backend/src/features/sort/smartSort'

const lineSchema = z.object({
  text: sortRequestSchema.shape.transcript,
  now: z.iso
    .datetime({ local: true })
    .refine((now) => !now.endsWith('Z'), 'Expected wall time, with no Z')
    .optional(),
  timeZone: sortRequestSchema.shape.timeZone.default('UTC'),
  as: z.enum(KIND_CHOICES).default('auto'),
})

function onTheWall(deadline: Deadline | null, timeZone: string) {
  if (!deadline || !hasTime(deadline)) return { date: deadline, time: null }
  const { day, minutes } = wallTimeAt(Date.parse(deadline), timeZone)
  return {
    date: day,
    time: new Date(minutes * MINUTE).toISOString().slice(11, 16),
  }
}

const { values } = parseArgs({ options: { smart: { type: 'boolean' } } })
const sort = values.smart ? smartSort : sortTranscript

function answer(line: string) {
  const { now: wall, ...input } = lineSchema.parse(JSON.parse(line))
  const now = wall
    ? momentAt(wallTimeAt(Date.parse(`${wall}Z`), 'UTC'), input.timeZone)
    : Date.now()
  const { kind, title, deadline, items } = sort({ ...input, now })
  return { kind, title, ...onTheWall(deadline, input.timeZone), items }
}

let lineNumber = 0
for await (const line of createInterface({ input: process.stdin })) {
  lineNumber++
  if (!line.trim()) continue
  try {
    console.log(JSON.stringify(answer(line.trim())))
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error
    console.error(`Line ${lineNumber}: ${reason}`)
    process.exitCode = 1
    break
  }
}
