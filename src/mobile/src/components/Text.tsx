import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native'
import {
  type ColorName,
  type TextVariant,
  typeStyle,
  useTheme,
  type Weight,
} from '@/theme'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  weight?: Weight
  color?: ColorName
  centered?: boolean
  /** Digits of equal width, so that a timer does not jitter. */
  tabular?: boolean
}

export function Text({
  variant = 'body',
  weight,
  color = 'ink',
  centered,
  tabular,
  style,
  ...props
}: TextProps) {
  const { colors, textScale } = useTheme()
  return (
    <NativeText
      // typeStyle has applied the system's text size, with a cap per variant.
      allowFontScaling={false}
      {...props}
      style={[
        typeStyle(variant, textScale, weight),
        { color: colors[color] },
        centered && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  )
}
