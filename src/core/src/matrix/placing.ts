import type { Entry } from '../model'
import { DAY, dueAt } from '../time'
import { type Quadrant, QUADRANT_FLAGS, type TaskFlags } from './quadrants'

export type Placement = TaskFlags & Pick<Entry, 'placed'>

/** Names both flags, so that sync cannot mix two moves into a third quadrant. */
export function placementIn(quadrant: Quadrant): Placement {
  return { ...QUADRANT_FLAGS[quadrant], placed: true }
}

/** In Drop only because nobody has chosen its place yet. */
export function isNewTask({ placed, urgent, important }: Placement): boolean {
  return !placed && !urgent && !important
}

/** Whether to ask "urgent?". Only the user's answer changes the flag. */
export function looksUrgent(
  { status, urgent, deadline }: Pick<Entry, 'status' | 'urgent' | 'deadline'>,
  now: number
): boolean {
  if (status === 'done' || urgent || !deadline) return false
  return dueAt(deadline) - now <= DAY
}
