import { type PropsWithChildren, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useSession, useSignInStore } from '@/features/auth'
import { useSync } from '@/features/sync'
import { requiredContext } from '@/ports'
import { createDownloader } from './downloader'
import { createUploader } from './uploader'

type Backup = ReturnType<typeof createUploader> &
  ReturnType<typeof createDownloader>

export const [BackupContext, useBackup] = requiredContext<Backup>('Backup')

export function BackupProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const session = useSession()
  const { syncNow } = useSync()
  const [backup] = useState(() => ({
    ...createUploader(session, { syncNow, notice: t('backup.notice') }),
    ...createDownloader(session),
  }))
  // Starting afresh after a renewed sign-in retries what the old one was refused.
  const expired = useStore(useSignInStore().state, (state) => state.expired)
  useEffect(() => (expired ? undefined : backup.watch()), [backup, expired])
  return <BackupContext value={backup}>{children}</BackupContext>
}
