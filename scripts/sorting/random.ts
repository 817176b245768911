export type Random = () => number

const MODULUS = 2 ** 31 - 1

/** The Park–Miller generator: `Math.random` takes no seed. */
export function seededRandom(seed: number): Random {
  let state = seed
  return () => (state = (state * 48271) % MODULUS) / MODULUS
}

export function shuffled<T>(items: T[], random: Random): T[] {
  return items
    .map((item) => ({ item, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item)
}
