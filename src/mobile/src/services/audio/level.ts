const QUIETEST_DECIBELS = -60

/** From 0 for a quiet room to 1 for the loudest sound that can be recorded. */
export function levelOf(decibels = QUIETEST_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / QUIETEST_DECIBELS))
}
