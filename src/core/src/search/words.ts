import { cleanText, cutText, foldText } from '../text'

/** Characters of a query that count. */
export const MAX_QUERY = 200

/** People leave these out: "dont" finds "don't", and "wifi" finds "Wi-Fi". */
export const JOINER = "['-]"
const JOINERS = new RegExp(JOINER, 'g')

function distinct(words: string[]): string[] {
  return [...new Set(words)].filter(Boolean)
}

function foldedWords(text: string): string[] {
  return distinct(foldText(text).split(/\s+/))
}

/** An entry matches when it holds every term, anywhere and in any order. */
export function searchTerms(query: string): string[] {
  return foldedWords(cutText(cleanText(query), MAX_QUERY))
}

/** What terms are looked for in. No term spans two words, so each is kept once. */
export function searchableWords(texts: string[]): string {
  const words = foldedWords(texts.join(' '))
  const joined = words.map((word) => word.replace(JOINERS, ''))
  return distinct([...words, ...joined]).join(' ')
}
