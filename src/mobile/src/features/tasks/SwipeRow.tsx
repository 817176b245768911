import { useRecyclingState } from '@shopify/flash-list'
import { type PropsWithChildren, useLayoutEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { type Emblem, Icon, Text } from '@/components'
import { useServices } from '@/ports'
import { EDGE, MOTION_MS, tintOf, useTheme } from '@/theme'
import { dragEnded } from './tapGuard'

export interface Swipe extends Emblem {
  label: string
  /** Resolves to whether it worked. If not, the row comes back. */
  run: () => Promise<boolean>
}

interface Props extends PropsWithChildren {
  /** The row starts afresh when this changes, as when its list recycles it. */
  identity: string
  right: Swipe
  left: Swipe
}

/** Letting go this far out acts; a flick acts from half as far. */
const THRESHOLD = 96
const FLICK_SPEED = 900
const SLIDE = { duration: MOTION_MS }

/** Positive to the right: 0 at rest, 1 on the way and 2 past the threshold. */
function stageOf(offset: number): number {
  'worklet'
  return Math.sign(offset) * (Math.abs(offset) < THRESHOLD ? 1 : 2)
}

const isArmed = (stage: number) => Math.abs(stage) === 2

export function SwipeRow({ identity, right, left, children }: Props) {
  const { colors } = useTheme()
  const { haptics } = useServices()
  const [stage, setStage] = useRecyclingState(0, [identity])
  const offset = useSharedValue(0)
  const width = useSharedValue(0)
  useLayoutEffect(() => offset.set(0), [identity, offset])

  function changeStage(from: number, to: number) {
    if (isArmed(from) !== isArmed(to))
      haptics.play(isArmed(to) ? 'medium' : 'light')
    setStage(to, true)
  }

  function rest() {
    setStage(0, true)
  }

  function slideBack() {
    'worklet'
    offset.set(withTiming(0, SLIDE, (ended) => ended && scheduleOnRN(rest)))
  }

  function act(direction: number) {
    const { run } = direction > 0 ? right : left
    setStage(2 * direction, true)
    // A timer acts even if the row is recycled before it has slid away.
    setTimeout(async () => {
      if (!(await run())) slideBack()
    }, MOTION_MS)
  }

  const pan = usePanGesture({
    activeOffsetX: [-12, 12],
    failOffsetY: [-12, 12],
    onUpdate: ({ translationX }) => {
      const from = stageOf(offset.get())
      const to = stageOf(translationX)
      offset.set(translationX)
      if (from !== to) scheduleOnRN(changeStage, from, to)
    },
    onDeactivate: ({ canceled, velocityX }) => {
      scheduleOnRN(dragEnded)
      const direction = Math.sign(offset.get())
      const flicked = velocityX * direction > FLICK_SPEED
      const needed = flicked ? THRESHOLD / 2 : THRESHOLD
      if (canceled || Math.abs(offset.get()) < needed) return slideBack()
      offset.set(withTiming(offset.get() + direction * width.get(), SLIDE))
      scheduleOnRN(act, direction)
    },
  })
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }))

  const { icon, tone, label } = stage > 0 ? right : left
  const ink = isArmed(stage) ? 'onBrand' : tone
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      {/* Taking the touch ends the pressed look of the button that it began on. */}
      <View onMoveShouldSetResponder={() => stage !== 0} style={styles.row}>
        {stage !== 0 && (
          <View
            aria-hidden
            onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
            style={[
              styles.behind,
              stage < 0 && styles.atEnd,
              { backgroundColor: colors[isArmed(stage) ? tone : tintOf(tone)] },
            ]}
          >
            <Icon name={icon} color={ink} />
            <Text variant="chip" color={ink}>
              {label}
            </Text>
          </View>
        )}
        <Animated.View style={[{ backgroundColor: colors.canvas }, sliding]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  behind: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: EDGE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  atEnd: { justifyContent: 'flex-end' },
})
