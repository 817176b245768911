import { type ChecklistItem, LIMITS } from '@voice-do-diary/core/model'
import { v7 as uuid } from 'uuid'

export type Item = Pick<ChecklistItem, 'id' | 'text' | 'done'>

export function newItem(text = ''): Item {
  return { id: uuid(), text, done: false }
}

export function inserted(items: Item[], at: number, ...added: Item[]): Item[] {
  return [...items.slice(0, at), ...added, ...items.slice(at)]
}

export function without(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id)
}

export function changed(items: Item[], id: string, patch: Partial<Item>) {
  return items.map((item) => (item.id === id ? { ...item, ...patch } : item))
}

export function moved(items: Item[], id: string, to: number): Item[] {
  const moving = items.filter((item) => item.id === id)
  return inserted(without(items, id), to, ...moving)
}

/** Pasted lines become an item each, if the list has room for them all. */
export function retyped(items: Item[], id: string, text: string): Item[] {
  const [first, ...rest] = text.split(/\r?\n/).filter((line) => line.trim())
  if (rest.length === 0 || items.length + rest.length > LIMITS.items)
    return changed(items, id, { text })
  return inserted(
    changed(items, id, { text: first }),
    items.findIndex((item) => item.id === id) + 1,
    ...rest.map(newItem)
  )
}

export function rowTop(heights: number[], index: number): number {
  return heights.slice(0, index).reduce((sum, height) => sum + height, 0)
}

/** A dragged row passes another once its leading edge crosses that one's middle. */
export function dropIndex(heights: number[], from: number, distance: number) {
  const step = Math.sign(distance)
  let left = Math.abs(distance)
  let to = from
  for (;;) {
    const next = heights[to + step]
    if (next === undefined || left <= next / 2) return to
    left -= next
    to += step
  }
}
