import type { EntryKind } from '@voice-do-diary/core/model'
import { useEffect, useEffectEvent, useState } from 'react'
import { createStore } from 'zustand'

export const lastSaved = createStore<{ kind?: EntryKind }>(() => ({}))

export const lastSavedKind = () => lastSaved.getState().kind

/** Lets a list drop a search or filter that would hide the new entry. */
export function useAfterSave(reveal: (kind: EntryKind) => unknown) {
  const onSaved = useEffectEvent(reveal)
  useEffect(() => lastSaved.subscribe(({ kind }) => kind && onSaved(kind)), [])
}

/** Goes up with each new entry of a kind, so that its list can return to the top. */
export function useSaveCount(kind: EntryKind): number {
  const [count, setCount] = useState(0)
  useAfterSave((saved) => saved === kind && setCount(count + 1))
  return count
}
