import { useState } from 'react'
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { ORIGIN, quadrantAt, type Stage } from './geometry'

/** All that changes while a finger moves. `onCross` hears it enter another quadrant. */
export function useDragMotion(onCross: () => void) {
  const stage = useSharedValue<Stage | null>(null)
  const travel = useSharedValue(ORIGIN)
  const scrolled = useSharedValue(0)
  const over = useDerivedValue(() => {
    const measured = stage.get()
    return measured && quadrantAt(measured, travel.get(), scrolled.get())
  })
  useAnimatedReaction(
    () => over.get(),
    (now, before) => {
      if (now && before && now !== before) scheduleOnRN(onCross)
    }
  )

  const [motion] = useState({
    stage,
    travel,
    /** How far stacked quadrants have scrolled since the lift. */
    scrolled,
    over,
    /** The gesture whose finger is on the card. */
    holder: useSharedValue<number | null>(null),
    /** When any part of the board last scrolled. */
    scrolledAt: useSharedValue(0),
    touchDown: useSharedValue(ORIGIN),
    /** From 0 on the board to 1 in the air. */
    height: useSharedValue(0),
    opacity: useSharedValue(1),
  })
  return motion
}

export type DragMotion = ReturnType<typeof useDragMotion>
