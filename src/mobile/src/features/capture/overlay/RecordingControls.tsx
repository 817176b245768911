import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { Button, Text } from '@/components'
import { EDGE, MOTION_MS, radius, tintOf, useTheme } from '@/theme'
import { useCapture } from '../context'
import { HoldArea } from '../HoldArea'
import type { Grip } from '../machine/captureMachine'
import type { Take } from '../machine/take'
import { MicDisc } from '../MicDisc'
import { HINT_HEIGHT, type MicSpot } from './micSpot'

const ICONS = { held: 'mic', slidOff: 'trash-2', handsFree: 'square' } as const

function useHaloStyle(take: Take) {
  const still = useReducedMotion()
  const level = useSharedValue(0)
  useEffect(() => {
    if (still) return
    return take.live.subscribe(({ levels }) =>
      level.set(withTiming(levels.at(-1) ?? 0, { duration: MOTION_MS }))
    )
  }, [take, level, still])
  return useAnimatedStyle(() => ({
    transform: [{ scale: 1.15 + level.get() / 600 }],
  }))
}

interface Props {
  take: Take
  grip: Grip
  spot: MicSpot
  /** The mic is off, and the last words are on their way. */
  finishing: boolean
}

export function RecordingControls({ take, grip, spot, finishing }: Props) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { machine } = useCapture()
  const haloStyle = useHaloStyle(take)
  const stop = useRef<View>(null)
  const tone = finishing || grip === 'slidOff' ? 'slate' : 'red'
  const place = [
    styles.mic,
    { left: spot.left, top: spot.top, width: spot.size, height: spot.size },
  ]
  const disc = <MicDisc size={spot.size} tone={tone} icon={ICONS[grip]} />
  useEffect(() => stop.current?.focus(), [grip])

  return (
    <>
      <Animated.View
        style={[place, { backgroundColor: colors[tintOf(tone)] }, haloStyle]}
      />
      {grip === 'handsFree' ? (
        <>
          <HoldArea
            ref={stop}
            label={t('capture.stop')}
            onUp={machine.stop}
            onActivate={machine.stop}
            style={place}
          >
            {disc}
          </HoldArea>
          <View
            style={[
              styles.side,
              spot.side,
              { top: spot.top, height: spot.size },
            ]}
          >
            <Button
              compact
              look="neutral"
              label={t('common.cancel')}
              onPress={machine.cancel}
            />
          </View>
        </>
      ) : (
        <View style={place}>{disc}</View>
      )}
      <View style={[styles.hint, { top: spot.hintTop }]}>
        <Text
          variant="chip"
          weight={grip === 'slidOff' ? 'bold' : 'regular'}
          color={grip === 'slidOff' ? 'red' : 'inkSoft'}
          centered
        >
          {!finishing && t(`capture.grips.${grip}`)}
        </Text>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  mic: { position: 'absolute', borderRadius: radius.pill },
  side: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  hint: {
    position: 'absolute',
    left: EDGE,
    right: EDGE,
    height: HINT_HEIGHT,
    paddingTop: 8,
  },
})
