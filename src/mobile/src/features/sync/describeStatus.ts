import type { TFunction } from 'i18next'
import type { SyncStatus } from './engine/createSync'

export function describeProgress(t: TFunction, progress: number): string {
  return t('sync.progress', { percent: Math.floor(progress * 100) })
}

/** What stands between this phone and being in sync. Empty when nothing does. */
export function describeBacklog(
  t: TFunction,
  { phase, waiting, rejectedIds }: SyncStatus
): string {
  return [
    phase !== 'starting' && phase !== 'synced' && t(`sync.${phase}`),
    waiting > 0 && t('sync.waiting', { count: waiting }),
    rejectedIds.length > 0 && t('sync.rejected', { count: rejectedIds.length }),
  ]
    .filter(Boolean)
    .join(' · ')
}
