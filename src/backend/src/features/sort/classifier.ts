import { ENTRY_KINDS } from '@voice-do-diary/core/model'
import type { Features } from './features'

/** For each feature, one weight for each of `ENTRY_KINDS`. */
export type Weights = Map<string, number[]>

/** Logistic regression: the chance of each of `ENTRY_KINDS`, in that order. */
export function chancesOf(features: Features, weights: Weights): number[] {
  const scores = ENTRY_KINDS.map(() => 0)
  for (const [name, share] of features)
    weights.get(name)?.forEach((weight, kind) => {
      scores[kind] = (scores[kind] ?? 0) + weight * share
    })
  const top = Math.max(...scores)
  const odds = scores.map((score) => Math.exp(score - top))
  const total = odds.reduce((sum, odd) => sum + odd)
  return odds.map((odd) => odd / total)
}
