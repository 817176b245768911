import {
  isPast,
  isSmallWord,
  isVerb,
  opensWithSubject,
  startsCommand,
  startsUnannounced,
} from '../language/grammar'
import { firstSentence, keyAt, type Word } from '../language/words'
import { LIST_HEADINGS } from '../lexicon/listCues'
import { SUBJECTS } from '../lexicon/smallWords'
import {
  APPOINTMENTS,
  CHORES,
  DUE_WORDS,
  FIGURES_OF_SPEECH,
  HAVING,
  INTENTIONS,
  NEEDS,
  OBLIGATIONS,
  OCCASIONS,
  PLANS,
  PROMISES,
  REMINDER_REQUESTS,
  SETTINGS,
  TASK_LABELS,
  TASK_LIST_TARGETS,
  THINGS_DUE,
  TREATS,
} from '../lexicon/taskCues'
import {
  ERRAND_VERBS,
  FINITE_VERBS,
  MODALS,
  PLAIN_VERBS,
} from '../lexicon/verbs'
import { isBareList } from '../lists/findThings'
import { namesGoods } from '../lists/splitGoods'
import type { Utterance } from '../utterance'

/** In anything longer, a date or a duty is part of a story. */
const ONE_BREATH = 30
const FEW_WORDS = 6

const isStatement = (words: Word[]) =>
  words.some(
    ({ key }) => FINITE_VERBS.has(key) || SUBJECTS.has(key) || isPast(key)
  )

export function asksForTask({ gist }: Utterance): boolean {
  if (REMINDER_REQUESTS.startAt(gist, 0)) return true
  const at = TASK_LABELS.lengthAt(gist, 0) || LIST_HEADINGS.lengthAt(gist, 0)
  // In "groceries are dear", the label is only a subject.
  return (
    at > 0 &&
    (startsCommand(gist, at) ||
      !opensWithSubject(gist.slice(0, at + FEW_WORDS)))
  )
}

/** "The parcel is at the depot, remind me tomorrow". */
export function mentionsRequest({ gist }: Utterance): boolean {
  if (gist.length > ONE_BREATH) return false
  return (
    TASK_LIST_TARGETS.occurIn(gist) ||
    REMINDER_REQUESTS.findIn(gist).some(
      ({ to }) => keyAt(gist, to - 1) !== 'of'
    )
  )
}

export function statesObligation({ gist }: Utterance): boolean {
  const at = OBLIGATIONS.lengthAt(gist, 0)
  return (
    at > 0 && !FIGURES_OF_SPEECH.startAt(gist, at) && !TREATS.startAt(gist, 0)
  )
}

export function givesCommand({ gist, when }: Utterance): boolean {
  const lead = Math.max(
    INTENTIONS.lengthAt(gist, 0),
    when ? PLANS.lengthAt(gist, 0) : 0
  )
  return startsCommand(gist, lead)
}

/** "The trial ends on Friday, cancel it". */
function startsAfterthought(words: Word[], at: number): boolean {
  const [before, verb] = [keyAt(words, at - 1), keyAt(words, at)]
  const mayBePast = verb === 'read' || verb === 'put'
  if (mayBePast || !(PLAIN_VERBS.has(verb) || ERRAND_VERBS.has(verb)))
    return false
  if (before === 'so' || words[at - 1]?.pause) return true
  return (
    /^(it|them)$/.test(keyAt(words, at + 1)) &&
    !isSmallWord(before) &&
    !MODALS.has(before)
  )
}

/** "At the chemist get plasters". */
function followsSetting(words: Word[]): boolean {
  const at = SETTINGS.lengthAt(words, 0)
  const command = words.slice(at)
  return (
    at > 0 &&
    keyAt(words, 1) !== 'example' &&
    PLAIN_VERBS.has(keyAt(command, 0)) &&
    startsCommand(command, 0) &&
    !isStatement(command)
  )
}

