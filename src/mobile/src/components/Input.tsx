import type { Ref } from 'react'
import {
  Platform,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native'
import { type ColorName, type TextVariant, typeStyle, useTheme } from '@/theme'
import { Text } from './Text'

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
  /** Its accessible name. */
  label: string
  value: string
  variant?: TextVariant
  color?: ColorName
}

/** Editable text with no box around it. */
export function Input({
  label,
  variant = 'body',
  color = 'ink',
  style,
  ...props
}: InputProps) {
  const { colors, dark, textScale } = useTheme()
  const { lineHeight, ...face } = typeStyle(variant, textScale)
  // On iOS a line height pushes a single line off centre, and lets it wrap out of sight.
  const plainLine = Platform.OS === 'ios' && !props.multiline
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      placeholderTextColor={colors.inkSoft}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...props}
      style={[
        styles.input,
        face,
        plainLine ? { minHeight: lineHeight } : { lineHeight },
        { color: colors[color] },
        style,
      ]}
    />
  )
}

/** Wraps and grows with its text: an unseen copy underneath sets the height. */
export function GrowingInput({
  frameStyle,
  ...props
}: InputProps & { frameStyle?: StyleProp<ViewStyle> }) {
  return (
    <View style={frameStyle}>
      <Text
        aria-hidden
        variant={props.variant}
        // Android breaks a field's lines this way, and other text more cleverly.
        textBreakStrategy="simple"
        style={[props.style, styles.copy]}
      >
        {`${props.value || (props.placeholder ?? '')}\u200b`}
      </Text>
      <Input
        multiline
        scrollEnabled={false}
        textBreakStrategy="simple"
        {...props}
        style={[props.style, StyleSheet.absoluteFill, styles.overlay]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  // The caret shows focus, so the browser's ring is not needed.
  input: { padding: 0, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
  copy: { opacity: 0 },
  overlay: { verticalAlign: 'top', overflow: 'hidden' },
})
