import type { Day } from '../../time'
import { endsPhrase } from '../language/grammar'
import { keyAt, type Word } from '../language/words'
import {
  CORRECTIONS,
  NOT_DATES,
  SWITCHING,
  TIME_AFTERWORDS,
  TIME_PREPOSITIONS,
} from '../lexicon/time'
import type { Context, Reader, Reading, When } from './reading'
import { readClock } from './readClock'
import { readCountedWeekday } from './readCountedWeekday'
import { readDate } from './readDate'
import { readNearDay, readWeekday } from './readDay'
import { readDelay } from './readDelay'
import { readPartOfDay, readRepeat } from './readPartOfDay'
import { readHoliday, readMonth, readPeriod } from './readPeriod'

/** From the likeliest to be the deadline to the least. */
export const ROLES = ['limit', 'time', 'purpose', 'topic'] as const

/** A run of words about when: "on Friday at half past ten". */
export interface Mention {
  when: When
  from: number
  to: number
  /** "By Friday", "on Friday", "for Friday" or "Friday's meeting". */
  role: (typeof ROLES)[number]
  /** It starts with "no wait" or the like. */
  corrects: boolean
}

type Scene = Pick<Context, 'words' | 'today' | 'timeZone'>

const READERS: Reader[] = [
  readDelay,
  readNearDay,
  readCountedWeekday,
  readWeekday,
  readDate,
  readPeriod,
  readMonth,
  readHoliday,
  readClock,
  readRepeat,
  readPartOfDay,
]
/** After these, a date is over, ruled out or part of a name: "last Friday". */
const DISMISSALS = /^(last|since|not|was|were|past|except|than|a)$/
const TOPIC_LEADS = /^(the|my|our|your|his|her|their|about|of|to|with|from)$/
const MOST_PARTS = 5
const LONGEST_OBJECT = 6

function readPart(
  scene: Scene,
  from: number,
  continues: boolean
): Reading | null {
  const { words, today, timeZone } = scene
  const preposition = TIME_PREPOSITIONS.lengthAt(words, from)
  // "Beginning Monday" leads up to a date, but "beginning of May" is one.
  const at =
    keyAt(words, from + preposition) === 'of' ? from : from + preposition
  const lead = keyAt(
    words,
    /^(at|by|for)$/.test(keyAt(words, from)) ? from : at - 1
  )
  const context = { words, today, timeZone, lead, continues }
  for (const read of READERS) {
    const reading = read(context, at)
    if (reading)
      return {
        ...(reading.day && { weekdayOnly: false }),
        ...reading,
        to: TIME_AFTERWORDS.skip(words, reading.to),
      }
  }
  return null
}

/** "Friday the 3rd" names one day twice; "for Friday by tomorrow" names two. */
function addsTo(when: When, part: When, words: Word[], at: number): boolean {
  if (when.clock && part.clock) return false
  if (part.minutesFromNow !== undefined || when.minutesFromNow !== undefined)
    return false
  return (
    !(when.day && part.day) ||
    !/^(by|before|for|until|today|tonight|tomorrow|this)$/.test(
      keyAt(words, at)
    )
  )
}

function readRun(
  scene: Scene,
  from: number,
  continues: boolean
): Reading | null {
  const { words } = scene
  let run = readPart(scene, from, continues)
  for (let parts = 1; run && parts < MOST_PARTS; parts++) {
    if (words[run.to - 1]?.pause === 'stop') break
    const part = readPart(scene, run.to, true)
    if (!part || !addsTo(run, part, words, run.to)) break
    if (
      keyAt(words, from) === 'for' &&
      keyAt(words, run.to) === 'on' &&
      run.day
    )
      break
    // In "the 21st, Thursday", the weekday only confirms the date.
    const confirms: boolean = Boolean(
      part.weekdayOnly && run.day && !run.weekdayOnly && !run.loose
    )
    run = confirms ? { ...run, to: part.to } : { ...run, ...part }
  }
  // "Tomorrow at", with the time still to be said.
  const isUnfinished =
    run?.to === words.length - 1 && /^(at|by)$/.test(keyAt(words, run.to))
  return isUnfinished ? { ...run, to: words.length } : run
}

function roleOf(
  words: Word[],
  from: number,
  { to, clock }: Reading
): Mention['role'] | null {
  const first = keyAt(words, from)
  const before = words[from - 1]?.pause ? '' : keyAt(words, from - 1)
  if (keyAt(words, to) === 'reminder') return 'time'
  if (clock && /^an?$/.test(before)) return 'topic'
  if (DISMISSALS.test(before) || keyAt(words, to) === 'ago') return null
  if (first === 'from' && !clock) return null
  const isPossessive =
    /(day|morrow|night)s$/.test(keyAt(words, to - 1)) &&
    !/^(days|nights)$/.test(keyAt(words, to - 1)) &&
    (!endsPhrase(words, to) || /['’]/.test(words[to - 1]?.text ?? ''))
  if (isPossessive || (from === 0 && keyAt(words, to) === 'is')) return 'topic'
  if (before === 'about' && keyAt(words, from - 2) === 'me') return 'topic'
  if (
    TOPIC_LEADS.test(before) &&
    !/^(her|to)$/.test(before) &&
    !TIME_PREPOSITIONS.startAt(words, from)
  )
    return clock || /^(my|our)$/.test(before) ? 'topic' : null
  if (before === 'to' && !TIME_PREPOSITIONS.startAt(words, from)) return 'topic'
  if (/^(by|before|no)$/.test(first) || /^(due|me|reminder)$/.test(before))
    return 'limit'
  return first === 'for' ? 'purpose' : 'time'
}

export function findMentions(
  words: Word[],
  today: Day,
  timeZone: string
): Mention[] {
  const scene = { words, today, timeZone }
  const names = new Set(
    NOT_DATES.findIn(words).flatMap(({ from, to }) => words.slice(from, to))
  )
  const mentions: Mention[] = []
  for (let from = 0; from < words.length;) {
    const previous = mentions.at(-1)
    const at =
      previous && !TIME_PREPOSITIONS.startAt(words, from)
        ? CORRECTIONS.skip(words, from)
        : from
    const corrects = at > from
    // The "on" of "put the heating on tonight" belongs to the verb.
    const isParticle =
      keyAt(words, at) === 'on' &&
      /^(today|tonight|tomorrow|in|this|every)$/.test(keyAt(words, at + 1)) &&
      words
        .slice(Math.max(0, at - LONGEST_OBJECT), at)
        .some(({ key }) => SWITCHING.has(key))
    const run = isParticle
      ? null
      : readRun(scene, at, corrects && previous?.to === from)
    if (!run || words.slice(at, run.to).some((word) => names.has(word))) {
      from = Math.max(at, from + 1)
      continue
    }
    const { to, ...when } = run
    const role = roleOf(words, at, run)
    if (role) mentions.push({ when, from, to, role, corrects })
    from = to
  }
  return mentions
}
