import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName, ProgressBar, Text } from '@/components'
import { useObserved } from '@/ports'
import { useTheme } from '@/theme'
import { describeBacklog, describeProgress } from './describeStatus'
import { useSync } from './SyncProvider'

function Line({ icon, text }: { icon: IconName; text: string }) {
  const { textScale } = useTheme()
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14 * textScale} />
      <Text variant="meta" color="inkSoft" style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

/** Shows nothing while all is well, even in the moment that a save waits to go. */
export function SyncNotice() {
  const { t } = useTranslation()
  const status = useObserved(useSync().status)
  const { phase, progress } = status
  if (progress !== null) {
    return (
      <View style={styles.progress}>
        <Line icon="cloud-download" text={describeProgress(t, progress)} />
        <ProgressBar label={t('sync.starting')} fraction={progress} />
      </View>
    )
  }
  const flowing = phase === 'starting' || phase === 'synced'
  const text = describeBacklog(t, flowing ? { ...status, waiting: 0 } : status)
  if (!text) return null
  return (
    <Line
      icon={phase === 'offline' ? 'cloud-off' : 'cloud-alert'}
      text={text}
    />
  )
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
})
