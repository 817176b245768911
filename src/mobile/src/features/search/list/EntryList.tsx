import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list'
import { memo, useCallback, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { FLOATING_CLEARANCE, SectionLabel, useNow } from '@/components'
import { useFormat } from '@/i18n'
import { EDGE } from '@/theme'
import { EntryPreview } from './EntryPreview'
import { keyOf, type ListItem, shapeOf } from './listItems'

// Holding the first row in place would hide a new entry above it.
const UNANCHORED = { disabled: true }

interface Props {
  items: ListItem[]
  /** A new subject starts from the top. */
  subject: string
  onEndReached: () => void
}

export const EntryList = memo(function EntryList({
  items,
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

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      item.type === 'entry' ? (
        <EntryPreview entry={item.entry} match={item.match} now={now} />
      ) : (
        <SectionLabel>
          {item.type === 'day'
            ? format.day(item.day, now, 'long')
            : t(`search.found.${item.kind}`, { count: item.count })}
        </SectionLabel>
      ),
    [format, now, t]
  )

  return (
    <FlashList
      ref={list}
      testID="entry-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={shapeOf}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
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
