import type { FocusTimer } from '@voice-do-diary/core/focus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { Text } from '@/components'
import { tintOf, useTheme } from '@/theme'
import { emblemOf } from './timerEmblem'
import { digitsOf } from './useFocusTimer'

const STROKE = 14

/** The arc is the time left, so it drains back towards twelve o'clock. */
export function TimerRing({
  timer,
  size,
}: {
  timer: FocusTimer
  size: number
}) {
  const { t } = useTranslation()
  const { colors, largeText } = useTheme()
  const { tone } = emblemOf(timer)
  const centre = size / 2
  const circle = {
    cx: centre,
    cy: centre,
    r: centre - STROKE / 2,
    strokeWidth: STROKE,
    fill: 'none',
  }
  const length = 2 * Math.PI * circle.r
  const next = timer.phase === 'work' ? timer.nextBreak : 'work'
  const caption = (
    <Text variant="meta" color="inkSoft" centered>
      {t(timer.status === 'paused' ? 'focus.paused' : `focus.next.${next}`)}
    </Text>
  )

  return (
    <View role="timer" accessible style={styles.timer}>
      <View style={[styles.face, { width: size, height: size }]}>
        <View aria-hidden style={styles.ring}>
          <Svg width={size} height={size}>
            <Circle {...circle} stroke={colors[tintOf(tone)]} />
            <Circle
              {...circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[
                (length * timer.leftMs) / timer.plannedMs,
                length,
              ]}
            />
          </Svg>
        </View>
        <Text variant="button" color={tone}>
          {t(`focus.phases.${timer.phase}`)}
        </Text>
        <Text variant="timer" tabular>
          {digitsOf(timer)}
        </Text>
        {!largeText && caption}
      </View>
      {largeText && caption}
    </View>
  )
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center', gap: 10 },
  face: { alignItems: 'center', justifyContent: 'center', gap: 4 },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})
