import { audioFileName, type Recording } from '@voice-do-diary/core/model'
import type { PropsWithChildren } from 'react'
import { useSession } from '@/features/auth'
import { AudioPlayer } from './AudioPlayer'
import { useRecordings } from './useRecordings'

export function RecordingPlayer({
  recording,
  children,
}: PropsWithChildren<{ recording: Recording }>) {
  const { audioFolder } = useSession()
  const { id, mediaType, durationSec, levels } = recording
  const locate = async () => `${audioFolder}/${audioFileName(id, mediaType)}`
  return (
    <AudioPlayer durationSec={durationSec} levels={levels} locate={locate}>
      {children}
    </AudioPlayer>
  )
}

/** The player for an entry's first recording, or nothing. */
export function EntryAudio({ entryId }: { entryId: string }) {
  const first = useRecordings(entryId)?.[0]
  return first ? <RecordingPlayer key={first.id} recording={first} /> : null
}
