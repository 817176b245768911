import { ScrollView, StyleSheet, View } from 'react-native'
import { radius, tintOf, type Tone, useTheme } from '@/theme'
import { Button } from './Button'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import type { Action } from './toastStore'

interface Props {
  icon: IconName
  title: string
  /** What to do next. */
  hint: string
  tone?: Tone
  action?: Action
}

export function EmptyState({
  icon,
  title,
  hint,
  tone = 'brand',
  action,
}: Props) {
  const { colors } = useTheme()
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <View style={[styles.disc, { backgroundColor: colors[tintOf(tone)] }]}>
        <Icon name={icon} size={40} color={tone} />
      </View>
      <Text variant="subheading" centered>
        {title}
      </Text>
      <Text color="inkSoft" centered>
        {hint}
      </Text>
      {action && <Button look="tinted" {...action} style={styles.action} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: 36,
    paddingTop: 16,
    paddingBottom: 132,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  disc: {
    width: 88,
    height: 88,
    marginBottom: 10,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { marginTop: 12 },
})
