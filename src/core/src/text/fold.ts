// Indic vowel signs and Japanese voicing marks stay: they spell other words.
const ACCENTS = /[\u0300-\u036f]/
const HEBREW_POINTS = /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7]/
const ARABIC_VOWELS = /[\u064b-\u065f\u0670]|\u0640/
const INVISIBLE = /[\ufe00-\ufe0f\u00ad\u200b-\u200f\u2060]/
const IGNORED = new RegExp(
  [ACCENTS, HEBREW_POINTS, ARABIC_VOWELS, INVISIBLE]
    .map(({ source }) => source)
    .join('|'),
  'g'
)

/** What Unicode does not take apart, as it is typed on a plain keyboard. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
}
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g')

/**
 * The form in which text is compared: no case, accents or curly quotes. Each
 * character folds by itself, so a match can be traced back to the original.
 * The search index stores this form: a change needs a migration that rebuilds it.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(NOT_PLAIN, (character) => PLAIN[character] ?? character)
}
