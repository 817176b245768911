import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useStore } from 'zustand'
import { CardLikeness } from '../cards/CardLikeness'
import { type Lifted, useDrag } from './createDrag'

/** The card under the finger, drawn above every quadrant. */
export function LiftedCard({ now }: { now: number }) {
  const lifted = useStore(useDrag().lifted)
  return (
    <View aria-hidden style={styles.layer}>
      {lifted && <Floating {...lifted} now={now} />}
    </View>
  )
}

function Floating({ task, from, now }: Lifted & { now: number }) {
  const { travel, height, opacity } = useDrag().motion
  const following = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: travel.get().x },
      { translateY: travel.get().y },
      { rotate: `${-2.5 * height.get()}deg` },
      { scale: 1 + 0.05 * height.get() },
    ],
  }))
  const place = { left: from.x, top: from.y + HEADROOM, width: from.width }
  return (
    <Animated.View testID="lifted-card" style={[place, following]}>
      <CardLikeness task={task} now={now} />
    </Animated.View>
  )
}

/** The layer reaches over the header, so that a card carried there is not cut off. */
const HEADROOM = 240

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: -HEADROOM,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
})
