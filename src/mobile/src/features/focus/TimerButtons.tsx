import {
  type FocusTimer,
  pausePhase,
  resumePhase,
  skipPhase,
} from '@voice-do-diary/core/focus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Button,
  hideToast,
  ignoreSecondTap,
  useAttempt,
  useUndoable,
} from '@/components'
import { useDatabase } from '@/db'
import { useServices } from '@/ports'
import { useTheme } from '@/theme'
import { actOnPhase, startWork } from './focusChanges'

export function TimerButtons({ timer }: { timer: FocusTimer }) {
  const { t } = useTranslation()
  const { largeText } = useTheme()
  const { haptics } = useServices()
  const database = useDatabase()
  const attempt = useAttempt()
  const undoable = useUndoable()
  const { current, status } = timer
  const running = status === 'running'

  function startOrPause() {
    haptics.play('light')
    ignoreSecondTap()
    // A skip cannot be undone once the user has moved on from it.
    hideToast()
    void attempt(() =>
      current
        ? actOnPhase(database, current.id, running ? pausePhase : resumePhase)
        : startWork(database)
    )
  }

  function skip() {
    if (!current) return
    haptics.play('light')
    ignoreSecondTap()
    void undoable(
      t(current.phase === 'work' ? 'focus.workSkipped' : 'focus.breakSkipped'),
      () => actOnPhase(database, current.id, skipPhase)
    )
  }

  return (
    <View style={styles.buttons}>
      <Button
        {...(!largeText && { icon: running ? 'pause' : 'play' })}
        label={t(`focus.mainButton.${status}`)}
        onPress={startOrPause}
        style={styles.main}
      />
      <Button
        look="neutral"
        disabled={!current}
        {...(!largeText && { icon: 'skip-forward' })}
        label={t('focus.skip')}
        onPress={skip}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 12 },
  main: { flex: 1 },
})
