import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  KIND_EMBLEMS,
  Logo,
  Screen,
  ScreenScroll,
  Text,
  Tile,
} from '@/components'
import { EmailForm } from '@/features/auth'
import type { RouteProps } from '@/navigation'

export function SignInScreen({ navigation }: RouteProps<'SignIn'>) {
  const { t } = useTranslation()
  return (
    <Screen>
      <ScreenScroll contentContainerStyle={styles.content}>
        <View style={styles.welcome}>
          <Logo size={84} />
          <Text role="heading" variant="title" centered style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text color="inkSoft" centered style={styles.tagline}>
            {t('auth.tagline')}
          </Text>
          <View style={styles.kinds}>
            {Object.values(KIND_EMBLEMS).map((emblem) => (
              <Tile key={emblem.icon} {...emblem} />
            ))}
          </View>
        </View>
        <EmailForm onSent={(email) => navigation.navigate('Code', { email })} />
      </ScreenScroll>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingBottom: 24 },
  welcome: {
    flexGrow: 1,
    paddingVertical: 20,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  name: { marginTop: 12 },
  tagline: { maxWidth: 290 },
  kinds: { marginTop: 12, flexDirection: 'row', gap: 10 },
})
