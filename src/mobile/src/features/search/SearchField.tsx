import { MAX_QUERY } from '@voice-do-diary/core/search'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type TextInput, View } from 'react-native'
import { Icon, IconButton, Input } from '@/components'
import { EDGE, radius, themedStyles, TOUCH } from '@/theme'

interface Props {
  label: string
  value: string
  onChange: (query: string) => void
  autoFocus?: boolean
  /** For the Escape key, which otherwise clears the field. */
  onClose?: () => void
}

export function SearchField({
  onChange,
  onClose = () => onChange(''),
  ...props
}: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const input = useRef<TextInput>(null)
  return (
    <View style={styles.box}>
      <View style={styles.icon}>
        <Icon name="search" size={18} />
      </View>
      <Input
        {...props}
        ref={input}
        role="searchbox"
        placeholder={props.label}
        maxLength={MAX_QUERY}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onKeyPress={({ nativeEvent }) =>
          nativeEvent.key === 'Escape' && onClose()
        }
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="x"
          size={18}
          label={t('search.clear')}
          onPress={() => {
            onChange('')
            input.current?.focus()
          }}
        />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  box: {
    marginHorizontal: EDGE,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.panel,
  },
  // Over the input, so that a tap on it starts typing too.
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  input: { flex: 1, minHeight: TOUCH, paddingLeft: 38, paddingVertical: 4 },
}))
