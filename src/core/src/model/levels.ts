/** Stretches or squeezes levels to `count` bars, each the mean of its share. */
export function resampleLevels(levels: number[], count: number): number[] {
  return Array.from({ length: count }, (_, bar) => {
    const from = Math.floor((bar * levels.length) / count)
    const to = Math.max(
      from + 1,
      Math.floor(((bar + 1) * levels.length) / count)
    )
    const total = levels.slice(from, to).reduce((sum, level) => sum + level, 0)
    return Math.round(total / (to - from))
  })
}
