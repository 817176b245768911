import type { Session } from '@/features/auth'
import { NO_EDITS } from './edits'
import { createEntryEditor, type EntryEditor } from './entryEditor'
import { keepUnsaved } from './storage'

const editorsOf = new WeakMap<Session, Map<string, EntryEditor>>()

/** An editor outlives its screen while it holds edits that it could not save. */
export function editorFor(session: Session, id: string): EntryEditor {
  const editors = editorsOf.get(session) ?? new Map<string, EntryEditor>()
  editorsOf.set(session, editors)
  for (const [entryId, editor] of editors) {
    if (editor.isIdle()) editors.delete(entryId)
  }
  const editor = editors.get(id) ?? createEntryEditor(session, id)
  editors.set(id, editor)
  return editor
}

/** Saves what was being typed when the app last stopped. */
export async function saveLeftoverEdits(session: Session): Promise<void> {
  const { database } = session
  const leftovers = await database.query<{
    id: string
    deleted: number | null
  }>(
    `SELECT entryId AS id, deleted FROM unsavedEdits
     LEFT JOIN entries ON entries.id = entryId`
  )
  for (const { id, deleted } of leftovers) {
    if (deleted === 0) {
      const editor = editorFor(session, id)
      const close = editor.open()
      await editor.save()
      await close()
    } else {
      await database.write((transaction) =>
        keepUnsaved(transaction, id, NO_EDITS)
      )
    }
  }
}
