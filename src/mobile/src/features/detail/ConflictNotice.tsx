import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components'
import { useLiveQuery } from '@/db'

interface Props {
  originalId: string
  onKeep: () => void
}

export function ConflictNotice({ originalId, onKeep }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const original = useLiveQuery({
    key: ['conflictOriginal', originalId],
    tables: ['entries'],
    read: async (database) =>
      (await database.find('entries', originalId)) ?? null,
  })
  // Deleting the other version settles the conflict.
  if (original === null || original?.deleted) return null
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