/** "When I get home water the plants". */
export function givesCommandLater({ gist, when }: Utterance): boolean {
  if (gist.length > ONE_BREATH) return false
  const isPromised = PROMISES.findIn(gist).some(({ to }) =>
    startsCommand(gist, to)
  )
  if (
    when &&
    (isPromised || gist.some((_, at) => startsAfterthought(gist, at)))
  )
    return true
  if (followsSetting(gist)) return true
  if (!OCCASIONS.startAt(gist, 0)) return false
  const at = gist.findIndex(
    ({ key }, at) =>
      at > 1 &&
      isVerb(key) &&
      (gist[at - 1]?.pause || startsUnannounced(gist, at))
  )
  return (
    at > 0 &&
    !gist.some(({ key }) => isPast(key)) &&
    !isStatement(
      gist.slice(at, at + FEW_WORDS).filter(({ key }) => key !== 'it')
    )
  )
}

/** "We're out of milk", "The tap is dripping so I need to call someone". */
export function statesNeed({ gist }: Utterance): boolean {
  if (isBareList(gist)) return true
  const isNeeded = NEEDS.findIn(gist).some(({ from, to }) => {
    if (keyAt(gist, to) === 'to') return false
    const needed = firstSentence(gist.slice(to, to + FEW_WORDS))
    if (from > 0)
      return (
        gist.length <= ONE_BREATH &&
        /^(i|im|we|were)$/.test(keyAt(gist, from)) &&
        namesGoods(needed.slice(0, 2))
      )
    return (
      namesGoods(needed) ||
      (keyAt(gist, to - 1) === 'need' &&
        needed.length < FEW_WORDS - 1 &&
        !isStatement(needed))
    )
  })
  if (isNeeded) return true
  return (
    gist.length <= ONE_BREATH &&
    [...OBLIGATIONS.findIn(gist), ...TASK_LABELS.findIn(gist)].some(
      ({ from, to }) =>
        (/^(i|ive|dont)$/.test(keyAt(gist, from)) || gist[from - 1]?.pause) &&
        startsCommand(gist, to) &&
        !FIGURES_OF_SPEECH.startAt(gist, to) &&
        !TREATS.startAt(gist, from)
    )
  )
}

export function namesThingDue({ words, when }: Utterance): boolean {
  if (words.length > ONE_BREATH) return false
  const dueAt = words.findIndex(({ key }) => DUE_WORDS.has(key))
  if (
    dueAt >= 0 &&
    keyAt(words, dueAt + 1) === 'to' &&
    keyAt(words, dueAt) === 'due'
  )
    return false
  if (when) return dueAt >= 0 || THINGS_DUE.occurIn(words)
  return words.length <= FEW_WORDS + 2 && THINGS_DUE.occurIn(words)
}

/** "Dentist on Friday", "I have an exam at nine", "Bins tonight". */
export function namesAppointment({ gist, when }: Utterance): boolean {
  if (!when || gist.length > ONE_BREATH) return false
  const event = firstSentence(gist.slice(HAVING.lengthAt(gist, 0)))
  const stated = isStatement(event)
  const isOver = event.some(
    ({ key }) => isPast(key) && !/^(booked|moved|(re)?scheduled|got)$/.test(key)
  )
  if (isOver || (stated && when.repeats)) return false
  return (
    event.some(({ key }) => APPOINTMENTS.has(key)) ||
    (!stated &&
      event.length > 0 &&
      event.length <= FEW_WORDS &&
      !event.some(({ key }) => /\d/.test(key)))
  )
}

export function namesChore({ gist, priority }: Utterance): boolean {
  if (priority.urgent && priority.words.length > 0)
    return gist.length <= ONE_BREATH
  return (
    gist.length <= FEW_WORDS &&
    CHORES.has(keyAt(gist, gist.length - 1)) &&
    !isSmallWord(keyAt(gist, 0)) &&
    !isStatement(gist)
  )
}
