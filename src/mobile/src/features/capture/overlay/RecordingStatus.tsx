import { LIMITS } from '@voice-do-diary/core/model'
import { SECOND } from '@voice-do-diary/core/time'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { announce, Text, useNow, Waveform } from '@/components'
import { formatClock } from '@/i18n'
import { radius, useTheme } from '@/theme'
import type { Take } from '../machine/take'

const COUNTDOWN_SEC = 30
const SILENCE = Array<number>(46).fill(0)

interface Props {
  take: Take
  finishing: boolean
  muted: boolean
  compact: boolean
}

export function RecordingStatus({ take, finishing, muted, compact }: Props) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const levels = useStore(take.live, (live) => live.levels)
  const elapsedSec = Math.floor(
    Math.min(useNow(SECOND / 5) - take.startedAt, LIMITS.maxRecordingMs) /
      SECOND
  )
  const leftSec = LIMITS.maxRecordingMs / SECOND - elapsedSec
  const endingSoon = leftSec <= COUNTDOWN_SEC
  const color = muted || finishing ? 'inkSoft' : 'red'
  const running = endingSoon
    ? t('capture.stopsIn', { time: formatClock(leftSec) })
    : t('capture.recording')

  useEffect(() => {
    if (endingSoon)
      announce(t('capture.stopsIn', { time: formatClock(COUNTDOWN_SEC) }))
  }, [endingSoon, t])

  return (
    <View style={styles.status}>
      <View style={styles.label}>
        <View style={[styles.dot, { backgroundColor: colors[color] }]} />
        <Text variant="button" color={color} tabular>
          {finishing ? t('capture.finishing') : running}
        </Text>
      </View>
      <Text role="timer" variant="timer" tabular>
        {formatClock(elapsedSec)}
      </Text>
      <Waveform
        levels={[...SILENCE, ...levels].slice(-SILENCE.length)}
        height={compact ? 36 : 68}
        color={color}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: 6 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
})
