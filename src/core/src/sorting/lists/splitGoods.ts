import { isPast, isPlural, isSmallWord, isVerb } from '../language/grammar'
import { readNumber } from '../language/numbers'
import { keyAt, splitBefore, type Word } from '../language/words'
import { COMPOUNDS } from '../lexicon/compounds'
import {
  DESCRIPTIONS,
  GOODS,
  GOODS_ENDINGS,
  PLURAL_DESCRIPTIONS,
  QUANTITY_WORDS,
  UNITS,
} from '../lexicon/goods'
import { DETERMINERS, PEOPLE } from '../lexicon/smallWords'

function isIn(list: ReadonlySet<string>, key: string): boolean {
  if (list.has(key)) return true
  return (
    key.endsWith('s') &&
    [key.slice(0, -1), key.replace(/es$/, ''), key.replace(/ies$/, 'y')].some(
      (singular) => list.has(singular)
    )
  )
}

export function namesGoods(words: Word[]): boolean {
  return words.some(({ key }) => isIn(GOODS, key) || isIn(GOODS_ENDINGS, key))
}

/** The indexes of words that belong with the word before: "olive | oil". */
export function compoundJoints(words: Word[]): Set<number> {
  const joints = new Set<number>()
  words.forEach(({ trail }, from) => {
    const length = trail === '-' || trail === '' ? 2 : 0
    const compound = words.slice(
      from,
      from + Math.max(length, COMPOUNDS.lengthAt(words, from))
    )
    if (compound.slice(0, -1).some(({ pause }) => pause)) return
    for (let step = 1; step < compound.length; step++) joints.add(from + step)
  })
  return joints
}

export function isQuantity(words: Word[], at: number): boolean {
  const key = keyAt(words, at)
  return (
    QUANTITY_WORDS.has(key) ||
    DETERMINERS.has(key) ||
    /^\d/.test(key) ||
    readNumber(words, at) !== null
  )
}

const DESCRIPTION_REACH = 3

function startsItem(words: Word[], at: number, run: Word[]): boolean {
  const [previous, key] = [keyAt(words, at - 1), keyAt(words, at)]
  if ([previous, key].some((word) => word === 'of' || word === 'or'))
    return false
  const endsPair =
    keyAt(run, run.length - 2) === 'and' && !DESCRIPTIONS.has(previous)
  if (endsPair && isIn(GOODS, key)) return true
  const isMeasure =
    isIn(UNITS, previous) &&
    !namesGoods(run.slice(-2, -1)) &&
    (run.length === 1 || isQuantity(words, at - 2))
  if (isMeasure || isQuantity(words, at - 1) || DESCRIPTIONS.has(previous))
    return false
  const plural =
    isPlural(previous) &&
    !PLURAL_DESCRIPTIONS.has(previous) &&
    !isIn(PEOPLE, previous) &&
    !/['’]/.test(words[at - 1]?.text ?? '')
  if (!namesGoods(run.slice(-1)) && !plural) return false
  if (isQuantity(words, at))
    return at + 1 < words.length && !(isVerb(previous) && key === 'the')
  if (isIn(GOODS, key) || COMPOUNDS.startAt(words, at)) return true
  if (isIn(GOODS_ENDINGS, key)) return plural && namesGoods(run.slice(-1))
  // An unknown word describes the goods after it, or else ends those before it.
  if (namesGoods(words.slice(at + 1, at + 1 + DESCRIPTION_REACH))) return true
  // Once a list is under way, a plural ends its item whatever follows.
  const isUnderWay = run.length < at
  return (
    plural &&
    (isUnderWay
      ? !isSmallWord(key) && !isPast(key)
      : namesGoods(run.slice(-1)) && isPlural(key))
  )
}

/** Parts goods said with nothing between them: "apples oat milk two lemons". */
export function splitGoods(words: Word[]): Word[][] {
  const joints = compoundJoints(words)
  return splitBefore(
    words,
    (at, run) => !joints.has(at) && startsItem(words, at, run)
  )
}
