import {
  isVerb,
  startsCommand,
  startsUnannounced,
  takesObject,
} from '../language/grammar'
import { phrases } from '../language/phrases'
import { firstSentence, keyAt, splitBefore, type Word } from '../language/words'
import { ONE_WORD_ERRANDS } from '../lexicon/listCues'
import { OBJECT_PRONOUNS, PARTICLES } from '../lexicon/smallWords'
import { OBLIGATIONS } from '../lexicon/taskCues'
import { compoundJoints, namesGoods } from './splitGoods'
import type { SpokenList } from './spokenList'

const FEWEST_ERRANDS = 3
const JOINERS = phrases(
  'and, then, also, plus, finally, after that, oh and, dont forget to, remember to'
)

/** The words between errands, such as "and then I need to". */
function joiningWords(words: Word[]): Set<Word> {
  return new Set(
    [JOINERS, OBLIGATIONS]
      .flatMap((list) => list.findIn(words))
      .flatMap(({ from, to }) => words.slice(from, to))
  )
}

/** Three or more commands in a row: "call the bank, pay rent and book the vet". */
export function findErrands(words: Word[]): SpokenList | null {
  const joining = joiningWords(words)
  const named = words.filter((word) => !joining.has(word))
  if (
    named.length >= FEWEST_ERRANDS &&
    named.every(({ key }) => ONE_WORD_ERRANDS.has(key))
  )
    return { items: named.map((word) => [word]) }

  const joints = compoundJoints(words)
  const runs = splitBefore(words, (at, run) => {
    const verb = keyAt(words, at)
    const previous = words[at - 1]
    if (!isVerb(verb) || !previous || joints.has(at) || joints.has(at + 1))
      return false
    // "…and post it" carries on the errand before it.
    if (OBJECT_PRONOUNS.has(keyAt(words, at + 1))) return false
    if (
      namesGoods(words.slice(at, at + 1)) &&
      !takesObject(words, at) &&
      keyAt(words, at + 1) !== 'plants'
    )
      return false
    return previous.pause || joining.has(previous)
      ? startsCommand(words, at)
      : run.length > (PARTICLES.has(previous.key) ? 2 : 1) &&
          startsUnannounced(words, at)
  })

  const framing: Word[] = []
  const trimmed = runs.map((run) => {
    const errand = [...run]
    for (let last; (last = errand.at(-1)) && joining.has(last); errand.pop())
      if (last.key !== 'and') framing.push(last)
    return errand
  })
  const [first = [], ...others] = trimmed
  const heading = startsCommand(first, 0) ? undefined : first
  const items = (heading ? others : trimmed).map(firstSentence)
  // "Wash, dry and fold the towels" is three verbs for one errand.
  const complete = items.filter((item) => item.length > 1)
  return items.length >= FEWEST_ERRANDS && complete.length > items.length / 2
    ? { items, heading, framing }
    : null
}
