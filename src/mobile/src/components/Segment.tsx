import { useState } from 'react'
import { View } from 'react-native'
import { radius, shadow, themedStyles, TOUCH, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props<T> {
  label: string
  options: { value: T; label: string; icon?: IconName }[]
  value: T
  onChange: (value: T) => void
}

const ROOM_FOR_ICON = 78

export function Segment<T extends string>({
  label,
  options,
  value,
  onChange,
}: Props<T>) {
  const styles = useStyles()
  const { textScale, largeText } = useTheme()
  const [cramped, setCramped] = useState(false)
  const roomy = options.length * ROOM_FOR_ICON * textScale
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, largeText && styles.wrapping]}
      onLayout={({ nativeEvent: { layout } }) =>
        setCramped(layout.width > 0 && layout.width < roomy)
      }
    >
      {options.map((option) => {
        const chosen = option.value === value
        const color = chosen ? 'brand' : 'inkSoft'
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, largeText && styles.ownWidth]}
          >
            {chosen && (
              <View style={[styles.thumb, largeText && styles.wideThumb]} />
            )}
            {option.icon && !cramped && (
              <Icon name={option.icon} size={16} color={color} />
            )}
            <Text variant="chip" color={color} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
  wrapping: { flexWrap: 'wrap', paddingHorizontal: 3 },
  option: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: TOUCH,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  ownWidth: { flexBasis: 'auto', paddingHorizontal: 4 },
  thumb: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 3,
    right: 3,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
    boxShadow: shadow.low,
  },
  wideThumb: { left: 0, right: 0 },
}))
