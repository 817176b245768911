import { useNavigation } from '@react-navigation/native'
import { ENTRY_KINDS } from '@voice-do-diary/core/model'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KIND_EMBLEMS, ListRow, SectionLabel, Tile, useNow } from '@/components'
import { useLiveQuery } from '@/db'
import {
  type EntrySummary,
  readSummaries,
  SUMMARY_TABLES,
} from '@/features/entries'
import { AudioLength } from '@/features/recordings'
import { useFormat } from '@/i18n'

export function RecentEntries() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const now = useNow()
  const entries = useLiveQuery({
    key: ['recent'],
    tables: SUMMARY_TABLES,
    read: (database) =>
      readSummaries(
        database,
        'WHERE deleted = 0 ORDER BY createdAt DESC LIMIT 5'
      ),
  })
  if (!entries) return null
  if (entries.length === 0) return <TrySaying />

  function when({ kind, status, deadline, createdAt }: EntrySummary) {
    if (kind === 'task' && status === 'done') return t('common.done')
    if (kind === 'task' && deadline)
      return t('capture.due', {
        deadline: format.deadline(deadline, now, 'inSentence'),
      })
    return format.ago(createdAt, now)
  }

  return (
    <View>
      <SectionLabel>{t('capture.recent')}</SectionLabel>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          leading={<Tile {...KIND_EMBLEMS[entry.kind]} />}
          title={entry.title}
          meta={`${t(`common.kinds.${entry.kind}`)} · ${when(entry)}`}
          trailing={<AudioLength seconds={entry.audioSec} />}
          onPress={() => navigation.navigate('Entry', { id: entry.id })}
        />
      ))}
    </View>
  )
}

function TrySaying() {
  const { t } = useTranslation()
  return (
    <View>
      <SectionLabel>{t('capture.trySaying')}</SectionLabel>
      {ENTRY_KINDS.map((kind) => (
        <ListRow
          key={kind}
          leading={<Tile {...KIND_EMBLEMS[kind]} />}
          title={t(`capture.examples.${kind}`)}
          meta={t(`capture.becomes.${kind}`)}
        />
      ))}
    </View>
  )
}
