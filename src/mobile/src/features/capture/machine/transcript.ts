import { foldText, singleLine } from '@voice-do-diary/core/text'

/** What has been heard: settled segments, then the recogniser's current guess. */
export interface Words {
  segments: string[]
  guess: string
}

export const NO_WORDS: Words = { segments: [], guess: '' }

const wordsIn = (text: string) =>
  foldText(text)
    .split(/[\s.,!?;:]+/)
    .filter(Boolean)

function continues(text: string, earlier: string): boolean {
  const words = wordsIn(text)
  return wordsIn(earlier).every((word, index) => words[index] === word)
}

/** After a pause some recognisers start afresh and do not say so. */
function startsAfresh(text: string, guess: string): boolean {
  const before = wordsIn(guess)
  const now = wordsIn(text)
  // A guess also shrinks when its words turn into digits: "twenty five", "25".
  const turnedIntoDigits = /\d/.test(text) && before.length <= 4
  return (
    !turnedIntoDigits &&
    before.length >= 2 &&
    now.length <= before.length / 2 &&
    text.length <= guess.length * 0.6
  )
}

export function settleGuess({ segments, guess }: Words): Words {
  return { segments: guess ? [...segments, guess] : segments, guess: '' }
}

export function hear(
  words: Words,
  type: 'partial' | 'segment',
  heard: string
): Words {
  const text = singleLine(heard)
  if (!text) return words
  let { segments } = words
  const last = segments.at(-1)
  if (startsAfresh(text, words.guess)) segments = settleGuess(words).segments
  // Some recognisers repeat a segment as their final result, or carry on from it.
  else if (!words.guess && last && continues(text, last))
    segments = segments.slice(0, -1)
  const next = { segments, guess: text }
  return type === 'segment' ? settleGuess(next) : next
}

export function transcriptOf(words: Words): string {
  return settleGuess(words).segments.join(' ')
}
