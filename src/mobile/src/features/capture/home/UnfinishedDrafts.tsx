import { useIsFocused } from '@react-navigation/native'
import { singleLine } from '@voice-do-diary/core/text'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { ListRow, SectionLabel, Tile, useNow } from '@/components'
import { unfinishedDrafts, useDrafts } from '@/features/drafts'
import { AudioLength } from '@/features/recordings'
import { useFormat } from '@/i18n'
import { useCapture } from '../context'

export function UnfinishedDrafts() {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const { machine, finish } = useCapture()
  const idle = useStore(machine.state, ({ phase }) => phase === 'idle')
  // Out of sight, the list need not follow each word that is spoken or typed.
  const inSight = useIsFocused() && idle
  const drafts = useStore(
    useDrafts().state,
    useShallow((kept) => (inSight ? unfinishedDrafts(kept) : []))
  )
  if (drafts.length === 0) return null

  return (
    <View>
      <SectionLabel color="amber">{t('capture.toFinish')}</SectionLabel>
      {drafts.map(({ id, edits, transcript, audio, startedAt }) => (
        <ListRow
          key={id}
          leading={<Tile icon="pencil-line" tone="amber" />}
          title={
            singleLine(edits.title || transcript) || t('capture.wordlessDraft')
          }
          meta={t('capture.draftMeta', { when: format.ago(startedAt, now) })}
          trailing={<AudioLength seconds={audio?.durationSec ?? null} />}
          onPress={() => void finish(id)}
        />
      ))}
    </View>
  )
}
