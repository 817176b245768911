import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { CardRow } from '@/components'
import { usePasskeyList } from './usePasskeys'

export function PasskeysRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data } = usePasskeyList()
  return (
    <CardRow
      icon="key-round"
      label={t('passkeys.title')}
      value={data && t('passkeys.count', { count: data.length })}
      onPress={() => navigation.navigate('Passkeys')}
    />
  )
}
