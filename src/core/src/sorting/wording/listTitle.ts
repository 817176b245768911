import { LIMITS } from '../../model'
import { asLine, type Word } from '../language/words'
import { titleWords } from './fitTitle'

interface Title {
  words: Word[]
  text: string
}

/** A title that cannot name every item ends at one, and counts the rest. */
export function listTitle(said: Word[], items: Word[][]): Title {
  const opening = titleWords(said)
  const ends = items
    .map(
      (item) =>
        opening.findIndex(({ start }) => start === item.at(-1)?.start) + 1
    )
    .filter((end) => end > 0)
  if (ends.length < items.length)
    for (let named = ends.length; named > 0; named--) {
      const words = opening.slice(0, ends[named - 1])
      const text = `${asLine(words)} (+${items.length - named} more)`
      if (text.length <= LIMITS.suggestedTitle) return { words, text }
    }
  return { words: opening, text: asLine(opening) }
}
