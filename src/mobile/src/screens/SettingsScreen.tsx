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
  SignOutSheet,
} from '@/features/account'
import { useSession } from '@/features/auth'
import { BackupNotice } from '@/features/backup'
import { ExportSheet } from '@/features/exporting'
import { PasskeysRow, usePasskeysPossible } from '@/features/passkeys'
import { PlanCard, RestoreRow } from '@/features/premium'
import { NotificationsRow } from '@/features/reminders'
import { DefaultKindRow, FocusSettings } from '@/features/settings'
import { useSyncLabel } from '@/features/sync'
import { useObserved } from '@/ports'

export function SettingsScreen() {
  const { t } = useTranslation()
  const { email } = useObserved(useSession().user)
  const syncLabel = useSyncLabel()
  const passkeysPossible = usePasskeysPossible()
  const [sheet, setSheet] = useState<'export' | 'signOut' | 'delete'>()
  const close = () => setSheet(undefined)
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScreenScroll>
        <View style={styles.top}>
          <SignInAgainNotice />
          <PlanCard />
          <BackupNotice />
        </View>

        <SectionLabel>{t('settings.capture')}</SectionLabel>
        <Card divided>
          <DefaultKindRow />
          <NotificationsRow />
        </Card>

        <SectionLabel>{t('settings.focus')}</SectionLabel>
        <FocusSettings />

        <SectionLabel>{`${email} · ${syncLabel}`}</SectionLabel>
        <Card divided>
          {passkeysPossible && <PasskeysRow />}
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
            onPress={() => setSheet('signOut')}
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
      {sheet === 'signOut' && <SignOutSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Screen>
  )
}

const styles = StyleSheet.create({ top: { gap: 12 } })
