import type { Entry } from '@voice-do-diary/core/model'
import { singleLine } from '@voice-do-diary/core/text'
import { SECOND } from '@voice-do-diary/core/time'
import { Mutex } from 'async-mutex'
import { createStore } from 'zustand'
import type { Session } from '@/features/auth'
import type { Item } from '@/features/entries'
import {
  type Content,
  edited,
  type Edits,
  hasEdits,
  isBlank,
  isTooLong,
  itemEdits,
  NO_EDITS,
  savable,
  withEdits,
  withoutEdits,
} from './edits'
import { keepUnsaved, readContent, readUnsaved, writeEdits } from './storage'

export const TYPING_PAUSE_MS = 700
export const RETRY_MS = 15 * SECOND

export interface EditorState {
  /** Undefined while it loads, and null once the entry is gone. */
  content?: Content | null
  /** Why something that the user did is not in the entry yet. */
  problem?: 'failed' | 'tooLong'
}

/**
 * Shows the user's edits over the stored entry until they are saved, so nothing
 * read from the database can replace them. Each keystroke is kept in a table
 * that nothing watches; the entry, whose every change wakes lists, search and
 * sync, is written when the typing pauses.
 */
export function createEntryEditor(
  { database, services, signal }: Session,
  id: string
) {
  const state = createStore<EditorState>(() => ({}))
  const turns = new Mutex()
  // Saving trims a line, and the space just typed must not vanish under the caret.
  const typedLines = new Map<string, string>()
  let stored: Content | null | undefined
  let edits = NO_EDITS
  let titleBeforeTyping: string | undefined
  let viewers = 0
  // Only an edit from this visit may bring back an entry deleted elsewhere.
  let mayRevive = false
  let failed = false
  let keeping = false
  let timer: ReturnType<typeof setTimeout> | undefined

  function asTyped(rowId: string, line: string) {
    const typed = typedLines.get(rowId)
    return typed && singleLine(typed) === line ? typed : line
  }

  function shown(): EditorState['content'] {
    if (!stored) return stored
    if (stored.entry.deleted && !(mayRevive && hasEdits(edits))) return null
    const { entry, items } = edited(stored, edits)
    return {
      entry: { ...entry, title: asTyped(id, entry.title) },
      items: items.map((item) => ({
        ...item,
        text: asTyped(item.id, item.text),
      })),
    }
  }

  function publish() {
    const held = isTooLong(edits) ? 'tooLong' : undefined
    state.setState({ content: shown(), problem: failed ? 'failed' : held })
  }

  /** Reads and saves take turns, so an old read never lands after a newer save. */
  function inTurn(work: () => Promise<void>) {
    return turns.runExclusive(async () => {
      if (signal.aborted) return
      try {
        await work()
      } catch (error) {
        if (signal.aborted) return
        services.log.failure('edit entry', error)
        failed = true
        saveIn(RETRY_MS)
      }
      publish()
    })
  }

  async function read() {
    const [content, kept] = await Promise.all([
      readContent(database, id),
      stored === undefined && readUnsaved(database, id),
    ])
    stored = content
    if (kept) edits = kept
  }

  async function write() {
    const saved = await database.write(async (transaction) => {
      const current = await readContent(database, id)
      if (!current || (current.entry.deleted && !mayRevive)) return NO_EDITS
      const ready = savable(edits, current)
      await writeEdits(transaction, current.entry, ready)
      keepUnsaved(transaction, id, withoutEdits(edits, ready))
      return ready
    })
    await read()
    edits = withoutEdits(edits, saved)
    if (hasEdits(edits)) keepEdits()
  }

  /** Never rejects: a failure shows in the state, and is tried again. */
  function save() {
    clearTimeout(timer)
    return inTurn(async () => {
      if (stored === undefined || failed) await read()
      if (hasEdits(edits)) await write()
      failed = false
    })
  }

  function saveIn(ms: number) {
    clearTimeout(timer)
    timer = setTimeout(save, ms)
  }

  function keepEdits() {
    // One queued write carries every keystroke made before its turn comes.
    if (keeping) return
    keeping = true
    database
      .write((transaction) => {
        keeping = false
        keepUnsaved(transaction, id, edits)
      })
      .catch(save)
  }

  function edit(more: Partial<Edits>, typing = false) {
    edits = withEdits(edits, more)
    mayRevive = viewers > 0
    publish()
    keepEdits()
    if (typing) saveIn(TYPING_PAUSE_MS)
    else void save()
  }

  const shownItems = () => shown()?.items ?? []

  function setItems(after: Item[]) {
    const items = itemEdits(shownItems(), after)
    let typing = false
    for (const [itemId, { text }] of Object.entries(items)) {
      if (text === undefined) continue
      typedLines.set(itemId, text)
      typing = true
    }
    edit({ items }, typing)
  }

  /** Saves for the last time. A blank title goes back to what it was, and blank items go. */
  async function finish() {
    if (isBlank(edits.entry.title)) {
      const title = titleBeforeTyping ?? stored?.entry.title
      edits = withEdits(edits, { entry: { title } })
    }
    for (const [itemId, { text }] of Object.entries(edits.items)) {
      if (isBlank(text))
        edits = withEdits(edits, { items: { [itemId]: { deleted: true } } })
    }
    titleBeforeTyping = undefined
    await save()
    mayRevive = false
  }

  return {
    state,
    save,
    finish,
    setItems,
    change: (entry: Partial<Omit<Entry, 'title' | 'body'>>) => edit({ entry }),
    typeTitle(title: string) {
      titleBeforeTyping ??= stored?.entry.title
      typedLines.set(id, title)
      edit({ entry: { title } }, true)
    },
    typeBody: (body: string) =>
      edit({ entry: { body }, baseBody: stored?.entry.body }, true),
    /** Gives the function that puts it back, unless it was blank. */
    removeItem(itemId: string) {
      const item = shownItems().find((other) => other.id === itemId)
      edit({ items: { [itemId]: { deleted: true } } })
      if (item && !isBlank(item.text))
        return () => edit({ items: { [itemId]: item } })
    },
    /** Follows the database until the function it gives is called, which saves. */
    open() {
      viewers += 1
      const stops = [
        database.subscribe(({ tables }) => {
          if (tables.has('entries') || tables.has('checklistItems'))
            void inTurn(read)
        }),
        services.foreground.subscribe(save),
      ]
      void inTurn(read)
      void save()
      return () => {
        viewers -= 1
        stops.forEach((stop) => stop())
        return finish()
      }
    },
    isIdle: () => viewers === 0 && !hasEdits(edits),
  }
}

export type EntryEditor = ReturnType<typeof createEntryEditor>
