import { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components'
import { accountFlag, useSession } from '@/features/auth'
import {
  useAddPasskey,
  usePasskeyList,
  usePasskeysPossible,
} from './usePasskeys'

function Offer({ onAnswered }: { onAnswered: () => void }) {
  const { t } = useTranslation()
  const possible = usePasskeysPossible()
  const count = usePasskeyList().data?.length
  const add = useAddPasskey()
  useEffect(() => {
    if (count) onAnswered()
  }, [count, onAnswered])
  if (!possible || count !== 0) return null
  return (
    <Banner
      icon="key-round"
      tone="brand"
      message={t('passkeys.offer')}
      action={{
        label: t('passkeys.add'),
        onPress: add.mutate,
      }}
      dismiss={{ label: t('passkeys.decline'), onPress: onAnswered }}
    />
  )
}

/** Follows an account's first e-mail sign-in here, until it is taken or dismissed. */
export function PasskeyOffer() {
  const { services, user } = useSession()
  const { flags, log } = services
  const flag = accountFlag('passkeyOffer', user.getState().id)
  const [due, setDue] = useState(false)
  useEffect(() => {
    flags.get(flag).then(
      (offer) => setDue(offer === 'due'),
      (error: unknown) => log.failure('read passkey offer', error)
    )
  }, [flags, flag, log])
  const answer = useCallback(() => {
    setDue(false)
    flags
      .set(flag, 'answered')
      .catch((error: unknown) => log.failure('end passkey offer', error))
  }, [flags, flag, log])
  return due ? <Offer onAnswered={answer} /> : null
}
