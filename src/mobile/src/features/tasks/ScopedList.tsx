import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list'
import { useDeferredValue, useEffect, useRef } from 'react'
import type { Scope } from './taskClauses'

type Props<T> = FlashListProps<T> & { scope: Scope }

// Holding the first row still would hide a task that arrives above it.
const BY_OFFSET = { disabled: true }
const IN_FEW_PASSES = { initialDrawBatchSize: 16 }

/** A paged list that keeps its place until another project is chosen. */
export function ScopedList<T>({ scope, ...props }: Props<T>) {
  const list = useRef<FlashListRef<T>>(null)
  // The first frame draws only the rows in view.
  const drawDistance = useDeferredValue(150, 0)
  const shown = useRef(scope)
  useEffect(() => {
    if (shown.current !== scope) list.current?.scrollToTop({ animated: false })
    shown.current = scope
  }, [scope])
  return (
    <FlashList
      ref={list}
      maintainVisibleContentPosition={BY_OFFSET}
      overrideProps={IN_FEW_PASSES}
      drawDistance={drawDistance}
      onEndReachedThreshold={1}
      {...props}
    />
  )
}
