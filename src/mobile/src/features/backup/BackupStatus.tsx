import { hasPremium, type Recording } from '@voice-do-diary/core/model'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import {
  Button,
  type Emblem,
  Icon,
  LiveText,
  useAttempt,
  useNow,
} from '@/components'
import { useSession } from '@/features/auth'
import { useObserved } from '@/ports'
import { setUploadState, type UploadState } from './audioFiles'
import { useBackup } from './BackupProvider'
import { useAudioFile } from './useAudioSource'

type Shown = UploadState | 'onlyHere' | 'downloading'

const EMBLEMS: Record<Shown, Emblem> = {
  onlyHere: { icon: 'smartphone', tone: 'slate' },
  local: { icon: 'cloud-upload', tone: 'slate' },
  uploading: { icon: 'cloud-upload', tone: 'brand' },
  uploaded: { icon: 'cloud-check', tone: 'green' },
  failed: { icon: 'cloud-alert', tone: 'red' },
  downloading: { icon: 'cloud-download', tone: 'brand' },
}

function useShownState({ id, remoteKey }: Recording): Shown | undefined {
  const premium = hasPremium(useObserved(useSession().user), useNow())
  const downloading = useStore(
    useBackup().downloads,
    (downloads) => !!downloads[id]
  )
  const file = useAudioFile(id)
  if (downloading) return 'downloading'
  if (remoteKey || file?.uploadState === 'uploaded') return 'uploaded'
  return file && !premium ? 'onlyHere' : file?.uploadState
}

export function BackupStatus({ recording }: { recording: Recording }) {
  const { t } = useTranslation()
  const { database } = useSession()
  const attempt = useAttempt()
  const state = useShownState(recording)
  if (!state) return null
  const { icon, tone } = EMBLEMS[state]
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={tone} />
      <LiveText variant="meta" color={tone} style={styles.state}>
        {t(`backup.states.${state}`)}
      </LiveText>
      {state === 'failed' && (
        <Button
          compact
          look="link"
          icon="rotate-cw"
          label={t('backup.retry')}
          onPress={() =>
            attempt(() => setUploadState(database, recording.id, 'local'))
          }
          style={styles.retry}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  state: { flexShrink: 1 },
  retry: { marginVertical: -12 },
})
