import { LIMITS } from '../model'
import { cutText } from '../text'
import { hasTime } from '../time'
import { findCue } from './kind/findCue'
import { REMINDER_REQUESTS } from './lexicon/taskCues'
import { saysLucid } from './presets/lucid'
import type { SortInput, SortResult } from './types'
import { readUtterance, type Utterance } from './utterance'
import { fitLine } from './wording/fitTitle'
import { storyTitle } from './wording/storyTitle'
import { wordTask } from './wording/wordTask'

/** Cues come early, so a long story need not be searched for dates as it grows. */
const CUE_REACH = 60

function taskFields(utterance: Utterance) {
  const { words, when, priority } = utterance
  const { title, items, body } = wordTask(utterance)
  const reminds =
    when && (hasTime(when.deadline) || REMINDER_REQUESTS.occurIn(words))
  return {
    title,
    items,
    body: cutText(body, LIMITS.body),
    deadline: when?.deadline ?? null,
    deadlineSpans: when?.spans ?? [],
    repeats: when?.repeats ?? false,
    reminderOffsetMin: reminds ? 0 : null,
    urgent: priority.urgent,
    important: priority.important,
  } satisfies Partial<SortResult>
}

export function sortTranscript(input: SortInput): SortResult {
  const utterance = readUtterance(input, CUE_REACH)
  const isWhole = utterance.words.length <= CUE_REACH
  const kind =
    input.as === 'auto' ? (findCue(utterance)?.kind ?? 'note') : input.as
  const sorted: SortResult = {
    kind,
    body: input.text,
    items: [],
    deadline: null,
    deadlineSpans: [],
    repeats: false,
    reminderOffsetMin: null,
    urgent: null,
    important: null,
    projectId: utterance.project?.id ?? null,
    lucid: kind === 'dream' && saysLucid(utterance.words),
    ...(kind === 'task'
      ? taskFields(isWhole ? utterance : readUtterance(input))
      : { title: storyTitle(utterance.words, kind) }),
  }
  // With nothing but "remind me to" said so far, those words are the title.
  return { ...sorted, title: sorted.title || fitLine(input.text) }
}
