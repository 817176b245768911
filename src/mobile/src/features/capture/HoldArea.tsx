import { type PropsWithChildren, type Ref, useState } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler'

/** A thumb rolls and drifts; only this far past the edge has it left. */
const SLIDE_OFF = 56
const ACTIONS = [{ name: 'activate' }]

export interface HoldAreaProps extends PropsWithChildren {
  ref?: Ref<View>
  label: string
  hint?: string
  style?: StyleProp<ViewStyle>
  onDown?: () => void
  onSlide?: (away: boolean) => void
  onUp: () => void
  /** The system took the touch away. */
  onLost?: () => void
  /** Pressed by a keyboard or a screen reader. */
  onActivate: () => void
}

/** A button that reports the whole of a touch, from the moment it lands. */
export function HoldArea({
  ref,
  label,
  hint,
  style,
  children,
  onDown,
  onSlide,
  onUp,
  onLost,
  onActivate,
}: HoldAreaProps) {
  const [size, setSize] = useState({ width: 0, height: 0 })
  const [held, setHeld] = useState(false)
  const gesture = useLongPressGesture({
    runOnJS: true,
    minDuration: 0,
    maxDistance: 10_000,
    shouldCancelWhenOutside: false,
    onBegin() {
      onDown?.()
      setHeld(true)
    },
    onTouchesMove({ allTouches: [touch] }) {
      if (!touch) return
      const beyondX = Math.max(-touch.x, touch.x - size.width, 0)
      const beyondY = Math.max(-touch.y, touch.y - size.height, 0)
      onSlide?.(Math.hypot(beyondX, beyondY) > SLIDE_OFF)
    },
    onFinalize({ canceled }) {
      setHeld(false)
      if (canceled) onLost?.()
      else onUp()
    },
  })
  // A click that no pointer made has no count.
  const keyboard = {
    onClick: ({ detail }: { detail?: number }) => !detail && onActivate(),
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={ref}
        accessible
        focusable
        role="button"
        aria-label={label}
        accessibilityHint={hint}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={onActivate}
        {...keyboard}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={[styles.area, style, held && styles.held]}
      >
        {children}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  area: { cursor: 'pointer', pointerEvents: 'box-only', outlineOffset: 2 },
  held: { opacity: 0.65 },
})
