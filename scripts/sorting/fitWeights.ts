import { ENTRY_KINDS } from '@voice-do-diary/core/model'
import { readUtterance } from '@voice-do-diary/core/sorting'
import {
  chancesOf,
  type Weights,
} from '../../src/backend/src/features/sort/classifier'
import {
  type Features,
  featuresOf,
} from '../../src/backend/src/features/sort/features'
import { type Random, seededRandom, shuffled } from './random'
import { type LabelledText, tellingsOf } from './trainingTexts'

const SEED = 2027
const PASSES = 12
const FIRST_STEP = 0.6
const SHRINKAGE = 0.0002
const KEPT_SHARE = 0.5
/** Our examples are few, and the closest to what people will say. */
const OWN_REPEATS = 5
/** A feature of fewer texts than this is a name or a quirk. */
const FEWEST_TEXTS = { word: 3, pair: 6 }

const featuresOfText = (text: string) =>
  featuresOf(readUtterance({ text, now: 0, timeZone: 'UTC', as: 'auto' }))

function blankWeights(texts: LabelledText[]): Weights {
  const counts = new Map<string, number>()
  for (const { text } of texts)
    for (const name of featuresOfText(text).keys())
      counts.set(name, (counts.get(name) ?? 0) + 1)
  const common = [...counts]
    .filter(
      ([name, count]) =>
        count >= FEWEST_TEXTS[name.includes(' ') ? 'pair' : 'word']
    )
    .map(([name]) => name)
  return new Map(common.sort().map((name) => [name, ENTRY_KINDS.map(() => 0)]))
}

/** Hiding features at random keeps the weights from resting on a few words. */
function someOf(features: Features, random: Random): Features {
  const kept: Features = new Map()
  for (const [name, share] of features)
    if (random() < KEPT_SHARE) kept.set(name, share / KEPT_SHARE)
  return kept
}

/** Stochastic gradient descent. The same texts always give the same weights. */
export function fitWeights(
  published: LabelledText[],
  own: LabelledText[]
): Weights {
  const random = seededRandom(SEED)
  const texts = [
    ...published,
    ...own.flatMap((text) => Array<LabelledText>(OWN_REPEATS).fill(text)),
  ]
  const weights = blankWeights(texts)
  const samples = texts.flatMap((text) =>
    tellingsOf(text, random).map((telling) => ({
      kind: text.kind,
      features: featuresOfText(telling),
    }))
  )
  for (let pass = 0; pass < PASSES; pass++) {
    const step = FIRST_STEP * (1 - pass / PASSES)
    for (const { kind, features: all } of shuffled(samples, random)) {
      const features = someOf(all, random)
      const errors = chancesOf(features, weights).map(
        (chance, at) => chance - (ENTRY_KINDS[at] === kind ? 1 : 0)
      )
      for (const [name, share] of features)
        weights.get(name)?.forEach((weight, at, row) => {
          row[at] =
            weight - step * ((errors[at] ?? 0) * share + SHRINKAGE * weight)
        })
    }
  }
  return weights
}
