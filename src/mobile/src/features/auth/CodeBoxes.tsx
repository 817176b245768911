import { CODE_LENGTH } from '@voice-do-diary/core/api'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Input, Text } from '@/components'
import { radius, themedStyles } from '@/theme'

interface Props {
  code: string
  invalid: boolean
  onChange: (code: string) => void
  onSubmit: () => void
}

/** One real input lies over the boxes, so paste and autofill just work. */
export function CodeBoxes({ code, invalid, onChange, onSubmit }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [focused, setFocused] = useState(false)
  const caret = focused ? Math.min(code.length, CODE_LENGTH - 1) : null

  function change(text: string) {
    const digits = text.normalize('NFKC').replace(/\D/g, '')
    // Digits that overflow the boxes are a new code, typed or pasted after the old.
    const fresh =
      digits.length > CODE_LENGTH ? digits.replace(code, '') : digits
    onChange(fresh.slice(0, CODE_LENGTH))
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === caret && styles.current,
              invalid && styles.invalid,
            ]}
          >
            <Text variant="heading">{code[index]}</Text>
          </View>
        ))}
      </View>
      <Input
        label={t('auth.code')}
        value={code}
        onChangeText={change}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    height: 58,
    borderWidth: 1,
    borderColor: colors.inkSoft,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  current: { borderWidth: 2, borderColor: colors.brand },
  invalid: { borderColor: colors.red },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent' },
}))
