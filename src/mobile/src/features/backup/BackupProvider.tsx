import { type PropsWithChildren, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSession } from '@/features/auth'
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
  useEffect(() => backup.watch(), [backup])
  return <BackupContext value={backup}>{children}</BackupContext>
}
