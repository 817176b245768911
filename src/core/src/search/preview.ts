import { cutText, foldText, singleLine } from '../text'
import { findMarks, termsIn } from './marks'

/** A piece of an entry's text other than its title. */
export interface Passage {
  source: 'body' | 'item' | 'transcript'
  text: string
}

// In characters: a row has room for two lines of 32 or more.
const SEEN_FROM_START = 36
const LEAD_IN = 24
const LENGTH = 200

/** A spoken entry's title is often its first sentence, which need not show twice. */
function afterTitle(title: string, text: string): string {
  const sentence = title.replace(/[.!?]+$/, '')
  if (foldText(text.slice(0, sentence.length)) !== foldText(sentence))
    return text
  const rest = text.slice(sentence.length)
  const ending = /^(?:[.!?]+\s|[.!?]*$|\n)/.exec(rest)
  return ending ? rest.slice(ending[0].length) : text
}

function fromJustBefore(text: string, position: number): string {
  if (position <= SEEN_FROM_START) return text
  const lead = text.slice(position - LEAD_IN, position)
  const wholeWords = lead.slice(lead.indexOf(' ') + 1)
  return singleLine(`…${wholeWords}${text.slice(position, position + LENGTH)}`)
}

/**
 * What a row shows under its title: the part that best explains the match,
 * or else the opening of the first passage.
 */
export function previewOf(
  title: string,
  passages: Passage[],
  terms: string[] = []
): Passage {
  const inTitle = termsIn(title, terms)
  const [best] = passages
    .map(({ source, text: whole }) => {
      const text = singleLine(afterTitle(title, whole))
      const held = termsIn(text, terms)
      const unseen = held.filter((term) => !inTitle.includes(term))
      return { source, text, held, unseen }
    })
    .sort((a, b) => b.unseen.length - a.unseen.length)
  if (!best) return { source: 'body', text: '' }

  const { source, text, held, unseen } = best
  const [mark] = findMarks(text, unseen.length > 0 ? unseen : held)
  return {
    source,
    text: cutText(fromJustBefore(text, mark?.start ?? 0), LENGTH),
  }
}
