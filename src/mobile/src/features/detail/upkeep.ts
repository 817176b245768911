import { useEffect } from 'react'
import { useSession } from '@/features/auth'
import { useSync } from '@/features/sync'
import { eraseDeletedAudio } from './deletedAudio'
import { saveLeftoverEdits } from './editor/editors'

export function useDeletedAudioUpkeep() {
  const session = useSession()
  const { status } = useSync()
  useEffect(() => eraseDeletedAudio(session, status), [session, status])
}

export function useUnsavedEditUpkeep() {
  const session = useSession()
  useEffect(() => {
    saveLeftoverEdits(session).catch((error: unknown) =>
      session.services.log.failure('save leftover edits', error)
    )
  }, [session])
}
