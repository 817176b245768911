import type { Entry } from '../model'

export const QUADRANTS = ['do', 'schedule', 'delegate', 'drop'] as const
export type Quadrant = (typeof QUADRANTS)[number]
export type TaskFlags = Pick<Entry, 'urgent' | 'important'>

export const QUADRANT_FLAGS: Record<Quadrant, TaskFlags> = {
  do: { urgent: true, important: true },
  schedule: { urgent: false, important: true },
  delegate: { urgent: true, important: false },
  drop: { urgent: false, important: false },
}

export function quadrantOf({ urgent, important }: TaskFlags): Quadrant {
  if (important) return urgent ? 'do' : 'schedule'
  return urgent ? 'delegate' : 'drop'
}
