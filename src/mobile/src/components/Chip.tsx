import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import {
  type ColorName,
  radius,
  tintOf,
  type Tone,
  TOUCH,
  useTheme,
} from '@/theme'
import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string
  icon?: IconName
  /** In place of an icon, such as a project's dot. */
  leading?: ReactNode
  trailingIcon?: IconName
  /** Grey without one. */
  tone?: Tone
  filled?: boolean
  remove?: { label: string; onPress: () => void }
}

function chipColors(tone?: Tone, filled?: boolean): [ColorName, ColorName] {
  if (filled) return ['onBrand', tone ?? 'brand']
  return tone ? [tone, tintOf(tone)] : ['inkSoft', 'panel']
}

/** A pill drawn inside a thumb-sized target. Without `onPress` it only shows. */
export function Chip({
  label,
  icon,
  leading,
  trailingIcon,
  tone,
  filled,
  remove,
  ...props
}: Props) {
  const { colors } = useTheme()
  const [color, ground] = chipColors(tone, filled)
  const contentStyle = [styles.content, remove && styles.beforeRemove]
  const content = (
    <>
      {icon ? <Icon name={icon} size={16} color={color} /> : leading}
      <Text variant="chip" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </>
  )
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, { backgroundColor: colors[ground] }]} />
      {props.onPress ? (
        <Touchable {...props} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {remove && (
        <IconButton
          icon="x"
          size={14}
          color={color}
          {...remove}
          style={styles.remove}
        />
      )}
    </View>
  )
}

export function ChipRow({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.row, style]} />
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
  },
  content: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: 6,
  },
  beforeRemove: { paddingRight: 0 },
  remove: { marginLeft: -8, marginRight: -4 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
})
