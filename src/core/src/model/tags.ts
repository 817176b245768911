import { foldText, singleLine } from '../text'

/** "Water", "#water " and "wáter" are one tag, spelled as it first was. */
export function tagFrom(typed: string, known: string[]): string {
  const tag = singleLine(typed).replace(/^#\s*/, '').toLowerCase()
  return known.find((other) => foldText(other) === foldText(tag)) ?? tag
}
