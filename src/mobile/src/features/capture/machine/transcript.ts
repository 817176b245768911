import { foldText, singleLine } from '@voice-do-diary/core/text'

/** What has been heard: settled segments, then the recogniser's current guess. */
export interface Words {
  segments: string[]
  guess: string
}

type ResultType = 'partial' | 'segment'

export const NO_WORDS: Words = { segments: [], guess: '' }

const wordsIn = (text: string) =>
  foldText(text)
    .split(/[\s.,!?;:]+/)
    .filter(Boolean)

function continues(type: ResultType, text: string, earlier: string): boolean {
  const words = wordsIn(text)
  const before = wordsIn(earlier)
  // One word alone is more likely the start of something new.
  if (type === 'partial' && words.length === 1) return false
  return before.every((word, index) => words[index] === word)
}

/** After a pause some recognisers start afresh and do not say so. */
function startsAfresh(text: string, guess: string): boolean {
  const before = wordsIn(guess)
  const now = wordsIn(text)
  // A guess also shrinks when its words turn into digits: "twenty five", "25".
  const turnedIntoDigits = /\d/.test(text) && before.length <= 4
  return (
    !turnedIntoDigits &&
    guess.length > 5 &&
    now.length <= Math.ceil(before.length / 2) &&
    text.length <= guess.length / 2
  )
}

export function settleGuess({ segments, guess }: Words): Words {
  return { segments: guess ? [...segments, guess] : segments, guess: '' }
}

export function hear(words: Words, type: ResultType, heard: string): Words {
  const text = singleLine(heard)
  if (!text) return words
  let { segments } = words
  const last = segments.at(-1)
  if (startsAfresh(text, words.guess)) segments = settleGuess(words).segments
  // Some recognisers repeat a segment as their final result, or carry on from it.
  else if (!words.guess && last && continues(type, text, last))
    segments = segments.slice(0, -1)
  const next = { segments, guess: text }
  return type === 'segment' ? settleGuess(next) : next
}

export function transcriptOf(words: Words): string {
  return settleGuess(words).segments.join(' ')
}
