import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { Chip, type IconName } from '@/components'
import type { TagCount } from '@/features/entries'
import { EDGE } from '@/theme'
import type { DreamFilter } from './journalPages'

interface Props {
  tags: TagCount[]
  value: DreamFilter
  onChange: (filter: DreamFilter) => void
}

/** Lucid, then every tag. One tag at a time narrows the list, with or without Lucid. */
export function DreamFilters({ tags, value, onChange }: Props) {
  const { t } = useTranslation()
  return (
    <FlatList
      horizontal
      role="group"
      aria-label={t('journal.filters')}
      data={tags}
      keyExtractor={({ tag }) => tag}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <FilterChip
          icon="sparkles"
          label={t('journal.lucid')}
          on={value.lucid ?? false}
          onChange={(lucid) => onChange({ ...value, lucid })}
        />
      }
      renderItem={({ item: { tag, count } }) => (
        <FilterChip
          label={t('journal.tagCount', { tag, count })}
          on={tag === value.tag}
          onChange={(on) => onChange({ ...value, tag: on ? tag : undefined })}
        />
      )}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    />
  )
}

interface ChipProps {
  label: string
  icon?: IconName
  on: boolean
  onChange: (on: boolean) => void
}

function FilterChip({ on, onChange, ...props }: ChipProps) {
  return (
    <Chip
      {...props}
      role="checkbox"
      aria-checked={on}
      tone={on ? 'violet' : undefined}
      trailingIcon={on ? 'x' : undefined}
      onPress={() => onChange(!on)}
    />
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginTop: 8, marginBottom: -2 },
  chips: { paddingHorizontal: EDGE, gap: 8 },
})
