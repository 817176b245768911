import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, ButtonBar, Screen, StackHeader } from '@/components'
import {
  PasskeyList,
  useAddPasskey,
  usePasskeysPossible,
} from '@/features/passkeys'

export function PasskeysScreen() {
  const { t } = useTranslation()
  const canAdd = usePasskeysPossible()
  const add = useAddPasskey()
  const footer = canAdd && (
    <ButtonBar>
      <Button
        icon="plus"
        label={t('passkeys.add')}
        busy={add.isPending}
        onPress={add.mutate}
        style={styles.add}
      />
    </ButtonBar>
  )
  return (
    <Screen
      header={<StackHeader title={t('passkeys.title')} />}
      footer={footer}
    >
      <PasskeyList canAdd={canAdd} />
    </Screen>
  )
}

const styles = StyleSheet.create({ add: { flex: 1 } })
