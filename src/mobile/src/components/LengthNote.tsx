import { textLength } from '@voice-do-diary/core/text'
import { useTranslation } from 'react-i18next'
import { Text } from './Text'
import { FieldError } from './TextField'

const NEAR = 0.85

/** Appears as text nears its limit. The text itself is never cut. */
export function LengthNote({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation()
  const length = textLength(text)
  if (length < limit * NEAR) return null
  if (length > limit)
    return (
      <FieldError
        message={t('common.tooLong', { count: length - limit, limit })}
      />
    )
  return (
    <Text variant="meta" color="inkSoft">
      {t('common.charactersLeft', { count: limit - length })}
    </Text>
  )
}
