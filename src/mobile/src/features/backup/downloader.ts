import { audioFileName, type Recording } from '@voice-do-diary/core/model'
import { createStore } from 'zustand'
import type { Session } from '@/features/auth'
import { findAudioFile } from './audioFiles'

/** Fetches backed-up audio the first time it is played on this phone. */
export function createDownloader({
  database,
  api,
  audioFolder,
  signal,
  services,
}: Session) {
  const downloads = createStore<Record<string, Promise<string> | undefined>>(
    () => ({})
  )

  async function download({ id, mediaType }: Recording): Promise<string> {
    const name = audioFileName(id, mediaType)
    const path = `${audioFolder}/${name}`
    const { status } = await services.transfer.download({
      ...api.locate(`/media/${name}`),
      path,
      signal,
    })
    if (status !== 200)
      throw new Error(`The download was answered with ${status}`)
    await database.write((transaction) =>
      transaction.run(
        'audioFiles',
        "INSERT OR REPLACE INTO audioFiles (recordingId, localPath, uploadState) VALUES (?, ?, 'uploaded')",
        [id, path]
      )
    )
    return path
  }

  return {
    downloads,
    async locate(recording: Recording): Promise<string> {
      const { id } = recording
      const file = await findAudioFile(database, id)
      if (file && (await services.files.size(file.localPath)))
        return file.localPath
      const path =
        downloads.getState()[id] ??
        download(recording).finally(() =>
          downloads.setState({ [id]: undefined })
        )
      downloads.setState({ [id]: path })
      return path
    },
  }
}
