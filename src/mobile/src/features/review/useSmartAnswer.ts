import { useQuery } from '@tanstack/react-query'
import { sortReplySchema } from '@voice-do-diary/core/api'
import { hasPremium } from '@voice-do-diary/core/model'
import { SECOND } from '@voice-do-diary/core/time'
import { useEffect, useState } from 'react'
import { useSession } from '@/features/auth'
import type { Draft, SmartAnswer } from '@/features/drafts'
import { useObserved } from '@/ports'

const PATIENCE = 8 * SECOND
const TYPING_PAUSE = 600

/** Asks the smart sorter in the background. Without an answer, the local result stands. */
export function useSmartAnswer(
  draft: Draft,
  now: number
): SmartAnswer | undefined {
  const { api, user, services } = useSession()
  const online = useObserved(services.online)
  const premium = hasPremium(useObserved(user), now)
  const [transcript, setTranscript] = useState(draft.transcript)
  useEffect(() => {
    const timer = setTimeout(
      () => setTranscript(draft.transcript),
      TYPING_PAUSE
    )
    return () => clearTimeout(timer)
  }, [draft.transcript])

  const body = {
    transcript,
    now: new Date(draft.startedAt).toISOString(),
    timeZone: draft.timeZone,
  }
  const wanted =
    premium &&
    draft.target.as === 'auto' &&
    !draft.edits.kind &&
    transcript.trim() !== ''
  const { data } = useQuery({
    queryKey: ['sort', body],
    queryFn: async () => ({
      ...(await api.request('POST', '/sort', {
        body,
        reply: sortReplySchema,
        timeoutMs: PATIENCE,
      })),
      transcript: body.transcript,
    }),
    enabled: wanted && online,
    staleTime: Infinity,
    // The kind holds still while a corrected transcript is asked about.
    placeholderData: (previous) => (online ? previous : undefined),
  })
  return wanted ? data : undefined
}
