import { type Entry, LIMITS } from '@voice-do-diary/core/model'
import { dayOf } from '@voice-do-diary/core/time'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Calendar, Chip, ChipRow, Sheet, useNow } from '@/components'
import { useFormat } from '@/i18n'
import { MoodPicker } from './MoodPicker'
import { TagSheet } from './TagSheet'

type Fields = Pick<Entry, 'kind' | 'entryDate' | 'mood' | 'lucid' | 'tags'>

/** A diary entry's date and mood, or a dream's date, lucid flag and tags. */
export function JournalFields({
  entry,
  onChange,
}: {
  entry: Fields
  onChange: (patch: Partial<Fields>) => void
}) {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const [sheet, setSheet] = useState<'date' | 'tag'>()
  const close = () => setSheet(undefined)
  const { kind, entryDate, mood, lucid, tags } = entry
  const date = format.day(entryDate, now)

  return (
    <>
      <ChipRow>
        <Chip
          icon="calendar"
          label={date}
          aria-label={t('journal.dateIs', { date })}
          onPress={() => setSheet('date')}
        />
        {kind === 'dream' && (
          <>
            <Chip
              role="switch"
              aria-checked={lucid}
              icon="sparkles"
              label={t('journal.lucid')}
              tone={lucid ? 'violet' : undefined}
              onPress={() => onChange({ lucid: !lucid })}
            />
            {tags.map((tag) => (
              <Chip
                key={tag}
                label={tag}
                remove={{
                  label: t('journal.removeTag', { tag }),
                  onPress: () =>
                    onChange({ tags: tags.filter((other) => other !== tag) }),
                }}
              />
            ))}
            {tags.length < LIMITS.tags ? (
              <Chip
                icon="plus"
                label={t('journal.tag')}
                aria-label={t('journal.addTag')}
                onPress={() => setSheet('tag')}
              />
            ) : (
              <Chip
                label={t('journal.tagsUsed', {
                  used: tags.length,
                  limit: LIMITS.tags,
                })}
              />
            )}
          </>
        )}
      </ChipRow>
      {kind === 'diary' && (
        <MoodPicker
          value={mood}
          onChange={(chosen) => onChange({ mood: chosen })}
        />
      )}
      {sheet === 'tag' && (
        <TagSheet
          tags={tags}
          onChange={(changed) => onChange({ tags: changed })}
          onClose={close}
        />
      )}
      {sheet === 'date' && (
        <Sheet title={t('journal.date')} onClose={close}>
          <Calendar
            value={entryDate}
            today={dayOf(now)}
            onChange={(day) => {
              onChange({ entryDate: day })
              close()
            }}
          />
        </Sheet>
      )}
    </>
  )
}
