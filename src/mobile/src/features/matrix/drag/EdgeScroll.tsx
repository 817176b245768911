import { type PropsWithChildren, useEffect } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated, {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated'
import { edgeSpeed } from './geometry'
import { useDrag } from './createDrag'

interface Props extends PropsWithChildren {
  contentContainerStyle: StyleProp<ViewStyle>
}

/** A card lifted near an edge has to move this far towards it to start the scroll. */
const INTENT = 12

/** Scrolls by itself under a card carried to its top or bottom edge. */
export function EdgeScroll(props: Props) {
  const { lifted, motion } = useDrag()
  const { stage, travel, scrolled, scrolledAt } = motion
  const scroller = useAnimatedRef<Animated.ScrollView>()
  const offset = useSharedValue(0)

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrolled.set(scrolled.get() + contentOffset.y - offset.get())
    offset.set(contentOffset.y)
    scrolledAt.set(Date.now())
  })
  const frames = useFrameCallback(({ timeSincePreviousFrame }) => {
    const measured = stage.get()
    if (!measured) return
    const { y } = travel.get()
    const speed = edgeSpeed(measured.window, measured.finger.y + y)
    if (Math.sign(speed) * y < INTENT) return
    const step = speed * (timeSincePreviousFrame ?? 0)
    scrollTo(scroller, 0, offset.get() + step, false)
  }, false)
  useEffect(
    () => lifted.subscribe((card) => frames.setActive(card !== null)),
    [frames, lifted]
  )

  return (
    <Animated.ScrollView
      {...props}
      ref={scroller}
      onScroll={onScroll}
      scrollEventThrottle={16}
    />
  )
}
