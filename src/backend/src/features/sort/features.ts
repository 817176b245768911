import {
  findCue,
  type Utterance,
  wordClass,
} from '@voice-do-diary/core/sorting'

/** By this many words the kind is plain, and longer texts cost no more. */
const WORDS_READ = 120
const SHARES = { word: 0.8, pair: 0.45, trait: 0.3 }

export type Features = Map<string, number>

const pairsOf = (parts: string[]) =>
  parts.map((part, at) => `${parts[at - 1] ?? '^'} ${part}`)

/**
 * What the classifier sees of a transcript. Case, punctuation and the value of
 * a number are left out, since recognisers differ in all three.
 */
export function featuresOf(utterance: Utterance): Features {
  const keys = utterance.words.slice(0, WORDS_READ).map(({ key }) => key)
  const classes = keys.map(wordClass)
  const words = keys.map((key, at) =>
    classes[at] === 'NUMBER' ? 'NUMBER' : key
  )
  const pairs = [...pairsOf(words), ...pairsOf(classes)]
  const traits = [
    `cue:${findCue(utterance)?.name ?? 'none'}`,
    `dated:${utterance.when !== null}`,
    `opens:${classes.slice(0, 2).join(' ')}`,
    `opens:${classes.slice(0, 3).join(' ')}`,
  ]
  // Scaled so that a long text weighs as much as a short one.
  const scale = 1 / Math.sqrt(new Set(words).size)
  return new Map([
    ...words.map((name) => [name, SHARES.word * scale] as const),
    ...pairs.map((name) => [name, SHARES.pair * scale] as const),
    ...traits.map((name) => [name, SHARES.trait] as const),
  ])
}
