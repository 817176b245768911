import { emailSchema } from '@voice-do-diary/core/api'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, TextField } from '@/components'
import { useSendCode } from './emailSignIn'
import { useSignInFailure } from './useSignInFailure'

interface Props {
  initial?: string
  onSent: (email: string) => void
}

export function EmailForm({ initial = '', onSent }: Props) {
  const { t } = useTranslation()
  const [typed, setTyped] = useState(initial)
  const [malformed, setMalformed] = useState(false)
  const sendCode = useSendCode()
  const failure = useSignInFailure(sendCode.error)

  function submit() {
    const email = emailSchema.safeParse(typed).data
    setMalformed(!email)
    if (email) sendCode.mutate(email, { onSuccess: () => onSent(email) })
  }

  return (
    <>
      <TextField
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        value={typed}
        error={malformed ? t('auth.emailInvalid') : failure}
        onChangeText={(text) => {
          setTyped(text)
          setMalformed(false)
        }}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={t('auth.sendCode')}
        busy={sendCode.isPending}
        onPress={submit}
      />
    </>
  )
}
