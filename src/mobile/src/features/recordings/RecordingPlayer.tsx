import type { Recording } from '@voice-do-diary/core/model'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from '@/components'
import { useAudioSource } from '@/features/backup'
import { AudioPlayer } from './AudioPlayer'
import { useRecordings } from './useRecordings'

export function RecordingPlayer({
  recording,
  children,
}: PropsWithChildren<{ recording: Recording }>) {
  const { t } = useTranslation()
  const { elsewhere, locate } = useAudioSource(recording)
  if (elsewhere)
    return (
      <View style={styles.row}>
        <Icon name="smartphone" />
        <Text variant="secondary" weight="medium" style={styles.words}>
          {t('recordings.elsewhere')}
        </Text>
        {children}
      </View>
    )
  const { durationSec, levels } = recording
  return (
    <AudioPlayer durationSec={durationSec} levels={levels} locate={locate}>
      {children}
    </AudioPlayer>
  )
}

/** The player for an entry's first recording, or nothing. */
export function EntryAudio({ entryId }: { entryId: string }) {
  const first = useRecordings(entryId)?.[0]
  return first ? <RecordingPlayer key={first.id} recording={first} /> : null
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
})
