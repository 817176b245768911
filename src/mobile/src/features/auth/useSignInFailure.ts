import { HOUR, MINUTE } from '@voice-do-diary/core/time'
import { useTranslation } from 'react-i18next'
import { RequestFailure } from '@/api'

/** What to tell the user about a failed step of signing in. */
export function useSignInFailure(error: Error | null): string | null {
  const { t } = useTranslation()
  if (!error) return null
  if (!(error instanceof RequestFailure)) return t('auth.failures.other')
  switch (error.code) {
    case 'unreachable':
      return t('common.unreachable')
    case 'code_invalid':
      return t('auth.failures.codeInvalid')
    case 'passkey_invalid':
      return t('auth.failures.passkeyInvalid')
    case 'mail_failed':
      return t('auth.failures.mailFailed')
    case 'rate_limited':
      return error.retryAfterMs > HOUR
        ? t('auth.failures.lockedOut', {
            count: Math.ceil(error.retryAfterMs / HOUR),
          })
        : t('auth.failures.rateLimited', {
            count: Math.ceil(error.retryAfterMs / MINUTE) || 1,
          })
    default:
      return t('auth.failures.other')
  }
}
