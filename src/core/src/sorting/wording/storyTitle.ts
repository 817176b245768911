import type { EntryKind } from '../../model'
import { phrases } from '../language/phrases'
import { asLine, keyAt, type Word } from '../language/words'
import {
  DIARY_LABELS,
  DREAM_LABELS,
  DREAM_LINKS,
  DREAM_OPENINGS,
  DREAM_TELLINGS,
  NOTE_LABELS,
} from '../lexicon/journalCues'
import { PREPOSITIONS } from '../lexicon/smallWords'
import { titleWords } from './fitTitle'
import { pastLeadIns } from './leadIns'

const DREAM_LEAD_INS = [
  DREAM_LABELS,
  DREAM_OPENINGS,
  DREAM_TELLINGS,
  DREAM_LINKS,
]
const DREAMER = phrases('i was|am, im, we were|are')

/** What happened in a dream, past the words that say it was one. */
function dreamScene(words: Word[]): Word[] {
  let from = words.length - pastLeadIns(words, DREAM_LEAD_INS).length
  if (!words.slice(0, from).some(({ key }) => /^(dre|night)/.test(key)))
    from = 0
  // A cue such as "I dream I" ends with the first word of the scene.
  if (/^(i|im|we|my)$/.test(keyAt(words, from - 1))) from--
  // "I was flying" reads as "Flying", but "I was a horse" needs its subject.
  const at = from + DREAMER.lengthAt(words, from)
  const next = keyAt(words, at)
  const standsAlone =
    /ing$|^(back|lost|stuck|trapped|late)$/.test(next) || PREPOSITIONS.has(next)
  return words.slice(standsAlone ? at : from)
}

export function storyTitle(
  words: Word[],
  kind: Exclude<EntryKind, 'task'>
): string {
  const story =
    kind === 'dream'
      ? dreamScene(words)
      : pastLeadIns(words, [kind === 'note' ? NOTE_LABELS : DIARY_LABELS])
  return asLine(titleWords(story))
}
