import { tzOffset } from '@date-fns/tz'
import { casual } from 'chrono-node/en'
import { type EntryKind, LIMITS } from '../model'
import { cutText, singleLine } from '../text'
import { deadlineAt } from '../time'
import type { SortInput, SortResult } from './types'

const CUES: [EntryKind, RegExp][] = [
  ['dream', /\bdream(t|ed)?\b/i],
  ['diary', /\b(today i|dear diary)\b/i],
  ['task', /\b(remind me|buy|todo)\b|^(call|send|book|pay)\b/i],
]

const capitalise = (text: string) => text.replace(/^./, (c) => c.toUpperCase())

export function sortTranscript(input: SortInput): SortResult {
  const { text, as, timeZone } = input
  const cued = CUES.find(([, cue]) => cue.test(text))?.[0] ?? 'note'
  const kind = as === 'auto' ? cued : as
  const instant = new Date(input.now)
  const reference = { instant, timezone: tzOffset(timeZone, instant) }
  const [date] =
    kind === 'task' ? casual.parse(text, reference, { forwardDate: true }) : []
  const rest = singleLine(date ? text.replace(date.text, '') : text)
  const items =
    /\b(?:buy|list)\b(.*)/i.exec(rest)?.[1]?.split(/,|\band\b/) ?? []
  return {
    kind,
    title: cutText(capitalise(rest), LIMITS.suggestedTitle),
    body: kind === 'task' ? '' : text,
    items:
      items.length > 1
        ? items.map(singleLine).filter(Boolean).map(capitalise)
        : [],
    deadline: date ? deadlineAt(date.date()) : null,
    deadlineSpans: date
      ? [{ start: date.index, end: date.index + date.text.length }]
      : [],
    repeats: /\bevery\b/i.test(text),
    reminderOffsetMin: date?.start.isCertain('hour') ? 0 : null,
    urgent: null,
    important: null,
    projectId: null,
    lucid: /\blucid\b/i.test(text),
  }
}
