import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Chip, ChipRow, KIND_EMBLEMS, Text } from '@/components'
import { type Draft, sortDraft, useDrafts } from '@/features/drafts'
import { useProjects } from '@/features/projects'
import { useFormat } from '@/i18n'
import type { Take } from '../machine/take'

export function HeardWords({ take }: { take: Take }) {
  const { t } = useTranslation()
  const scroller = useRef<ScrollView>(null)
  const draft = useStore(useDrafts().state, (kept) => kept[take.draftId]?.draft)
  const listening = useStore(take.live, (live) => live.listening)

  if (!draft?.transcript) {
    if (listening === null) return null
    return (
      <Text color="inkSoft" centered style={styles.waiting}>
        {t(listening ? 'capture.listening' : 'capture.audioOnly')}
      </Text>
    )
  }
  return (
    <>
      <ScrollView
        ref={scroller}
        style={styles.words}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={() =>
          scroller.current?.scrollToEnd({ animated: false })
        }
      >
        <Text variant="spoken" centered>
          {draft.transcript}
        </Text>
      </ScrollView>
      {listening === false && (
        <Text variant="meta" color="amber" centered>
          {t('capture.audioOnly')}
        </Text>
      )}
      {!draft.target.entryId && <SortingChips draft={draft} />}
    </>
  )
}

function SortingChips({ draft }: { draft: Draft }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { kind, items, deadline } = sortDraft(draft, useProjects())
  return (
    <ChipRow style={styles.chips}>
      <Chip {...KIND_EMBLEMS[kind]} label={t(`common.kinds.${kind}`)} />
      {items.length > 0 && (
        <Chip
          icon="list-checks"
          label={t('capture.items', { count: items.length })}
        />
      )}
      {deadline && (
        <Chip
          icon="calendar"
          label={format.deadline(deadline, draft.startedAt)}
        />
      )}
    </ChipRow>
  )
}

const styles = StyleSheet.create({
  waiting: { marginTop: 20, maxWidth: 300 },
  words: { flexGrow: 0, marginTop: 14, maxWidth: 340 },
  chips: { justifyContent: 'center', alignSelf: 'stretch' },
})
