import { useEffect, useLayoutEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { announce, hideToast, ignoreSecondTap } from '@/components'
import { EDGE, themedStyles } from '@/theme'
import { useCapture } from '../context'
import type { Grip } from '../machine/captureMachine'
import type { Take } from '../machine/take'
import { HeardWords } from './HeardWords'
import { type MicSpot, micSpot } from './micSpot'
import { RecordingControls } from './RecordingControls'
import { RecordingStatus } from './RecordingStatus'

interface Props {
  phase: 'recording' | 'finishing'
  grip: Grip
  take: Take
}

export function RecordingOverlay({ phase, grip, take }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { machine, pressed } = useCapture()
  const overlay = useRef<View>(null)
  const [spot, setSpot] = useState<MicSpot>()

  useLayoutEffect(() => {
    const frame = overlay.current?.getBoundingClientRect()
    if (frame)
      setSpot(micSpot(frame, pressed.getState().view?.getBoundingClientRect()))
  }, [pressed])
  useLayoutEffect(() => ignoreSecondTap, [])

  useEffect(() => {
    Keyboard.dismiss()
    hideToast()
    announce(t('capture.recording'))
    return () => announce(t('capture.stopped'))
  }, [t])

  useEffect(() => {
    if (Platform.OS !== 'android') return
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      machine.stop()
      return true
    })
    return () => back.remove()
  }, [machine])

  return (
    <View ref={overlay} style={[StyleSheet.absoluteFill, styles.overlay]}>
      {spot && (
        <>
          <View
            style={[
              styles.heard,
              {
                height: spot.clearAbove,
                paddingTop: insets.top + spot.clearAbove / 14,
              },
            ]}
          >
            <RecordingStatus
              take={take}
              finishing={phase === 'finishing'}
              muted={grip === 'slidOff'}
              compact={spot.clearAbove < 420}
            />
            <HeardWords take={take} />
          </View>
          <RecordingControls
            take={take}
            grip={grip}
            spot={spot}
            finishing={phase === 'finishing'}
          />
        </>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  overlay: { backgroundColor: colors.canvas, userSelect: 'none' },
  heard: { paddingHorizontal: EDGE, alignItems: 'center', gap: 12 },
}))
