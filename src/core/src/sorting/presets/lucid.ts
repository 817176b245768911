import { phrases, wordSet } from '../language/phrases'
import type { Word } from '../language/words'

const LUCIDITY = phrases(`
  lucid, lucidity, knew|realised|realized|aware that? i was dreaming
  knew|realised|realized|aware that? i was in a dream`)
const DENIALS = wordSet('not non never wasnt didnt couldnt no almost nearly')
const DENIAL_REACH = 3

export function saysLucid(words: Word[]): boolean {
  return LUCIDITY.findIn(words).some(
    ({ from }) =>
      !words
        .slice(Math.max(0, from - DENIAL_REACH), from)
        .some(({ key }) => DENIALS.has(key))
  )
}
