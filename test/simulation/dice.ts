import { v4 as uuid } from 'uuid'

/** The same seed gives the same throws. */
export function createDice(seed) {
  let state = (seed * 2654435761) % 2147483647
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647
  const below = (limit) => Math.floor(next() * limit)
  return {
    below,
    chance: (probability) => next() < probability,
    pick: (choices) => choices[below(choices.length)],
    id: () =>
      uuid({ random: Uint8Array.from({ length: 16 }, () => below(256)) }),
  }
}
