import { Mutex } from 'async-mutex'
import type { PlatformOSType } from 'react-native'
import type * as NitroSound from 'react-native-nitro-sound'
import type { Recorder } from '@/ports'
import type { PhoneFiles } from '../storage/files'
import { levelOf } from './level'
import { startWatchdog, type Watchdog } from './watchdog'

export const TICK_SECONDS = 0.1

/** Records AAC as ADTS frames, which unlike M4A still play after a crash. */
export function createAacRecorder(
  library: typeof NitroSound,
  os: PlatformOSType,
  files: PhoneFiles
): Recorder {
  const sound = library.Sound
  // iOS takes the format from the file's extension, and its release builds garble settings.
  const settings: NitroSound.AudioSet | undefined =
    os === 'android'
      ? {
          OutputFormatAndroid: library.OutputFormatAndroidType.AAC_ADTS,
          AudioEncoderAndroid: library.AudioEncoderAndroidType.AAC,
          AudioQuality: 'low',
        }
      : undefined
  // A stop that overtook its start would leave the microphone on.
  const turns = new Mutex()
  let watchdog: Watchdog | undefined

  async function stop() {
    watchdog?.stop()
    sound.removeRecordBackListener()
    await sound.stopRecorder()
  }

  return {
    mediaType: () => 'audio/aac',
    start: (path, listener) =>
      turns.runExclusive(async () => {
        sound.setSubscriptionDuration(TICK_SECONDS)
        sound.addRecordBackListener(({ currentMetering }) => {
          watchdog?.beat()
          listener.onLevel(levelOf(currentMetering))
        })
        try {
          await sound.startRecorder(files.locate(path), settings, true)
        } catch (error) {
          // A failed start keeps its recorder until it is stopped, which fails too.
          await stop().catch(() => {})
          throw error
        }
        // The library does not report a call. Its ticks just cease.
        watchdog = startWatchdog(() => listener.onInterrupted())
      }),
    stop: () => turns.runExclusive(stop),
  }
}
