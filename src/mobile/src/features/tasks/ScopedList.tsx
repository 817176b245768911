import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list'
import { useEffect, useRef } from 'react'
import type { Scope } from './taskClauses'

// Holding the first row still would hide a task that arrives above it.
const BY_OFFSET = { disabled: true }

/** A paged list that keeps its place until another project is chosen. */
export function ScopedList<T>({
  scope,
  ...props
}: FlashListProps<T> & { scope: Scope }) {
  const list = useRef<FlashListRef<T>>(null)
  const shown = useRef(scope)
  useEffect(() => {
    if (shown.current !== scope) list.current?.scrollToTop({ animated: false })
    shown.current = scope
  }, [scope])
  return (
    <FlashList
      ref={list}
      maintainVisibleContentPosition={BY_OFFSET}
      drawDistance={120}
      onEndReachedThreshold={1}
      {...props}
    />
  )
}
