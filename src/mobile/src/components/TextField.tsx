import { useState } from 'react'
import { View } from 'react-native'
import { radius, themedStyles } from '@/theme'
import { Input, type InputProps } from './Input'
import { LiveText } from './LiveText'
import { Text } from './Text'

interface Props extends Omit<InputProps, 'onFocus' | 'onBlur'> {
  error?: string | null
}

/** A boxed input with its label above and its error below. */
export function TextField({ error, style, ...props }: Props) {
  const styles = useStyles()
  const [focused, setFocused] = useState(false)
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="meta" weight="semibold" color="inkSoft">
        {props.label}
      </Text>
      <Input
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
      <FieldError message={error} />
    </View>
  )
}

export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null
  return (
    <LiveText
      role="alert"

      variant="meta"
      weight="medium"
      color="red"
    >
      {message}
    </LiveText>
  )
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.inkSoft,
    borderRadius: radius.control,
  },
  focused: {
    borderColor: colors.brand,
    outlineWidth: 1,
    outlineColor: colors.brand,
  },
  invalid: { borderColor: colors.red, outlineColor: colors.red },
}))
