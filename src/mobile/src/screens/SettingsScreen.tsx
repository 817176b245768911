import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Card,
  CardRow,
  Screen,
  ScreenScroll,
  SectionLabel,
  StackHeader,
} from '@/components'
import {
  DeleteAccountSheet,
  SignInAgainNotice,
  signOut,
} from '@/features/account'
import { useSession, useSignInStore } from '@/features/auth'
import { ExportSheet } from '@/features/exporting'
import { PlanCard, RestoreRow } from '@/features/premium'
import { NotificationsRow } from '@/features/reminders'
import { DefaultKindRow, FocusSettings } from '@/features/settings'
import { useObserved } from '@/ports'

export function SettingsScreen() {
  const { t } = useTranslation()
  const session = useSession()
  const signIns = useSignInStore()
  const { email } = useObserved(session.user)
  const [sheet, setSheet] = useState<'export' | 'delete'>()
  const close = () => setSheet(undefined)
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScreenScroll>
        <View style={styles.top}>
          <SignInAgainNotice />
          <PlanCard />
        </View>

        <SectionLabel>{t('settings.capture')}</SectionLabel>
        <Card divided>
          <DefaultKindRow />
          <NotificationsRow />
        </Card>

        <SectionLabel>{t('settings.focus')}</SectionLabel>
        <FocusSettings />

        <SectionLabel>{email}</SectionLabel>
        <Card divided>
          <RestoreRow />
          <CardRow
            icon="share"
            label={t('exporting.title')}
            onPress={() => setSheet('export')}
          />
          <CardRow
            icon="log-out"
            label={t('account.signOut')}
            trailing={null}
            onPress={() => signOut(session, signIns, 'keep')}
          />
          <CardRow
            icon="trash-2"
            tone="red"
            label={t('account.delete.label')}
            trailing={null}
            onPress={() => setSheet('delete')}
          />
        </Card>
      </ScreenScroll>
      {sheet === 'export' && <ExportSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Screen>
  )
}

const styles = StyleSheet.create({ top: { gap: 12 } })
