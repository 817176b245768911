import type { Quadrant } from '@voice-do-diary/core/matrix'

export type Point = { x: number; y: number }

export interface Rect extends Point {
  width: number
  height: number
}

export const ORIGIN: Point = { x: 0, y: 0 }
export const GUTTER = 8

/** Where things were when the card was lifted, measured from the board's corner. */
export interface Stage {
  finger: Point
  /** The part of the board that shows quadrants. */
  window: Rect
  zones: { quadrant: Quadrant; rect: Rect }[]
}

const SCROLL_BAND = 64
/** Points a millisecond, at the very edge. */
const TOP_SPEED = 0.9

function contains(rect: Rect, { x, y }: Point, margin: number): boolean {
  'worklet'
  return (
    x >= rect.x - margin &&
    x <= rect.x + rect.width + margin &&
    y >= rect.y - margin &&
    y <= rect.y + rect.height + margin
  )
}

/** Quadrants share the gutters between them, so a drop there is not lost. */
export function quadrantAt(
  { finger, window, zones }: Stage,
  travel: Point,
  scrolled: number
): Quadrant | null {
  'worklet'
  const point = { x: finger.x + travel.x, y: finger.y + travel.y }
  if (!contains(window, point, 0)) return null
  const onBoard = { x: point.x, y: point.y + scrolled }
  for (const { quadrant, rect } of zones) {
    if (contains(rect, onBoard, GUTTER / 2)) return quadrant
  }
  return null
}

/** How fast stacked quadrants scroll under a card held near an edge. */
export function edgeSpeed(window: Rect, y: number): number {
  'worklet'
  const up = 1 - (y - window.y) / SCROLL_BAND
  const down = 1 - (window.y + window.height - y) / SCROLL_BAND
  if (up > 0) return -TOP_SPEED * Math.min(1, up)
  return down > 0 ? TOP_SPEED * Math.min(1, down) : 0
}
