import type { Span } from '../sorting'
import { foldText } from '../text'
import { JOINER } from './words'

function patternOf(term: string): RegExp {
  const literals = Array.from(term, (character) =>
    character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&')
  )
  return new RegExp(literals.join(term.match(JOINER) ? '' : `${JOINER}*`), 'g')
}

/** Those of the terms that the text holds. */
export function termsIn(text: string, terms: string[]): string[] {
  const folded = foldText(text)
  return terms.filter((term) => patternOf(term).test(folded))
}

/** Where the terms are in the text as it was written, in order and apart. */
export function findMarks(text: string, terms: string[]): Span[] {
  const folded = foldText(text)
  const matched = new Uint8Array(folded.length)
  for (const term of terms) {
    for (const { index, 0: match } of folded.matchAll(patternOf(term)))
      matched.fill(1, index, index + match.length)
  }
  if (!matched.includes(1)) return []

  const marks: Span[] = []
  const widths = new Map<string, number>()
  let start = 0
  let foldedStart = 0
  for (const character of text) {
    const width = widths.get(character) ?? foldText(character).length
    widths.set(character, width)
    const end = start + character.length
    const hit = matched.subarray(foldedStart, foldedStart + width).includes(1)
    const last = marks.at(-1)
    // A separate accent folds to nothing, and stays with its letter.
    if (last?.end === start && (hit || width === 0)) last.end = end
    else if (hit) marks.push({ start, end })
    start = end
    foldedStart += width
  }
  return marks
}
