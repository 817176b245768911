import { useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components'
import { useSync } from './SyncProvider'

/** Marks an entry that the server refused. It reads no rows, so lists may use it. */
export function NotSyncedMark({ entryId }: { entryId: string }) {
  const { t } = useTranslation()
  const { status } = useSync()
  const rejected = useSyncExternalStore(status.subscribe, () =>
    status.getState().rejectedIds.includes(entryId)
  )
  if (!rejected) return null
  return <Badge label={t('sync.notSynced')} tone="amber" icon="cloud-alert" />
}
