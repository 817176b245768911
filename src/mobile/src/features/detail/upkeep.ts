import { useEffect } from 'react'
import { useSession } from '@/features/auth'
import { eraseDeletedAudio } from './deletedAudio'
import { saveLeftoverEdits } from './editor/editors'

export function useDeletedAudioUpkeep() {
  const session = useSession()
  useEffect(() => eraseDeletedAudio(session), [session])
}

export function useUnsavedEditUpkeep() {
  const session = useSession()
  useEffect(() => {
    saveLeftoverEdits(session).catch((error: unknown) =>
      session.services.log.failure('save leftover edits', error)
    )
  }, [session])
}
