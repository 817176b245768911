import { useTranslation } from 'react-i18next'
import { useSubmission } from '@/api'
import { showToast } from '@/components'
import type { PurchaseResult } from './subscription'

/** Runs a purchase or a restore, and says how it ended. */
export function usePurchase<Argument = void>(
  purchase: (argument: Argument) => Promise<PurchaseResult>
) {
  const { t } = useTranslation()
  return useSubmission({
    mutationFn: purchase,
    onSuccess: (result) => showToast(t(`premium.results.${result}`)),
  })
}
