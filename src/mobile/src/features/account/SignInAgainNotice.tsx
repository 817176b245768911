import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Banner } from '@/components'
import { useSignInStore } from '@/features/auth'

/** Shows nothing while the server accepts the sign-in. */
export function SignInAgainNotice() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const expired = useStore(useSignInStore().state, (state) => state.expired)
  if (!expired) return null
  return (
    <Banner
      icon="refresh-cw-off"
      message={t('account.expired')}
      action={{
        label: t('account.signInAgain'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  )
}
