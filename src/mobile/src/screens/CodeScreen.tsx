import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Button,
  Screen,
  ScreenScroll,
  StackHeader,
  Text,
  Tile,
} from '@/components'
import { CodeForm } from '@/features/auth'
import type { RouteProps } from '@/navigation'

export function CodeScreen({ route, navigation }: RouteProps<'Code'>) {
  const { t } = useTranslation()
  const { email } = route.params
  return (
    <Screen header={<StackHeader />}>
      <ScreenScroll contentContainerStyle={styles.content}>
        <Tile icon="mail" tone="brand" />
        <Text role="heading" variant="title">
          {t('auth.codeTitle')}
        </Text>
        <Text color="inkSoft" style={styles.sent}>
          {t('auth.codeSent', { email })}
        </Text>
        <CodeForm email={email} />
        <Button
          look="quiet"
          label={t('auth.changeAddress')}
          onPress={() => navigation.goBack()}
        />
      </ScreenScroll>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  sent: { marginBottom: 8 },
})
