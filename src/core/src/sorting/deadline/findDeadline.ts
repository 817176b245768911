import { type Deadline, wallTimeAt } from '../../time'
import { keyAt, type Word } from '../language/words'
import type { SortInput, Span } from '../types'
import { findMentions, type Mention, ROLES } from './findMentions'
import type { When } from './reading'
import { resolve } from './resolve'

export interface SpokenDeadline {
  deadline: Deadline
  repeats: boolean
  spans: Span[]
  /** The words that the title can do without. */
  words: Word[]
  /** Those of them that say more than the deadline holds: "every Friday". */
  nuance: Word[]
}

/** Each mention with the corrections that follow it. */
function withCorrections(mentions: Mention[]): Mention[][] {
  const groups: Mention[][] = []
  for (const mention of mentions) {
    const group = groups.at(-1)
    if (group && mention.corrects) group.push(mention)
    else groups.push([mention])
  }
  return groups
}

/** The last value said wins, and "7 pm, no, 8" stays in the evening. */
function merged(mentions: Mention[]): When {
  return mentions.reduce<When>((said, { when }) => {
    const [before, clock] = [said.clock, when.clock]
    const isNudge =
      before && clock && Math.abs((before.hour % 12) - (clock.hour % 12)) <= 2
    return {
      ...said,
      ...when,
      ...(isNudge && { clock: { ...clock, half: clock.half ?? before.half } }),
    }
  }, {})
}

/** "Tomorrow call Dana at 3" gives its day in one place and its time in another. */
function completes(main: When, other: When): boolean {
  if (main.minutesFromNow !== undefined || other.minutesFromNow !== undefined)
    return false
  return !(main.day && other.day) && !(main.clock && other.clock)
}

function chooseMentions(mentions: Mention[]): Mention[] {
  const groups = withCorrections(mentions)
  const [main = [], ...others] = ROLES.flatMap((role) =>
    groups.filter(([first]) => first?.role === role)
  )
  const said = merged(main)
  return [
    ...(others.find((other) => completes(said, merged(other))) ?? []),
    ...main,
  ]
}

export function findDeadline(
  words: Word[],
  { now, timeZone }: Pick<SortInput, 'now' | 'timeZone'>
): SpokenDeadline | null {
  const present = { ...wallTimeAt(now, timeZone), now, timeZone }
  const mentions = findMentions(words, present.day, timeZone)
  const chosen = chooseMentions(mentions)
  if (chosen.length === 0) return null
  const when = merged(chosen)
  chosen.sort((a, b) => a.from - b.from)
  // "Call Mum on Monday and Dad on Tuesday" would mislead with one day gone.
  const taken = new Set(chosen)
  const rivals = new Set(
    mentions.filter((mention) => !taken.has(mention)).map(({ role }) => role)
  )
  const said = chosen.flatMap(({ from, to, role }) => {
    const leads = from === 0 || keyAt(words, from - 2) === 'remind'
    return role === 'topic' || (!leads && rivals.has(role))
      ? []
      : words.slice(from, to)
  })
  const saysMore = when.loose || when.repeats || (when.partOfDay && !when.clock)
  return {
    deadline: resolve(when, words, present),
    repeats: when.repeats ?? false,
    spans: chosen.map(({ from, to }) => ({
      start: words[from]?.start ?? 0,
      end: words[to - 1]?.end ?? 0,
    })),
    words: said,
    nuance: saysMore ? said : [],
  }
}
