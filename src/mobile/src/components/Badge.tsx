import { StyleSheet, View } from 'react-native'
import { radius, tintOf, type Tone, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface Props {
  label: string
  tone?: Tone
  icon?: IconName
}

export function Badge({ label, tone = 'slate', icon }: Props) {
  const { colors } = useTheme()
  return (
    <View style={[styles.badge, { backgroundColor: colors[tintOf(tone)] }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="badge" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  label: { flexShrink: 1 },
})
