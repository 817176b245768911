import type { Quadrant } from '@voice-do-diary/core/matrix'
import type { EntryKind, Mood } from '@voice-do-diary/core/model'
import type { Emblem } from './Tile'

// A colour never stands alone: each meaning has its icon too.

export const KIND_EMBLEMS: Record<EntryKind, Emblem> = {
  task: { icon: 'circle-check', tone: 'brand' },
  note: { icon: 'sticky-note', tone: 'amber' },
  diary: { icon: 'book-open', tone: 'green' },
  dream: { icon: 'moon-star', tone: 'violet' },
}

export const QUADRANT_EMBLEMS: Record<Quadrant, Emblem> = {
  do: { icon: 'flame', tone: 'red' },
  schedule: { icon: 'calendar', tone: 'brand' },
  delegate: { icon: 'forward', tone: 'amber' },
  drop: { icon: 'archive', tone: 'slate' },
}

export const MOOD_EMBLEMS: Record<Mood, Emblem> = {
  1: { icon: 'angry', tone: 'red' },
  2: { icon: 'frown', tone: 'slate' },
  3: { icon: 'meh', tone: 'amber' },
  4: { icon: 'smile', tone: 'green' },
  5: { icon: 'laugh', tone: 'green' },
}
