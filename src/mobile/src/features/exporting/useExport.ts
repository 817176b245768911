import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSession } from '@/features/auth'
import { unfinishedDrafts, useDrafts } from '@/features/drafts'
import { useFormat } from '@/i18n'
import { exportAccount } from './exportAccount'

/** Writes the zip and opens the share sheet. Unmounting cancels it. */
export function useExport() {
  const { t } = useTranslation()
  const format = useFormat()
  const session = useSession()
  const drafts = useDrafts()
  const { keepAwake, log, share } = session.services
  const [progress, setProgress] = useState(0)
  const running = useRef<AbortController>(null)
  useEffect(() => () => running.current?.abort(), [])

  const sharing = useMutation({
    mutationFn: (path: string) => share.file(path, 'application/zip'),
    onError: (error) => log.failure('share export', error),
  })
  const writing = useMutation({
    // A cancelled export clears its file before the next one starts.
    scope: { id: 'export' },
    mutationFn: (signal: AbortSignal) =>
      exportAccount(session, {
        drafts: unfinishedDrafts(drafts.state.getState()),
        t,
        format,
        signal,
        onProgress: setProgress,
      }).finally(keepAwake.hold()),
    onSuccess(outcome, signal) {
      if (outcome.status === 'written' && !signal.aborted)
        sharing.mutate(outcome.path)
    },
    onError: (error) => log.failure('export', error),
  })

  return {
    progress: writing.isPending ? progress : null,
    outcome: writing.data,
    failed: writing.isError,
    shareFailed: sharing.isError,
    share: sharing.mutate,
    start() {
      running.current?.abort()
      running.current = new AbortController()
      setProgress(0)
      writing.mutate(running.current.signal)
    },
  }
}
