import { LIMITS } from '@voice-do-diary/core/model'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { GrowingInput, type InputProps, LengthNote } from '@/components'
import { TOUCH } from '@/theme'

type Props = Omit<InputProps, 'label'>

export function TitleField({ style, ...props }: Props) {
  const { t } = useTranslation()
  return (
    <View>
      <GrowingInput
        label={t('entries.title')}
        placeholder={t('entries.title')}
        variant="heading"
        enterKeyHint="done"
        blurOnSubmit
        onSubmitEditing={Keyboard.dismiss}
        style={[styles.title, style]}
        {...props}
      />
      <LengthNote text={props.value} limit={LIMITS.title} />
    </View>
  )
}

export function BodyField({ style, ...props }: Props) {
  const { t } = useTranslation()
  return (
    <View>
      <GrowingInput
        label={t('entries.details')}
        placeholder={t('entries.addDetails')}
        color="inkSoft"
        style={[styles.body, style]}
        {...props}
      />
      <LengthNote text={props.value} limit={LIMITS.body} />
    </View>
  )
}

const styles = StyleSheet.create({
  title: { paddingVertical: 8 },
  body: { minHeight: TOUCH, paddingBottom: 12 },
})
