import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components'
import { FloatingCapture } from '@/features/capture'
import { NoteList } from '@/features/notes'
import { useAfterSave } from '@/features/review'
import { SearchField } from '@/features/search'
import { TabHeader } from './TabHeader'

export function NotesScreen() {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  useAfterSave((kind) => kind === 'note' && setQuery(''))
  return (
    <Screen
      header={<TabHeader tab="Notes" />}
      floating={<FloatingCapture target={{ as: 'note' }} />}
    >
      <SearchField
        label={t('notes.search')}
        value={query}
        onChange={setQuery}
      />
      <NoteList query={query} />
    </Screen>
  )
}
