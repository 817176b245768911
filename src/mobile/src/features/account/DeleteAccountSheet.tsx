import { useNavigation } from '@react-navigation/native'
import { hasPremium } from '@voice-do-diary/core/model'
import { foldText } from '@voice-do-diary/core/text'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { failureCode, useSubmission } from '@/api'
import { Banner, Button, Sheet, Text, TextField, useNow } from '@/components'
import { useSession, useSignInStore } from '@/features/auth'
import { deleteAccount } from './leave'

const bare = (text: string) => foldText(text).replace(/[\s."]/g, '')

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const session = useSession()
  const signIns = useSignInStore()
  const [typed, setTyped] = useState('')
  const [mistyped, setMistyped] = useState(false)
  const deletion = useSubmission({
    mutationFn: () => deleteAccount(session, signIns),
  })
  const subscribed = hasPremium(session.user.getState(), useNow())
  const word = t('account.delete.word')
  const code = failureCode(deletion.error)
  const failure =
    code === 'unreachable' || code === 'signed_out' ? code : 'other'

  function submit() {
    const confirmed = bare(typed) === bare(word)
    setMistyped(!confirmed)
    if (confirmed) deletion.mutate()
  }

  // Closing cannot call the request back, so it must not look as if it had.
  const close = () => void (deletion.isPending || onClose())

  const signInAgain = {
    label: t('account.signInAgain'),
    onPress() {
      onClose()
      navigation.navigate('SignIn')
    },
  }

  return (
    <Sheet
      title={t('account.delete.title')}
      message={t('account.delete.message')}
      onClose={close}
    >
      {subscribed && (
        <Text color="inkSoft">{t('account.delete.subscription')}</Text>
      )}
      <TextField
        label={t('account.delete.prompt', { word })}
        value={typed}
        error={mistyped ? t('account.delete.mistyped', { word }) : null}
        onChangeText={(text) => {
          setTyped(text)
          setMistyped(false)
        }}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {deletion.isError && (
        <Banner
          icon="cloud-off"
          message={t(`account.delete.failures.${failure}`)}
          action={failure === 'signed_out' ? signInAgain : undefined}
        />
      )}
      <Button
        look="danger"
        icon="trash-2"
        label={t('account.delete.confirm')}
        busy={deletion.isPending}
        onPress={submit}
      />
      <Button
        look="quiet"
        label={t('common.cancel')}
        disabled={deletion.isPending}
        onPress={onClose}
      />
    </Sheet>
  )
}
