import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import {
  Banner,
  KIND_EMBLEMS,
  Logo,
  Screen,
  ScreenScroll,
  StackHeader,
  Text,
  Tile,
} from '@/components'
import { EmailForm, useSignInStore } from '@/features/auth'
import { PasskeySignIn } from '@/features/passkeys'
import type { RouteProps } from '@/navigation'
import { useTheme } from '@/theme'

export function SignInScreen({ navigation }: RouteProps<'SignIn'>) {
  const { t } = useTranslation()
  const { largeText } = useTheme()
  // Someone who is still signed in has come to renew an expired sign-in.
  const { signIn, erased } = useStore(useSignInStore().state)
  return (
    <Screen header={signIn && <StackHeader leave="close" />}>
      <ScreenScroll contentContainerStyle={styles.content}>
        {erased && (
          <Banner
            icon="info"
            tone="slate"
            message={t(`auth.erased.${erased}`)}
          />
        )}
        <View style={styles.welcome}>
          <Logo size={84} />
          <Text role="heading" variant="title" centered style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text color="inkSoft" centered style={styles.tagline}>
            {t(signIn ? 'auth.renew' : 'auth.tagline')}
          </Text>
          {!largeText && (
            <View style={styles.kinds}>
              {Object.values(KIND_EMBLEMS).map((emblem) => (
                <Tile key={emblem.icon} {...emblem} />
              ))}
            </View>
          )}
        </View>
        <EmailForm
          initial={signIn?.user.email}
          onSent={(email) => navigation.navigate('Code', { email })}
        />
        <PasskeySignIn />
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
