import { LIMITS, tagFrom } from '@voice-do-diary/core/model'
import { fitsWithin, foldText } from '@voice-do-diary/core/text'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Button,
  Chip,
  ChipRow,
  LengthNote,
  Sheet,
  TextField,
} from '@/components'
import { useDreamTags } from '../dreamTags'

const SUGGESTIONS = 8

interface Props {
  tags: string[]
  onChange: (tags: string[]) => void
  onClose: () => void
}

/** However it is closed, it keeps the tag that was typed. */
export function TagSheet({ tags, onChange, onClose }: Props) {
  const { t } = useTranslation()
  const [typed, setTyped] = useState('')
  const earlier = useDreamTags().map(({ tag }) => tag)
  const tag = tagFrom(typed, [...tags, ...earlier])
  const suggestions = earlier
    .filter(
      (other) =>
        !tags.includes(other) && foldText(other).includes(foldText(tag))
    )
    .slice(0, SUGGESTIONS)

  function add(added: string) {
    if (!fitsWithin(added, LIMITS.tagText)) return
    if (added && !tags.includes(added)) onChange([...tags, added])
    onClose()
  }

  return (
    <Sheet
      title={t('journal.addTag')}
      message={t('journal.tagsUsed', { used: tags.length, limit: LIMITS.tags })}
      onClose={() => add(fitsWithin(tag, LIMITS.tagText) ? tag : '')}
    >
      <TextField
        label={t('journal.tag')}
        placeholder={t('journal.tagExample')}
        value={typed}
        autoFocus
        autoCapitalize="none"
        onChangeText={setTyped}
        onSubmitEditing={() => add(tag)}
      />
      <LengthNote text={tag} limit={LIMITS.tagText} />
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => add(suggestion)}
          />
        ))}
      </ChipRow>
      <Button label={t('common.done')} onPress={() => add(tag)} />
    </Sheet>
  )
}
