import {
  inTaskOrder,
  type Quadrant,
  quadrantOf,
} from '@voice-do-diary/core/matrix'
import type { Entry } from '@voice-do-diary/core/model'

/** A quadrant's tasks as they will be once `drops`, oldest first, are saved. */
export function withDrops<T extends Entry>(
  tasks: T[],
  quadrant: Quadrant,
  drops: T[]
): T[] {
  return drops.reduce((shown, dropped) => {
    const others = shown.filter(({ id }) => id !== dropped.id)
    if (quadrantOf(dropped) === quadrant)
      return inTaskOrder([...others, dropped])
    return others.length < shown.length ? others : shown
  }, tasks)
}
