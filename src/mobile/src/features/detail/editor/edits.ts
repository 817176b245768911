import {
  type ChecklistItem,
  type Entry,
  LIMITS,
  rowSchemas,
} from '@voice-do-diary/core/model'
import { cleanText, fitsWithin, singleLine } from '@voice-do-diary/core/text'
import { z } from 'zod'
import type { Item } from '@/features/entries'

// Text is unlimited here, so that what is too long to save is still kept.
export const editsSchema = z.object({
  entry: rowSchemas.entries
    .extend({ title: z.string(), body: z.string() })
    .partial(),
  items: z.record(
    z.string(),
    rowSchemas.checklistItems.extend({ text: z.string() }).partial()
  ),
  /** The body that the typed one grew from, to notice another arriving under it. */
  baseBody: z.string().optional(),
})

/** What the user has changed and the entry does not hold yet. */
export type Edits = z.infer<typeof editsSchema>

export interface Content {
  entry: Entry
  items: ChecklistItem[]
}

export const NO_EDITS: Edits = { entry: {}, items: {} }

export const isEmpty = (patch: object) => Object.keys(patch).length === 0

export const hasEdits = ({ entry, items }: Edits) =>
  !isEmpty(entry) || !isEmpty(items)

/** The fields of `patch` whose values are not those of `other`. */
export function differing<T extends object>(patch: T, other?: object): T {
  const known = new Map(Object.entries(other ?? {}))
  return Object.fromEntries(
    Object.entries(patch).filter(([field, value]) => value !== known.get(field))
  ) as T
}

export function withEdits(edits: Edits, more: Partial<Edits>): Edits {
  const items = { ...edits.items }
  for (const [id, patch] of Object.entries(more.items ?? {}))
    items[id] = { ...items[id], ...patch }
  return {
    entry: { ...edits.entry, ...more.entry },
    items,
    baseBody: edits.baseBody ?? more.baseBody,
  }
}

/** What is left once `saved` is in the entry: the unsavable, and anything newer. */
export function withoutEdits(edits: Edits, saved: Edits): Edits {
  const entry = differing(edits.entry, saved.entry)
  const items: Edits['items'] = {}
  for (const [id, patch] of Object.entries(edits.items)) {
    const left = differing(patch, saved.items[id])
    // An item put back while its delete was being saved may never have had a row.
    if (saved.items[id]?.deleted) {
      if (!patch.deleted) items[id] = patch
    } else if (!isEmpty(left)) items[id] = left
  }
  const baseBody =
    'body' in entry ? (saved.entry.body ?? edits.baseBody) : undefined
  return { entry, items, baseBody }
}

const titleFits = (title = '') => fitsWithin(singleLine(title), LIMITS.title)
const bodyFits = (body = '') => fitsWithin(cleanText(body), LIMITS.body)
const itemFits = (text = '') => fitsWithin(singleLine(text), LIMITS.itemText)
export const isBlank = (text?: string) =>
  text !== undefined && singleLine(text) === ''

export function isTooLong({ entry, items }: Edits): boolean {
  return (
    !titleFits(entry.title) ||
    !bodyFits(entry.body) ||
    Object.values(items).some(
      ({ text, deleted }) => !deleted && !itemFits(text)
    )
  )
}

/** Leaves out text that is blank or too long, and new items with such text. */
export function savable(edits: Edits, stored: Content): Edits {
  const entry = { ...edits.entry }
  if (isBlank(entry.title) || !titleFits(entry.title)) delete entry.title
  if (!bodyFits(entry.body)) delete entry.body
  const items: Edits['items'] = {}
  for (const [id, patch] of Object.entries(edits.items)) {
    const { text, ...others } = patch
    if (patch.deleted || (!isBlank(text) && itemFits(text))) items[id] = patch
    else if (stored.items.some((item) => item.id === id)) items[id] = others
  }
  return { ...edits, entry, items }
}

/** The entry as the user sees it. */
export function edited({ entry, items }: Content, edits: Edits): Content {
  const byId = new Map<string, Partial<ChecklistItem>>(
    items.map((item) => [item.id, item])
  )
  for (const [id, patch] of Object.entries(edits.items))
    byId.set(id, { ...byId.get(id), ...patch })
  const blank = { entryId: entry.id, done: false, sortOrder: 0, deleted: false }
  return {
    entry: { ...entry, ...edits.entry },
    items: Array.from(byId)
      .flatMap(([id, { text, ...item }]) =>
        text === undefined || item.deleted
          ? []
          : [{ ...blank, ...item, id, text }]
      )
      .sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1)),
  }
}

/** The edits that turn `before` into `after`, renumbering only where the order needs it. */
export function itemEdits(
  before: ChecklistItem[],
  after: Item[]
): Edits['items'] {
  const patches: Edits['items'] = {}
  let sortOrder = -1
  for (const { id, text, done } of after) {
    const old = before.find((item) => item.id === id)
    sortOrder = Math.max(sortOrder + 1, old?.sortOrder ?? 0)
    const patch = differing({ text, done, sortOrder }, old)
    if (!isEmpty(patch)) patches[id] = patch
  }
  for (const { id } of before) {
    if (!after.some((item) => item.id === id)) patches[id] = { deleted: true }
  }
  return patches
}
