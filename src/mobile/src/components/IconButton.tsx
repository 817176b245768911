import { StyleSheet } from 'react-native'
import { type ColorName, radius, TOUCH } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName
  label: string
  color?: ColorName
  size?: number
}

export function IconButton({
  icon,
  label,
  color,
  size = 22,
  style,
  ...props
}: Props) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
