import { LIMITS, newEntry } from '@voice-do-diary/core/model'
import { fitsWithin, singleLine } from '@voice-do-diary/core/text'
import { v7 as uuid } from 'uuid'
import { insertRecording, type Transaction } from '@/db'
import type { Files } from '@/ports'
import type { Draft, DraftForm } from './draft'
import type { DraftStore } from './draftStore'

/** The transcript is the body, so deleting the audio later loses no text. */
export function bodyOf(
  transcript: string,
  { kind, details }: DraftForm
): string {
  const parts =
    kind === 'task'
      ? [details]
      : [transcript, transcript.includes(details.trim()) ? '' : details]
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join('\n\n')
}

export function fitsLimits({ transcript }: Draft, form: DraftForm): boolean {
  return (
    fitsWithin(form.title, LIMITS.title) &&
    fitsWithin(transcript, LIMITS.body) &&
    fitsWithin(bodyOf(transcript, form), LIMITS.body) &&
    form.items.every(({ text }) => fitsWithin(text, LIMITS.itemText))
  )
}

async function attachAudio(
  transaction: Transaction,
  files: Files,
  draft: Draft,
  entryId: string
) {
  if (!draft.audio) return
  const { path, ...audio } = draft.audio
  const sizeBytes = (await files.size(path)) ?? 0
  await insertRecording(transaction, path, {
    ...audio,
    entryId,
    sizeBytes,
    transcript: draft.transcript.trim(),
    createdAt: draft.startedAt,
  })
}

/** Commits the entry, its items and its recording together. A second call does nothing. */
export function saveAsEntry(
  drafts: DraftStore,
  files: Files,
  id: string,
  form: DraftForm
): Promise<void> {
  return drafts.settle(id, async (transaction, draft) => {
    const { items, details: _details, ...fields } = form
    await transaction.insert(
      'entries',
      newEntry({
        ...fields,
        id,
        title: singleLine(form.title),
        body: bodyOf(draft.transcript, form),
        reminderOffsetMin: form.deadline ? form.reminderOffsetMin : null,
        createdAt: draft.startedAt,
        utcOffsetMin: draft.utcOffsetMin,
      })
    )
    for (const [sortOrder, item] of items.entries()) {
      const text = singleLine(item.text)
      if (text)
        await transaction.insert('checklistItems', {
          id: uuid(),
          entryId: id,
          text,
          done: item.done,
          sortOrder,
        })
    }
    await attachAudio(transaction, files, draft, id)
  })
}

export function saveAsMemo(
  drafts: DraftStore,
  files: Files,
  id: string,
  entryId: string
): Promise<void> {
  return drafts.settle(id, (transaction, draft) =>
    attachAudio(transaction, files, draft, entryId)
  )
}
