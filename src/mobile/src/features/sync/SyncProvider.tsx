import {
  type PropsWithChildren,
  useEffect,
  useEffectEvent,
  useState,
} from 'react'
import { useSession, useSignInStore } from '@/features/auth'
import { requiredContext } from '@/ports'
import { createSync, type Sync } from './engine/createSync'

const [SyncContext, useSync] = requiredContext<Sync>('Sync')
export { useSync }

export function SyncProvider({ children }: PropsWithChildren) {
  const session = useSession()
  const signIns = useSignInStore()
  const [sync] = useState(() => createSync(session, signIns.state))
  useEffect(() => sync.start(), [sync])
  return <SyncContext value={sync}>{children}</SyncContext>
}

/** Saves an open editor before pulled rows are applied, so typing is never replaced. */
export function useSaveBeforeSync(save: () => Promise<void>): void {
  const sync = useSync()
  const saveLatest = useEffectEvent(save)
  useEffect(() => sync.addEditor(() => saveLatest()), [sync])
}
