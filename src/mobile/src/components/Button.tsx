import { ActivityIndicator, StyleSheet } from 'react-native'
import { type ColorName, radius, TOUCH, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

const LOOKS = {
  filled: ['onBrand', 'brand'],
  tinted: ['brand', 'brandTint'],
  neutral: ['ink', 'panel'],
  danger: ['red', 'redTint'],
  link: ['brand', null],
  quiet: ['inkSoft', null],
} as const satisfies Record<string, [ColorName, ColorName | null]>

interface Props extends Omit<TouchableProps, 'children'> {
  label: string
  /** A screen has one filled button. */
  look?: keyof typeof LOOKS
  icon?: IconName
  busy?: boolean
  compact?: boolean
}

export function Button({
  label,
  look = 'filled',
  icon,
  busy,
  compact,
  disabled,
  style,
  ...props
}: Props) {
  const { colors } = useTheme()
  const [color, ground] = LOOKS[look]
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[
        styles.button,
        compact && styles.compact,
        ground && { backgroundColor: colors[ground] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text
        variant={compact ? 'chip' : 'button'}
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
})
