import type { FocusTimer } from '@voice-do-diary/core/focus'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  announce,
  Screen,
  ScreenScroll,
  StackHeader,
  useAttempt,
} from '@/components'
import { useDatabase } from '@/db'
import { NotificationBanner } from '@/features/reminders'
import { useServices } from '@/ports'
import { EDGE, useTheme } from '@/theme'
import { CycleProgress } from './CycleProgress'
import { linkTask } from './focusChanges'
import { LinkedTask } from './LinkedTask'
import { TimerButtons } from './TimerButtons'
import { TimerRing } from './TimerRing'
import { useFocusTimer, useIsInFront } from './useFocusTimer'

const RING = { min: 208, max: 276 }
/** Roughly what the lines under the ring take, at the normal text size. */
const UNDER_RING = 92

/** `taskId` is the task that Focus was opened from, which it links. */
export function Focus({ taskId }: { taskId?: string }) {
  const { t } = useTranslation()
  const { keepAwake } = useServices()
  const { textScale } = useTheme()
  const database = useDatabase()
  const attempt = useAttempt()
  const timer = useFocusTimer()
  const watched = useIsInFront() && timer?.status === 'running'
  const [bannerDismissed, setBannerDismissed] = useState(false)
  const [height, setHeight] = useState(Infinity)
  const room = height - UNDER_RING * textScale

  useEffect(() => {
    if (taskId) void attempt(() => linkTask(database, taskId))
  }, [attempt, database, taskId])
  useEffect(() => {
    if (watched) return keepAwake.hold()
  }, [keepAwake, watched])
  usePhaseEndCue(timer)

  return (
    <Screen
      header={<StackHeader title={t('focus.title')} />}
      footer={
        timer && (
          <View style={styles.footer}>
            <LinkedTask current={timer.current} />
            <TimerButtons timer={timer} />
          </View>
        )
      }
    >
      {timer && (
        <ScreenScroll
          tabIndex={0}
          contentContainerStyle={styles.content}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          {!bannerDismissed && (
            <NotificationBanner
              topic="focus"
              dismiss={{
                label: t('common.notNow'),
                onPress: () => setBannerDismissed(true),
              }}
            />
          )}
          <View style={styles.dial}>
            <TimerRing
              timer={timer}
              size={Math.max(RING.min, Math.min(room, RING.max))}
            />
            <CycleProgress timer={timer} />
          </View>
        </ScreenScroll>
      )}
    </Screen>
  )
}

/** Marks the end of a phase for someone whose notifications are off. */
function usePhaseEndCue(timer: FocusTimer | undefined) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const lastSeen = useRef(timer?.current?.id)
  useEffect(() => {
    const ended = timer?.previous
    if (ended?.completed && ended.id === lastSeen.current) {
      haptics.play('success')
      announce(t(`focus.over.${ended.phase === 'work' ? 'work' : 'break'}`))
    }
    lastSeen.current = timer?.current?.id
  }, [haptics, t, timer])
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  dial: {
    flexGrow: 1,
    paddingVertical: 12,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
  },
  footer: { paddingHorizontal: EDGE, paddingBottom: 12, gap: 12 },
})
