import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components'

interface Props {
  originalId: string
  onKeep: () => void
}

export function ConflictNotice({ originalId, onKeep }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Banner
      icon="copy"
      message={t('entries.conflict.message')}
      action={{
        label: t('entries.conflict.openOther'),
        onPress: () => navigation.navigate('Entry', { id: originalId }),
      }}
      dismiss={{ label: t('entries.conflict.keep'), onPress: onKeep }}
    />
  )
}
