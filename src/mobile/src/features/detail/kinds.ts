import type { EntryKind } from '@voice-do-diary/core/model'

export const isJournal = (kind: EntryKind) =>
  kind === 'diary' || kind === 'dream'
