import type { EntryKind } from '../../model'
import { type Phrases, phrases } from '../language/phrases'
import { asLine, keyAt, type Word } from '../language/words'
import {
  DIARY_LABELS,
  DREAM_LABELS,
  DREAM_LINKS,
  DREAM_OPENINGS,
  DREAM_TELLINGS,
  NOTE_LABELS,
} from '../lexicon/journalCues'
import { OPENINGS, PREPOSITIONS } from '../lexicon/smallWords'
import { titleWords } from './fitTitle'
import { pastLeadIns } from './leadIns'

type StoryKind = Exclude<EntryKind, 'task'>

const LEAD_INS: Record<StoryKind, Phrases[]> = {
  note: [OPENINGS, NOTE_LABELS],
  diary: [OPENINGS, DIARY_LABELS],
  dream: [OPENINGS, DREAM_LABELS, DREAM_OPENINGS, DREAM_TELLINGS, DREAM_LINKS],
}
const DREAMER = phrases('i was|am, im, we were|are')

/** "I was flying" reads as "Flying", but "I was a horse" needs its subject. */
function pastDreamer(words: Word[]): Word[] {
  const at = DREAMER.lengthAt(words, 0)
  const next = keyAt(words, at)
  const standsAlone =
    /ing$|^(back|lost|stuck|trapped|late)$/.test(next) || PREPOSITIONS.has(next)
  return standsAlone ? words.slice(at) : words
}

export function storyTitle(words: Word[], kind: StoryKind): string {
  const story = pastLeadIns(words, LEAD_INS[kind])
  return asLine(titleWords(kind === 'dream' ? pastDreamer(story) : story))
}
