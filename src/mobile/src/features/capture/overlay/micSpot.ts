import type { LayoutRectangle } from 'react-native'
import { LARGE_MIC, SMALL_MIC } from '../MicDisc'

export const HINT_HEIGHT = 56
const GAP = 12

export interface MicSpot {
  left: number
  top: number
  size: number
  hintTop: number
  /** The height that is free for the timer and the words. */
  clearAbove: number
  /** Where Cancel goes: whichever side has more room. */
  side: { left: number; width: number }
}

/** Keeps the mic under the thumb, unless that is up where the words go. */
export function micSpot(
  frame: LayoutRectangle,
  pressed?: LayoutRectangle
): MicSpot {
  const low = pressed && pressed.y - frame.y > frame.height * 0.55
  const size = low
    ? Math.max(SMALL_MIC, Math.min(pressed.width, pressed.height))
    : Math.min(LARGE_MIC, Math.round(frame.height / 7.5))
  const left =
    (low ? pressed.x - frame.x + pressed.width / 2 : frame.width / 2) - size / 2
  const top =
    (low ? pressed.y - frame.y + pressed.height / 2 : frame.height * 0.78) -
    size / 2
  const below = top + size + GAP
  const hintTop =
    below + HINT_HEIGHT + 2 * GAP <= frame.height
      ? below
      : top - HINT_HEIGHT - GAP / 2
  const roomRight = frame.width - left - size
  return {
    left,
    top,
    size,
    hintTop,
    clearAbove: Math.min(hintTop, top - GAP),
    side:
      left + 1 >= roomRight
        ? { left: 0, width: left }
        : { left: left + size, width: roomRight },
  }
}
