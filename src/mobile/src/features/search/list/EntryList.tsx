import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list'
import type { Project } from '@voice-do-diary/core/model'
import { memo, useCallback, useDeferredValue, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { FLOATING_CLEARANCE, SectionLabel, useNow } from '@/components'
import { useFormat } from '@/i18n'
import { EDGE } from '@/theme'
import { EntryPreview } from './EntryPreview'
import { keyOf, type ListItem, shapeOf } from './listItems'

// Holding the first row in place would hide a new entry above it.
const UNANCHORED = { disabled: true }
const WHOLE_SCREEN_AT_ONCE = { initialDrawBatchSize: 10 }

interface Props {
  items: ListItem[]
  projects: Project[]
  /** A new subject starts from the top. */
  subject: string
  onEndReached: () => void
}

export const EntryList = memo(function EntryList({
  items,
  projects,
  subject,
  onEndReached,
}: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const list = useRef<FlashListRef<ListItem>>(null)
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToTop({ animated: false })
  }, [subject])

  // A new subject's first frame draws only the rows in view.
  const drawDistance = useDeferredValue(subject) === subject ? 250 : 0

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      item.type === 'entry' ? (
        <EntryPreview {...item} projects={projects} now={now} />
      ) : (
        <SectionLabel>
          {item.type === 'day'
            ? format.day(item.day, now, 'long')
            : t(`search.found.${item.kind}`, { count: item.count })}
        </SectionLabel>
      ),
    [format, now, projects, t]
  )

  return (
    <FlashList
      ref={list}
      testID="entry-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      drawDistance={drawDistance}
      getItemType={shapeOf}
      onEndReached={onEndReached}
      // Each page takes longer to read than the last, so it is asked for sooner.
      onEndReachedThreshold={items.length / 16}
      overrideProps={WHOLE_SCREEN_AT_ONCE}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  )
})

const styles = StyleSheet.create({
  list: { marginTop: 2 },
  content: { paddingHorizontal: EDGE, paddingBottom: FLOATING_CLEARANCE },
})
