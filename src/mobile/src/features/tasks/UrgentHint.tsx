import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge, Touchable, type TouchableProps } from '@/components'
import { TOUCH } from '@/theme'
import { unlessDragged } from './tapGuard'

interface Props extends Pick<TouchableProps, 'style'> {
  title: string
  onPress: () => void
}

export function UrgentBadge() {
  const { t } = useTranslation()
  return <Badge label={t('tasks.urgentHint')} tone="amber" />
}

export function UrgentHint({ title, onPress, style }: Props) {
  const { t } = useTranslation()
  return (
    <Touchable
      aria-label={t('tasks.markUrgent', { title })}
      onPress={() => unlessDragged(onPress)}
      style={[styles.target, style]}
    >
      <UrgentBadge />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center' },
})
