import { ENTRY_KINDS } from '@voice-do-diary/core/model'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { z } from 'zod'
import type { Random } from './random'

const textSchema = z.object({ text: z.string(), kind: z.enum(ENTRY_KINDS) })

export type LabelledText = z.infer<typeof textSchema>

const readLines = (path: string) =>
  readFileSync(path, 'utf8')
    .trim()
    .split(/\s*\n\s*/)

export function publicTexts(folder: string): LabelledText[] {
  return readLines(join(folder, 'kinds.jsonl')).map((line) =>
    textSchema.parse(JSON.parse(line))
  )
}

/** Model-written captures of the sort that public text lacks. */
export function ownTexts(): LabelledText[] {
  return ENTRY_KINDS.flatMap((kind) =>
    readLines(join(import.meta.dirname, 'examples', `${kind}.txt`)).map(
      (text) => ({ text, kind })
    )
  )
}

const SHORTEST_OPENING = 10
const SHORTEST_HALF = 18
const DREAM_CUE =
  /^.{0,60}?\b(dream\w*|nightmare)( that| where)? (?=(i|my|we|a|the)\b)/i

/**
 * The text, its opening, its halves, and a dream without the words that give it
 * away, so that neither length nor a cue is what the classifier learns.
 */
export function tellingsOf(
  { text, kind }: LabelledText,
  random: Random
): string[] {
  const uncued = kind === 'dream' ? text.replace(DREAM_CUE, '') : text
  const length = SHORTEST_OPENING * (1 + 2 * random())
  const words = uncued.split(' ')
  const middle = Math.floor(words.length / 2)
  const halves =
    middle < SHORTEST_HALF ? [] : [words.slice(0, middle), words.slice(middle)]
  const parts = [words.slice(0, length), ...halves].map((part) =>
    part.join(' ')
  )
  return [...new Set([text, uncued, ...parts])]
}
