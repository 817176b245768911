import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '@/ports'
import { showToast } from './toastStore'

/** Runs a user's change, and shows a failure. Resolves to whether it worked. */
export function useAttempt() {
  const { t } = useTranslation()
  const { log } = useServices()
  return useCallback(
    async (change: () => Promise<unknown>) => {
      try {
        await change()
        return true
      } catch (error) {
        log.failure('save', error)
        showToast(t('common.saveFailed'))
        return false
      }
    },
    [log, t]
  )
}

export type Undo = () => Promise<unknown>

/** Runs a change that gives its own reversal, then offers that as Undo. */
export function useUndoable() {
  const { t } = useTranslation()
  const attempt = useAttempt()
  return useCallback(
    (message: string, change: () => Promise<Undo>) =>
      attempt(async () => {
        const undo = await change()
        showToast(message, {
          label: t('common.undo'),
          onPress: () => void attempt(undo),
        })
      }),
    [attempt, t]
  )
}
