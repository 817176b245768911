import { resampleLevels } from '@voice-do-diary/core/model'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import { BAR_PITCH, Waveform } from '@/components'
import { TOUCH } from '@/theme'

interface Props {
  levels: number[]
  /** From 0 to 1. */
  progress: number
  spokenPosition: string
  onSeek: (progress: number) => void
}

const STEPS: Record<string, number> = {
  increment: 0.1,
  ArrowRight: 0.1,
  decrement: -0.1,
  ArrowLeft: -0.1,
}
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

export function Scrubber({ levels, progress, spokenPosition, onSeek }: Props) {
  const { t } = useTranslation()
  const [width, setWidth] = useState(0)
  const bars = useMemo(
    () => resampleLevels(levels, Math.floor(width / BAR_PITCH)),
    [levels, width]
  )
  const seek = (to: number) => onSeek(Math.min(1, Math.max(0, to)))
  const follow = ({ x }: { x: number }) => seek(x / width)
  const step = (name: string) => STEPS[name] && seek(progress + STEPS[name])
  const gesture = useCompetingGestures(
    usePanGesture({ runOnJS: true, activeOffsetX: [-6, 6], onUpdate: follow }),
    useTapGesture({ runOnJS: true, onActivate: follow })
  )
  const arrowKeys = { onKeyDown: ({ key }: { key: string }) => step(key) }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // VoiceOver cannot adjust role="slider", which this still is in a browser.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={t('recordings.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        aria-valuetext={spokenPosition}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName)
        }
        {...arrowKeys}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        <Waveform
          levels={bars}
          height={30}
          color="brand"
          lit={Math.round(progress * bars.length)}
        />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: TOUCH,
    justifyContent: 'center',
    overflow: 'hidden',
  },
})
