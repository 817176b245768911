import { Mutex } from 'async-mutex'
import type { Sound } from 'react-native-nitro-sound'
import type { Player } from '@/ports'
import type { PhoneFiles } from '../storage/files'
import { TICK_SECONDS } from './aacRecorder'

export function createPlayer(sound: typeof Sound, files: PhoneFiles): Player {
  // On iOS a stop does not cancel a start that is still loading.
  const turns = new Mutex()
  let latest = 0

  async function silence() {
    sound.removePlayBackListener()
    sound.removePlaybackEndListener()
    await sound.stopPlayer()
  }

  return {
    play(path, fromMs, listener) {
      const mine = ++latest
      return turns.runExclusive(async () => {
        await silence()
        if (mine !== latest) return
        let positioned = false
        sound.setSubscriptionDuration(TICK_SECONDS)
        sound.addPlayBackListener(({ currentPosition }) => {
          if (positioned && mine === latest)
            listener.onProgress(currentPosition)
        })
        sound.addPlaybackEndListener(() => {
          if (mine === latest) listener.onEnd()
        })
        await sound.startPlayer(files.locate(path))
        if (fromMs > 0) await sound.seekToPlayer(fromMs)
        positioned = true
      })
    },
    async seek(positionMs) {
      await turns.runExclusive(() => sound.seekToPlayer(positionMs))
    },
    stop() {
      latest += 1
      return turns.runExclusive(silence)
    },
  }
}
