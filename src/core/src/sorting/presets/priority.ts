import { endsPhrase } from '../language/grammar'
import { phrases } from '../language/phrases'
import { keyAt, type Word } from '../language/words'
import { DETERMINERS } from '../lexicon/smallWords'

export interface SpokenPriority {
  urgent: boolean | null
  important: boolean | null
  /** The words that said so and nothing else. */
  words: Word[]
}

const DEGREE = 'very|really|super|quite|pretty|extremely|that|so|too|both?'
const NOT = 'not|isnt|non|neither|nor|nothing?'
const FLAG = `${NOT} ${DEGREE} ${DEGREE} urgent|important|unimportant though?`

const REMARKS = phrases(`
  and|but|or? its|thats|is|it? ${FLAG}, and|but? it|this|that|which is|isnt ${FLAG}
  and? mark|flag|make it|this|that? as? ${FLAG}, urgently, asap, as soon as possible
  and|but? theres? no rush|hurry, and|but? its? a? high|top|low priority`)
const NEGATION = /^(not|isnt|non|neither|nor|nothing|no|low|unimportant)$/
const IMPORTANCE = /important|priority/

export function findPriority(words: Word[]): SpokenPriority {
  const priority: SpokenPriority = { urgent: null, important: null, words: [] }
  let affirmed = true
  for (const { from, to } of REMARKS.findIn(words)) {
    const before = keyAt(words, from - 1)
    const after = keyAt(words, to)
    if (/^(if|whether|how)$/.test(before) || after === 'care') continue
    const keys = words.slice(from, to).map(({ key }) => key)
    // In "not urgent or important", the "not" reaches both.
    if (keys[0] !== 'or') affirmed = !keys.some((key) => NEGATION.test(key))
    const flag = keys.some((key) => IMPORTANCE.test(key))
      ? 'important'
      : 'urgent'
    priority[flag] = affirmed

    const leads = from === priority.words.length
    const link = leads && /^(to|that)$/.test(after) ? 1 : 0
    if (leads || (endsPhrase(words, to) && !DETERMINERS.has(before)))
      priority.words.push(...words.slice(from, to + link))
  }
  return priority
}
