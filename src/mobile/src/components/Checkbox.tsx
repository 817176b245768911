import { StyleSheet, View } from 'react-native'
import { radius, tintOf, type Tone, TOUCH, useTheme } from '@/theme'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface MarkProps {
  checked: boolean
  /** Tasks are round; checklist items are square. */
  round?: boolean
  tone?: Tone
  size?: number
}

export function CheckMark({ checked, round, tone, size = 22 }: MarkProps) {
  const { colors } = useTheme()
  const color = colors[tone ?? (checked ? 'brand' : 'inkSoft')]
  const look = {
    width: size,
    height: size,
    borderRadius: round ? radius.pill : radius.badge + 1,
    borderWidth: size < 22 ? 1.5 : 2,
    borderColor: color,
    backgroundColor: checked ? color : tone && colors[tintOf(tone)],
  }
  return (
    <View style={[styles.centered, look]}>
      {checked && <Icon name="check" size={size - 7} color="onBrand" />}
    </View>
  )
}

interface Props extends MarkProps, Pick<TouchableProps, 'style'> {
  label: string
  onChange: (checked: boolean) => void
}

export function Checkbox({ label, onChange, style, ...mark }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={mark.checked}
      onPress={() => onChange(!mark.checked)}
      style={[styles.centered, styles.target, style]}
    >
      <CheckMark {...mark} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { width: TOUCH, height: TOUCH, borderRadius: radius.pill },
})
