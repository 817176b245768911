import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components'

/** Goes among `TaskFacts`, and like them is for the eye only. */
export function NewBadge() {
  const { t } = useTranslation()
  return (
    <View aria-hidden style={styles.inert}>
      <Badge label={t('matrix.new')} tone="brand" />
    </View>
  )
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } })
