import { LIMITS } from '@voice-do-diary/core/model'
import { useLayoutEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { announce } from '@/components'
import {
  changed,
  inserted,
  type Item,
  moved,
  newItem,
  retyped,
  without,
} from './items'

export interface ItemList {
  /** May hold blank items, which are still being typed. */
  items: Item[]
  onChange: (items: Item[]) => void
  /** Takes the place of `onChange` for a removal, so as to offer Undo. */
  onRemove?: (id: string) => void
}

/** The actions never change, so typing in one row does not draw the other 99. */
export function useItemActions(list: ItemList) {
  const { t } = useTranslation()
  const [editedId, setEditedId] = useState<string>()
  const [menuId, setMenuId] = useState<string>()
  const latest = useRef(list)
  useLayoutEffect(() => {
    latest.current = list
  })

  const actions = useMemo(() => {
    const apply = (change: (items: Item[]) => Item[]) =>
      latest.current.onChange(change(latest.current.items))
    return {
      edit: setEditedId,
      showMenu: setMenuId,
      tick: (id: string, done: boolean) =>
        apply((items) => changed(items, id, { done })),
      type: (id: string, text: string) =>
        apply((items) => retyped(items, id, text)),
      addAt(index: number) {
        if (latest.current.items.length >= LIMITS.items) return
        const item = newItem()
        setEditedId(item.id)
        apply((items) => inserted(items, index, item))
      },
      remove(id: string) {
        setEditedId(undefined)
        if (latest.current.onRemove) latest.current.onRemove(id)
        else apply((items) => without(items, id))
      },
      move(id: string, to: number) {
        const total = latest.current.items.length
        if (to < 0 || to >= total) return
        apply((items) => moved(items, id, to))
        announce(t('entries.itemMoved', { number: to + 1, total }))
      },
    }
  }, [t])

  return { actions, editedId, menuId }
}

export type ItemActions = ReturnType<typeof useItemActions>['actions']
