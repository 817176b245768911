import type { KindChoice } from '@voice-do-diary/core/model'
import { useState } from 'react'
import { usePreferences } from '@/features/preferences'
import { lastSavedKind, useAfterSave } from '@/features/review'
import type { JournalKind } from './journalPages'

export const inJournal = (kind?: KindChoice) =>
  kind === 'diary' || kind === 'dream'

/** The half of the journal on show. It follows what the user records. */
export function useJournalKind() {
  const { defaultKind } = usePreferences()
  const [kind, setKind] = useState<JournalKind>(
    () => [lastSavedKind(), defaultKind].find(inJournal) ?? 'diary'
  )
  useAfterSave((saved) => inJournal(saved) && setKind(saved))
  return [kind, setKind] as const
}
