import { CODE_LENGTH } from '@voice-do-diary/core/api'
import { SECOND } from '@voice-do-diary/core/time'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, FieldError, showToast, useNow } from '@/components'
import { formatClock } from '@/i18n'
import { CodeBoxes } from './CodeBoxes'
import { useSendCode, useVerifyCode } from './emailSignIn'
import { useSignInFailure } from './useSignInFailure'

// Mail takes a moment, and each new code ends the one before.
const RESEND_AFTER = 20 * SECOND

export function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation()
  const now = useNow(SECOND)
  const [code, setCode] = useState('')
  const [incomplete, setIncomplete] = useState(false)
  const [sentAt, setSentAt] = useState(now)
  const verify = useVerifyCode(email)
  const resend = useSendCode()
  const failure = useSignInFailure(verify.error ?? resend.error)
  const error = incomplete ? t('auth.codeIncomplete') : failure
  const wait = Math.round(
    Math.min(RESEND_AFTER, sentAt + RESEND_AFTER - now) / SECOND
  )

  function submit(digits = code) {
    setIncomplete(digits.length < CODE_LENGTH)
    if (digits.length === CODE_LENGTH) verify.mutate(digits)
  }

  function change(digits: string) {
    setCode(digits)
    setIncomplete(false)
    if (verify.isError) verify.reset()
    if (digits.length === CODE_LENGTH && digits !== code) submit(digits)
  }

  function onResent() {
    setSentAt(Date.now())
    change('')
    showToast(t('auth.resent'))
  }

  return (
    <>
      <CodeBoxes
        code={code}
        invalid={!!error}
        onChange={change}
        onSubmit={() => submit()}
      />
      <FieldError message={error} />
      <Button
        label={t('auth.signIn')}
        busy={verify.isPending}
        onPress={submit}
      />
      <Button
        look="link"
        label={
          wait > 0
            ? t('auth.resendIn', { wait: formatClock(wait) })
            : t('auth.resend')
        }
        disabled={wait > 0}
        busy={resend.isPending}
        onPress={() => resend.mutate(email, { onSuccess: onResent })}
      />
    </>
  )
}
