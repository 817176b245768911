import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSubmission } from '@/api'
import { Button, FieldError, Text } from '@/components'
import { useSignInFailure, useSignInStore } from '@/features/auth'
import { useServices } from '@/ports'
import { themedStyles } from '@/theme'
import { signInWithPasskey } from './ceremonies'
import { usePasskeysPossible } from './usePasskeys'

export function PasskeySignIn() {
  const { t } = useTranslation()
  const styles = useStyles()
  const services = useServices()
  const signIns = useSignInStore()
  const signIn = useSubmission({
    mutationFn: () => signInWithPasskey(services, signIns),
  })
  const failure = useSignInFailure(signIn.error)
  if (!usePasskeysPossible()) return null
  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="meta" color="inkSoft">
          {t('passkeys.or')}
        </Text>
        <View style={styles.line} />
      </View>
      <FieldError message={failure} />
      <Button
        look="tinted"
        icon="key-round"
        label={t('passkeys.signIn')}
        busy={signIn.isPending}
        onPress={signIn.mutate}
      />
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  line: { flex: 1, height: 1, backgroundColor: colors.line },
}))
