import { StyleSheet, View } from 'react-native'
import { radius, tintOf, type Tone, TOUCH, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'
import type { Action } from './toastStore'
import { Touchable } from './Touchable'
import { useSpokenAlert } from './useSpokenAlert'

interface Props {
  icon: IconName
  message: string
  tone?: Tone
  action?: Action
  dismiss?: Action
}

export function Banner({
  icon,
  message,
  tone = 'amber',
  action,
  dismiss,
}: Props) {
  const { colors } = useTheme()
  useSpokenAlert(message)
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: colors[tintOf(tone)] }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.words}>
        <Text variant="secondary" color={tone}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text
              variant="secondary"
              weight="semibold"
              color={tone}
              style={styles.link}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {dismiss && (
        <IconButton
          icon="x"
          size={18}
          color={tone}
          {...dismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
  },
  words: { flex: 1 },
  action: {
    minHeight: TOUCH,
    paddingVertical: 11,
    marginTop: -8,
    marginBottom: -12,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
  dismiss: { margin: -12 },
})
