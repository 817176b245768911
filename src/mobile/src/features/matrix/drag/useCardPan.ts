import { type RefObject, useMemo } from 'react'
import { Platform, type View } from 'react-native'
import {
  GestureStateManager,
  type PanGestureConfig,
  PointerType,
  usePanGesture,
} from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'
import type { EntrySummary } from '@/features/entries'
import type { Point } from './geometry'
import { useDrag } from './createDrag'

const AT_ONCE = { minDistance: 5 }
const AFTER_A_HOLD = { activateAfterLongPress: 300 }
/** A finger that lands this soon after a scroll means to stop it, not to lift a card. */
const COASTING_MS = 100
// A browser lets a finger either scroll or drag, so there it keeps to the grip.
const IN_BROWSER = Platform.OS === 'web'

type ViewRef = RefObject<View | null>

/** Drags `card` by its grip at once, or without one from anywhere after a hold. */
export function useCardPan(task: EntrySummary, card: ViewRef, grip?: ViewRef) {
  const { motion, lift, release } = useDrag()
  const config = useMemo<PanGestureConfig>(() => {
    const { holder, touchDown, travel, scrolled, scrolledAt } = motion
    const mouseOnly = IN_BROWSER && !grip

    function grab(at: Point) {
      const handle = (grip ?? card).current
      if (card.current && handle) lift(task, { card: card.current, handle, at })
    }

    function travelTo(event: { absoluteX: number; absoluteY: number }) {
      'worklet'
      const { x, y } = touchDown.get()
      return { x: event.absoluteX - x, y: event.absoluteY - y }
    }

    return {
      ...(grip || IN_BROWSER ? AT_ONCE : AFTER_A_HOLD),
      maxPointers: 1,
      onBegin: ({ handlerTag, pointerType, absoluteX, absoluteY }) => {
        'worklet'
        const coasting = Math.abs(Date.now() - scrolledAt.get()) < COASTING_MS
        const refused =
          pointerType !== PointerType.MOUSE && (mouseOnly || coasting)
        if (refused || holder.get() !== null)
          GestureStateManager.fail(handlerTag)
        else touchDown.set({ x: absoluteX, y: absoluteY })
      },
      onActivate: (event) => {
        'worklet'
        if (holder.get() !== null) return
        const moved = travelTo(event)
        holder.set(event.handlerTag)
        travel.set(moved)
        scrolled.set(0)
        scheduleOnRN(grab, { x: event.x - moved.x, y: event.y - moved.y })
      },
      onUpdate: (event) => {
        'worklet'
        if (holder.get() === event.handlerTag) travel.set(travelTo(event))
      },
      onDeactivate: ({ handlerTag, canceled }) => {
        'worklet'
        if (holder.get() !== handlerTag) return
        holder.set(null)
        const end = { travel: travel.get(), scrolled: scrolled.get() }
        scheduleOnRN(release, canceled ? undefined : end)
      },
    }
  }, [card, grip, lift, motion, release, task])
  return usePanGesture(config)
}
