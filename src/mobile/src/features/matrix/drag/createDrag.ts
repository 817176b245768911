import {
  type Quadrant,
  quadrantOf,
  QUADRANTS,
} from '@voice-do-diary/core/matrix'
import type { View } from 'react-native'
import { withSpring, withTiming } from 'react-native-reanimated'
import { createStore } from 'zustand'
import type { EntrySummary } from '@/features/entries'
import { dragEnded } from '@/features/tasks'
import { type Haptics, requiredContext } from '@/ports'
import { MOTION_MS } from '@/theme'
import {
  ORIGIN,
  type Point,
  quadrantAt,
  type Rect,
  type Stage,
} from './geometry'
import type { DragMotion } from './useDragMotion'

export interface Lifted {
  task: EntrySummary
  from: Rect
}

/** A touch that has become a drag. */
interface Grab {
  card: View
  /** What was touched, and where in it. */
  handle: View
  at: Point
}

type Part = Quadrant | 'board' | 'window'

const BRIEFLY = { duration: MOTION_MS }
const SETTLE_MS = 250

/**
 * Lifts and releases one card at a time. React hears only of those two
 * moments; everything between them goes through `motion`, on the UI thread.
 */
export function createDrag(
  motion: DragMotion,
  haptics: Haptics,
  onDrop: (task: EntrySummary, to: Quadrant) => void
) {
  const lifted = createStore<Lifted | null>(() => null)
  const views: Partial<Record<Part, View | null>> = {}
  let held: { card: View; stage: Stage } | null = null

  function rectOf(view?: View | null): Rect {
    const board = views.board?.getBoundingClientRect()
    if (!view || !board) return { ...ORIGIN, width: 0, height: 0 }
    const { x, y, width, height } = view.getBoundingClientRect()
    return { x: x - board.x, y: y - board.y, width, height }
  }

  function lift(task: EntrySummary, { card, handle, at }: Grab) {
    const { x, y } = rectOf(handle)
    const stage = {
      finger: { x: x + at.x, y: y + at.y },
      window: rectOf(views.window),
      zones: QUADRANTS.map((quadrant) => ({
        quadrant,
        rect: rectOf(views[quadrant]),
      })),
    }
    held = { card, stage }
    haptics.play('medium')
    motion.stage.set(stage)
    motion.opacity.set(1)
    motion.height.set(withTiming(1, BRIEFLY))
    lifted.setState({ task, from: rectOf(card) }, true)
  }

  /** Without an `end`, the touch was lost and nothing moves. */
  function release(end?: { travel: Point; scrolled: number }) {
    const card = lifted.getState()
    if (!held || !card) return
    const to = end && quadrantAt(held.stage, end.travel, end.scrolled)
    held = null
    dragEnded()
    motion.stage.set(null)
    motion.height.set(withTiming(0, BRIEFLY))
    if (to && to !== quadrantOf(card.task)) {
      motion.opacity.set(withTiming(0, BRIEFLY))
      onDrop(card.task, to)
    } else {
      motion.travel.set(withSpring(ORIGIN, { ...BRIEFLY, dampingRatio: 0.8 }))
    }
    setTimeout(() => {
      if (lifted.getState() === card) lifted.setState(null, true)
    }, SETTLE_MS)
  }

  return {
    motion,
    lifted,
    lift,
    release,
    /** A card that leaves the screen takes its gesture with it, unfinished. */
    abandon(card: View | null) {
      if (held?.card !== card) return
      motion.holder.set(null)
      release()
    },
    register(part: Part, view: View | null) {
      views[part] = view
    },
  }
}

export const [DragContext, useDrag] =
  requiredContext<ReturnType<typeof createDrag>>('Drag')
