import { hasPremium } from '@voice-do-diary/core/model'
import { useTranslation } from 'react-i18next'
import { Banner, useAttempt, useNow } from '@/components'
import { useLiveQuery } from '@/db'
import { useSession } from '@/features/auth'
import { useObserved } from '@/ports'
import { countFailed, requeue } from './audioFiles'
import { useBackup } from './BackupProvider'

export function BackupNotice() {
  const { t } = useTranslation()
  const { database, user } = useSession()
  const attempt = useAttempt()
  const premium = hasPremium(useObserved(user), useNow())
  const outOfRoom = useObserved(useBackup().outOfRoom)
  const count = useLiveQuery({
    key: ['failedUploads'],
    tables: ['audioFiles', 'entries'],
    read: countFailed,
  })
  if (!count || !premium) return null
  return (
    <Banner
      icon="cloud-alert"
      message={outOfRoom ? t('backup.full') : t('backup.failed', { count })}
      action={{
        label: t('backup.retryAll'),
        onPress: () => void attempt(() => requeue(database, ['failed'])),
      }}
    />
  )
}
