import type { FocusTimer } from '@voice-do-diary/core/focus'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components'
import { radius, themedStyles } from '@/theme'

/** A dash for each work phase before the long break, over today's count. */
export function CycleProgress({ timer }: { timer: FocusTimer }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { cycleDone, cycleLength, completedToday } = timer
  return (
    <View style={styles.progress}>
      <View
        role="img"
        accessible
        aria-label={t('focus.cycle', { done: cycleDone, of: cycleLength })}
        style={styles.dashes}
      >
        {Array.from({ length: cycleLength }, (_, index) => (
          <View
            key={index}
            style={[styles.dash, index < cycleDone && styles.done]}
          />
        ))}
      </View>
      <Text color="inkSoft" centered>
        {t('focus.today', { count: completedToday })}
      </Text>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  progress: { alignItems: 'center', gap: 10 },
  dashes: { flexDirection: 'row', gap: 8 },
  dash: {
    width: 28,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  done: { backgroundColor: colors.brand },
}))
