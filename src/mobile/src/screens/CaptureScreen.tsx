import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton, Screen, ScreenScroll } from '@/components'
import { SignInAgainNotice } from '@/features/account'
import {
  CaptureDock,
  CaptureNotices,
  RecentEntries,
  UnfinishedDrafts,
} from '@/features/capture'
import { PasskeyOffer } from '@/features/passkeys'
import { RecordingsLeft } from '@/features/premium'
import { SyncNotice } from '@/features/sync'
import { TabHeader } from './TabHeader'

export function CaptureScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const settings = (
    <IconButton
      icon="settings"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  )
  return (
    <Screen
      header={<TabHeader tab="Capture" last={settings} />}
      footer={
        <CaptureDock>
          <RecordingsLeft />
        </CaptureDock>
      }
    >
      <ScreenScroll tabIndex={0} contentContainerStyle={styles.content}>
        <CaptureNotices />
        <SignInAgainNotice />
        <PasskeyOffer />
        <SyncNotice />
        <UnfinishedDrafts />
        <RecentEntries />
      </ScreenScroll>
    </Screen>
  )
}

const styles = StyleSheet.create({ content: { gap: 8 } })
