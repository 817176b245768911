import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner, ScreenScroll, showToast } from '@/components'
import { Checklist } from '@/features/entries'
import { VoiceMemos } from '@/features/recordings'
import { EDGE } from '@/theme'
import { ConflictNotice } from './ConflictNotice'
import type { Content } from './editor/edits'
import type { EntryEditor } from './editor/entryEditor'
import { EntryWords } from './EntryWords'
import { FilingCard } from './FilingCard'
import { isJournal } from './kinds'
import { useEdgeScroll } from './useEdgeScroll'

interface Props extends Content {
  editor: EntryEditor
  failed: boolean
}

export function EntryForm({ editor, entry, items, failed }: Props) {
  const { t } = useTranslation()
  const { scrollProps, edgeScroll, scrollTo } = useEdgeScroll()
  const inJournal = isJournal(entry.kind)
  const memos = (
    <VoiceMemos entryId={entry.id} body={entry.body} onAdded={scrollTo} />
  )

  function removeItem(id: string) {
    const undo = editor.removeItem(id)
    if (undo)
      showToast(t('entries.itemDeleted'), {
        label: t('common.undo'),
        onPress: undo,
      })
  }

  return (
    <>
      {failed && (
        <View style={styles.pinned}>
          <Banner
            icon="triangle-alert"
            tone="red"
            message={t('entries.saveFailed')}
            action={{ label: t('common.tryAgain'), onPress: editor.save }}
          />
        </View>
      )}
      <ScreenScroll
        {...scrollProps}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.fields}
      >
        {!!entry.conflictOf && (
          <ConflictNotice
            originalId={entry.conflictOf}
            onKeep={() => editor.change({ conflictOf: null })}
          />
        )}
        <EntryWords editor={editor} entry={entry} />
        {(!inJournal || items.length > 0) && (
          <Checklist
            sortable
            items={items}
            edgeScroll={edgeScroll}
            onChange={editor.setItems}
            onRemove={removeItem}
          />
        )}
        {inJournal && memos}
        <FilingCard entry={entry} onChange={editor.change} />
        {!inJournal && memos}
      </ScreenScroll>
    </>
  )
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: EDGE, paddingBottom: 8 },
  fields: { gap: 12 },
})
