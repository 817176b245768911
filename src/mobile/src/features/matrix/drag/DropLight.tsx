import { type Quadrant, quadrantOf } from '@voice-do-diary/core/matrix'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useStore } from 'zustand'
import { QUADRANT_EMBLEMS, Text } from '@/components'
import { MOTION_MS, radius, tintOf, TOUCH, useTheme } from '@/theme'
import { useDrag } from './createDrag'

interface Props {
  quadrant: Quadrant
}

/** Covers a quadrant, and lights up while a card from another is held over it. */
export function DropLight({ quadrant }: Props) {
  const receptive = useStore(
    useDrag().lifted,
    (lifted) => lifted !== null && quadrantOf(lifted.task) !== quadrant
  )
  return receptive && <Light quadrant={quadrant} />
}

function Light({ quadrant }: Props) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { over } = useDrag().motion
  const { tone } = QUADRANT_EMBLEMS[quadrant]
  const edge = { borderColor: colors[tone] }
  const lit = useAnimatedStyle(() => ({
    opacity:
      over.get() === quadrant ? withTiming(1, { duration: MOTION_MS }) : 0,
  }))
  return (
    <Animated.View
      aria-hidden
      testID="drop-light"
      style={[styles.light, edge, lit]}
    >
      <View style={[styles.wash, { backgroundColor: colors[tone] }]} />
      <View
        style={[styles.slot, edge, { backgroundColor: colors[tintOf(tone)] }]}
      >
        <Text variant="chip" color={tone} centered>
          {t('matrix.dropOn', { quadrant: t(`common.quadrants.${quadrant}`) })}
        </Text>
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  light: {
    position: 'absolute',
    inset: 0,
    padding: 6,
    borderWidth: 2,
    borderRadius: radius.card,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  wash: { position: 'absolute', inset: 0, opacity: 0.07 },
  slot: {
    minHeight: TOUCH,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.tile,
    justifyContent: 'center',
  },
})
