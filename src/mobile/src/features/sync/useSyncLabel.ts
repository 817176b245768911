import { MINUTE } from '@voice-do-diary/core/time'
import { useTranslation } from 'react-i18next'
import { useNow } from '@/components'
import { useFormat } from '@/i18n'
import { useObserved } from '@/ports'
import { describeBacklog, describeProgress } from './describeStatus'
import { useSync } from './SyncProvider'

export function useSyncLabel(): string {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const status = useObserved(useSync().status)
  const { progress, syncedAt } = status
  if (progress !== null) return describeProgress(t, progress)
  const backlog = describeBacklog(t, status)
  if (backlog) return backlog
  if (syncedAt === null) return t('sync.starting')
  return now - syncedAt < MINUTE
    ? t('sync.justNow')
    : t('sync.syncedAt', { time: format.time(syncedAt) })
}
