import { type PropsWithChildren, useEffect, useRef, useState } from 'react'
import { type GestureResponderEvent, StyleSheet, View } from 'react-native'
import { createStore } from 'zustand'
import { TOUCH } from '@/theme'

/** From the first touch of a double tap to the second. */
const DOUBLE_TAP_MS = 400

interface Point {
  x: number
  y: number
}

const guarded = createStore<Point | null>(() => null)
let justTouched: Point | null = null
let timer: ReturnType<typeof setTimeout> | undefined

function forgetTouch() {
  clearTimeout(timer)
  justTouched = null
  guarded.setState(null, true)
}

function noteTouch({
  nativeEvent: { pageX: x, pageY: y },
}: GestureResponderEvent) {
  const guard = guarded.getState()
  // Touches on the guard neither lift it nor keep it up.
  if (!guard || Math.hypot(x - guard.x, y - guard.y) > TOUCH) {
    forgetTouch()
    justTouched = { x, y }
    timer = setTimeout(forgetTouch, DOUBLE_TAP_MS)
  }
  return false
}

/** For when a tap has put something else under the finger, which a double tap would press. */
export function ignoreSecondTap() {
  guarded.setState(justTouched, true)
}

/** Covers only the spot that was tapped, so the rest answers at once. */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const area = useRef<View>(null)
  const [spot, setSpot] = useState<{ left: number; top: number } | null>(null)
  useEffect(() => {
    function cover(point: Point | null) {
      const frame = point && area.current?.getBoundingClientRect()
      setSpot(
        frame ? { left: point.x - frame.x, top: point.y - frame.y } : null
      )
    }
    cover(guarded.getState())
    return guarded.subscribe(cover)
  }, [])
  return (
    <View
      ref={area}
      onStartShouldSetResponderCapture={noteTouch}
      style={styles.area}
    >
      {children}
      {spot && <View collapsable={false} style={[styles.guard, spot]} />}
    </View>
  )
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  guard: {
    position: 'absolute',
    width: TOUCH,
    height: TOUCH,
    margin: -TOUCH / 2,
  },
})
