import { useTranslation } from 'react-i18next'
import {
  Card,
  CardRow,
  Screen,
  ScreenScroll,
  SectionLabel,
  StackHeader,
} from '@/components'
import { useSession, useSignInStore } from '@/features/auth'

export function SettingsScreen() {
  const { t } = useTranslation()
  const { api, user } = useSession()
  const signIns = useSignInStore()
  const signOut = () =>
    api.request('DELETE', '/auth/session').then(signIns.forget, signIns.forget)
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScreenScroll>
        <SectionLabel>{user.getState().email}</SectionLabel>
        <Card divided>
          <CardRow
            icon="log-out"
            label={t('account.signOut')}
            trailing={null}
            onPress={signOut}
          />
        </Card>
      </ScreenScroll>
    </Screen>
  )
}
