import { SECOND } from '@voice-do-diary/core/time'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSubmission } from '@/api'
import { Banner, Button, FieldError, Sheet } from '@/components'
import { useSession, useSignInStore } from '@/features/auth'
import { useSync } from '@/features/sync'
import { signOut } from './leave'
import { useOnlyHere } from './useOnlyHere'

/** A slow server must not keep anyone signed in. */
const SYNC_PATIENCE = 5 * SECOND
const DOUBLE_TAP = SECOND / 2

/** Tries one last sync. True until it ends or has taken too long. */
function useLastSync(): boolean {
  const sync = useSync()
  const [syncing, setSyncing] = useState(true)
  useEffect(() => {
    const stopWaiting = () => setSyncing(false)
    const timer = setTimeout(stopWaiting, SYNC_PATIENCE)
    sync.syncNow().then(stopWaiting, stopWaiting)
    return () => clearTimeout(timer)
  }, [sync])
  return syncing
}

/** False for a moment after `step` changes. */
function useSettled(step: string): boolean {
  const [settled, setSettled] = useState(step)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(step), DOUBLE_TAP)
    return () => clearTimeout(timer)
  }, [step])
  return settled === step
}

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const session = useSession()
  const signIns = useSignInStore()
  const onlyHere = useOnlyHere()
  const syncing = useLastSync()
  const [data, setData] = useState<'keep' | 'remove'>('keep')
  // The step that erases can slide under the second half of a double tap.
  const settled = useSettled(data)
  const leaving = useSubmission({
    mutationFn: () => signOut(session, signIns, data),
    onError: (error) => session.services.log.failure('sign out', error),
  })
  const waiting = !onlyHere || (syncing && onlyHere.changes > 0)

  function standing() {
    if (waiting)
      return (
        <Banner icon="refresh-cw" tone="slate" message={t('account.syncing')} />
      )
    if (data === 'keep') {
      return onlyHere.changes > 0 ? (
        <Banner
          icon="cloud-off"
          message={t('account.unsynced', { count: onlyHere.changes })}
        />
      ) : (
        <Banner icon="check" tone="green" message={t('account.synced')} />
      )
    }
    const losses = (['changes', 'recordings', 'drafts'] as const)
      .filter((kind) => onlyHere[kind] > 0)
      .map(
        (kind) =>
          `\n• ${t(`account.onlyHere.${kind}`, { count: onlyHere[kind] })}`
      )
      .join('')
    return losses ? (
      <Banner
        icon="triangle-alert"
        message={t('account.onlyHere.intro') + losses}
      />
    ) : (
      <Banner
        icon="check"
        tone="green"
        message={t('account.onlyHere.nothing')}
      />
    )
  }

  return (
    <Sheet
      title={t(`account.${data}.title`)}
      message={t(`account.${data}.message`)}
      onClose={onClose}
    >
      {standing()}
      <FieldError message={leaving.error && t('account.signOutFailed')} />
      <Button
        look={data === 'keep' ? 'filled' : 'danger'}
        label={t(`account.${data}.confirm`)}
        disabled={waiting || !settled}
        busy={leaving.isPending}
        onPress={leaving.mutate}
      />
      <Button
        look="neutral"
        label={t(`account.${data}.instead`)}
        disabled={leaving.isPending}
        onPress={() => setData(data === 'keep' ? 'remove' : 'keep')}
      />
      <Button
        look="quiet"
        label={t('common.cancel')}
        disabled={leaving.isPending}
        onPress={onClose}
      />
    </Sheet>
  )
}
