import { foldText, singleLine } from '../../text'

export interface Word {
  /** What rules compare: no case, accents or apostrophes. */
  key: string
  /** As written, with any opening quote or bracket. */
  text: string
  /** The punctuation and space up to the next word. */
  trail: string
  pause: 'comma' | 'stop' | null
  start: number
  end: number
}

// Whatever is not space or punctuation, so every script and emoji makes words.
const LETTER = String.raw`[^\s\0!"&'()*,\-./:;<=>?[\]{|}«»¿¡\u2010-\u2027、。，！？]`
const WORD = new RegExp(
  [
    String.raw`(?:https?://|www\.)[\w\-./?=&%#~+:]*[\w/]`,
    String.raw`\d{4}-\d\d-\d\d`,
    // The hour of "3pm" or "7ish", so that it reads like "3 pm".
    String.raw`\d{1,2}(?:[:.]?\d\d)?(?=(?:[ap]m?|ish)\b)`,
    String.raw`(?:two|three|four|five|six|seven|eight|nine|ten|eleven|noon)(?=ish\b)`,
    String.raw`(?:\d[:,](?=\d\d)|${LETTER}(?:['’./&](?=${LETTER}))?)+`,
    '&',
  ].join('|'),
  'gi'
)
const ABBREVIATION =
  /^(dr|mr|mrs|ms|prof|st|vs|approx|e\.g|i\.e|oz|lbs?|jan|feb|aug|sept?|oct|nov|dec)$/
const SPELLINGS = new Map([
  ['&', 'and'],
  ['+', 'and'],
  ['@', 'at'],
  ['a.m', 'am'],
  ['p.m', 'pm'],
])

function pauseAfter({ key, text, trail }: Word, next?: Word): Word['pause'] {
  const shortened =
    ABBREVIATION.test(key) ||
    (/^[ap]\.m$/i.test(text) && !/^[A-Z]/.test(next?.text ?? ''))
  const marks = shortened ? trail.replace('.', '') : trail
  if (/[.!?\n…。！？]/.test(marks)) return 'stop'
  return /[,;:—–、，]|\s[-/]/.test(marks) ? 'comma' : null
}

/** The "2." that starts a line of a typed list. */
function isListMarker(text: string, written: string, start: number): boolean {
  const startsLine =
    start === 0
      ? written === '1' && text.includes('\n')
      : text[start - 1] === '\n'
  return startsLine && /^\d\d?[.)] /.test(text.slice(start, start + 4))
}

export function splitWords(text: string): Word[] {
  const words: Word[] = []
  for (const { 0: written, index: start } of text.matchAll(WORD)) {
    if (isListMarker(text, written, start)) continue
    const previous = words.at(-1)
    const gap = text.slice(previous?.end ?? 0, start)
    const opening = /["'“‘«([¿¡]{1,3}$/.exec(gap)?.[0] ?? ''
    if (previous) previous.trail = gap.slice(0, gap.length - opening.length)
    const key = foldText(written).replaceAll("'", '')
    words.push({
      key: SPELLINGS.get(key) ?? key,
      text: opening + written,
      trail: '',
      pause: null,
      start,
      end: start + written.length,
    })
  }
  const last = words.at(-1)
  if (last) last.trail = text.slice(last.end)
  words.forEach((word, at) => (word.pause = pauseAfter(word, words[at + 1])))
  return words
}

/** Empty past either end, so that rules can look around freely. */
export function keyAt(words: Word[], at: number): string {
  return words[at]?.key ?? ''
}

/** A pause after a dropped word passes to the word before it. */
export function without(words: Word[], dropped: Word[]): Word[] {
  const starts = new Set(dropped.map(({ start }) => start))
  const kept: Word[] = []
  for (const word of words) {
    const last = kept.at(-1)
    if (!starts.has(word.start)) kept.push(word)
    else if (last && word.pause && last.pause !== 'stop') {
      const closing = last.trail.replace(/[^"'”’»)\]]/g, '')
      const mark = word.pause === 'stop' ? '. ' : ', '
      kept[kept.length - 1] = {
        ...last,
        pause: word.pause,
        trail: closing + mark,
      }
    }
  }
  return kept
}

export function firstSentence(words: Word[]): Word[] {
  const stop = words.findIndex(({ pause }) => pause === 'stop')
  return stop < 0 ? words : words.slice(0, stop + 1)
}

/** Cuts the words into runs, starting a new one wherever the test holds. */
export function splitBefore(
  words: Word[],
  startsRun: (at: number, run: Word[]) => boolean
): Word[][] {
  const runs: Word[][] = []
  words.forEach((word, at) => {
    const run = runs.at(-1)
    if (run && !startsRun(at, run)) run.push(word)
    else runs.push([word])
  })
  return runs
}

/** Leaves "iPhone" and web or mail addresses as they are. */
export function capitalise(text: string): string {
  return /^([a-z][A-Z]|https?:|www\.|[\w.]+@)/.test(text)
    ? text
    : text.charAt(0).toUpperCase() + text.slice(1)
}

export function asProse(words: Word[]): string {
  return capitalise(
    words
      .map(({ text, trail }) => text + trail)
      .join('')
      .trim()
  )
}

/** The words on one line, with no punctuation left hanging at the end. */
export function asLine(words: Word[]): string {
  const last = words.at(-1)
  if (!last) return ''
  const trail = last.trail.replace(/[^"'”’»)\]]/g, '')
  return singleLine(asProse([...words.slice(0, -1), { ...last, trail }]))
}
