import { useTranslation } from 'react-i18next'
import { IconButton, Screen } from '@/components'
import { FloatingCapture } from '@/features/capture'
import {
  JournalList,
  JournalSegment,
  useFoldingSearch,
  useJournalKind,
} from '@/features/journal'
import { SearchField } from '@/features/search'
import { TabHeader } from './TabHeader'

export function JournalScreen() {
  const { t } = useTranslation()
  const [kind, setKind] = useJournalKind()
  const [query, setQuery] = useFoldingSearch()
  const searching = query !== null
  return (
    <Screen
      header={
        <TabHeader tab="Journal">
          <IconButton
            icon={searching ? 'search-x' : 'search'}
            color={searching ? 'brand' : undefined}
            label={t(searching ? 'search.close' : 'journal.search')}
            onPress={() => setQuery(searching ? null : '')}
          />
        </TabHeader>
      }
      floating={<FloatingCapture target={{ as: kind }} />}
    >
      {searching ? (
        <SearchField
          autoFocus
          label={t('journal.search')}
          value={query}
          onChange={setQuery}
          onClose={() => setQuery(null)}
        />
      ) : (
        <JournalSegment value={kind} onChange={setKind} />
      )}
      <JournalList kind={kind} query={query ?? ''} />
    </Screen>
  )
}
