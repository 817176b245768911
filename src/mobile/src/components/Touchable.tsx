import type { Ref } from 'react'
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native'

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  ref?: Ref<View>
  style?: StyleProp<ViewStyle>
  onPress?: () => void
}

interface KeyPress {
  key: string
  preventDefault(): void
}

/** The base of every control: a role, and pressed and disabled looks. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps) {
  // A browser presses only buttons with Space, but people expect it of these too.
  const spaceKey = role !== 'button' && {
    onKeyDown(event: KeyPress) {
      if (event.key !== ' ' || props.disabled) return
      event.preventDefault()
      onPress?.()
    },
  }
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would not say that it can be pressed.
      role={Platform.OS === 'ios' && role === 'tab' ? 'button' : role}
      {...spaceKey}
      {...props}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
})
