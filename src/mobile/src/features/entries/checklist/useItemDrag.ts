import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { useServices } from '@/ports'
import { dropIndex, type Item, rowTop } from './items'

/** The scroll view around the list. */
export interface EdgeScroll {
  offset(): number
  /** Scrolls a step if the pointer is near the top or the bottom. */
  follow(pointerY: number): void
}

interface Lifted {
  item: Item
  from: number
  to: number
  top: number
  height: number
}

/** The lifted row follows the finger on the UI thread; React hears only of rows passed. */
export function useItemDrag(
  items: Item[],
  onDrop: (id: string, to: number) => void,
  edgeScroll?: EdgeScroll
) {
  const { haptics } = useServices()
  const heights = useRef(new Map<string, number>())
  const pointer = useSharedValue({ travel: 0, y: 0 })
  const scrolled = useSharedValue(0)
  const phase = useRef<'off' | 'held' | 'dropped' | 'cancelled'>('off')
  const [heldId, setHeldId] = useState<string>()
  const [lifted, setLifted] = useState<Lifted>()

  /** Tells whether the drag goes on. */
  const follow = useEffectEvent((scrolledBy: number) => {
    scrolled.set(scrolledBy)
    const from = items.findIndex(({ id }) => id === heldId)
    const item = items[from]
    const sizes = items.map(({ id }) => heights.current.get(id) ?? 0)
    const { travel, y } = pointer.get()
    const to = dropIndex(sizes, from, travel + scrolledBy)
    if (!item || phase.current !== 'held') {
      if (item && phase.current === 'dropped' && to !== from)
        onDrop(item.id, to)
      phase.current = 'off'
      setHeldId(undefined)
      setLifted(undefined)
      return false
    }
    if (to !== lifted?.to) {
      haptics.play(lifted ? 'light' : 'medium')
      const height = sizes[from] ?? 0
      setLifted({ item, from, to, top: rowTop(sizes, from), height })
    }
    const atListEnd = to === (travel < 0 ? 0 : items.length - 1)
    if (!atListEnd) edgeScroll?.follow(y)
    return true
  })

  useEffect(() => {
    if (!heldId) return
    const offset = () => edgeScroll?.offset() ?? 0
    const start = offset()
    let frame = requestAnimationFrame(function step() {
      if (follow(offset() - start)) frame = requestAnimationFrame(step)
    })
    return () => cancelAnimationFrame(frame)
  }, [edgeScroll, heldId])

  const drag = useMemo(
    () => ({
      pointer,
      scrolled,
      measure: (id: string, height: number) => heights.current.set(id, height),
      isOn: () => phase.current !== 'off',
      lift(id: string) {
        phase.current = 'held'
        setHeldId(id)
      },
      release(cancelled: boolean) {
        if (phase.current === 'held')
          phase.current = cancelled ? 'cancelled' : 'dropped'
      },
    }),
    [pointer, scrolled]
  )

  /** How far a row steps aside for the lifted one. */
  function shiftOf(index: number) {
    if (!lifted) return 0
    if (index > lifted.from && index <= lifted.to) return -lifted.height
    return index < lifted.from && index >= lifted.to ? lifted.height : 0
  }

  return { drag, lifted, shiftOf }
}

export type ItemDrag = ReturnType<typeof useItemDrag>['drag']
