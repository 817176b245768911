import { createStore } from 'zustand'
import type {
  Files,
  Permissions,
  Recorder,
  Speech,
  SpeechAvailability,
} from '@/ports'
import { FakeRecorder } from '../../../test/fakes/FakeRecorder'
import { FakeSpeech } from '../../../test/fakes/FakeSpeech'
import { switches } from '../switches'
import { createBrowserRecorder } from './recorder'
import { createBrowserSpeech } from './speech'

/** The browser's microphone and recogniser where it has them, and fakes where not. */
export async function createMicrophone(files: Files) {
  const real = {
    recorder: createBrowserRecorder(files),
    speech: createBrowserSpeech(),
  }
  const fake = {
    recorder: new FakeRecorder(files),
    speech: new FakeSpeech(() => switches.getState().heard),
  }
  const devices = await navigator.mediaDevices.enumerateDevices()
  const present = devices.some(({ kind }) => kind === 'audioinput')
  const model = createStore<SpeechAvailability>(() => 'unavailable')
  const checkModel = async () =>
    model.setState(await real.speech.availability(), true)
  void checkModel()

  const hearsRealAudio = () =>
    present && switches.getState().microphone === 'on'
  const hearsRealWords = () =>
    hearsRealAudio() &&
    switches.getState().speech === 'on' &&
    model.getState() === 'ready'
  const nextRecorder = () => (hearsRealAudio() ? real : fake).recorder
  const running: { recorder?: Recorder; speech?: Speech } = {}

  const recorder: Recorder = {
    mediaType: () => nextRecorder().mediaType(),
    start(path, listener) {
      performance.mark('recorder start')
      running.recorder = nextRecorder()
      return running.recorder.start(path, listener)
    },
    stop: async () => running.recorder?.stop(),
  }

  const speech: Speech = {
    availability: async () =>
      switches.getState().speech === 'off' ? 'unavailable' : 'ready',
    async downloadModel() {
      model.setState('downloading', true)
      await real.speech.downloadModel().finally(checkModel)
    },
    async start(listener) {
      if (switches.getState().speech === 'off')
        throw new Error('Speech is switched off')
      running.speech = (hearsRealWords() ? real : fake).speech
      await running.speech.start((event) => {
        if (event.type === 'end') performance.mark('last words')
        listener(event)
      })
    },
    finish: async () => running.speech?.finish(),
    release: async () => running.speech?.release(),
  }

  const permissions: Permissions = {
    async microphone() {
      if (switches.getState().microphone === 'denied') return 'denied'
      if (!hearsRealAudio()) return 'granted'
      const { state } = await navigator.permissions.query({
        name: 'microphone',
      })
      return state === 'prompt' ? 'undetermined' : state
    },
    async requestMicrophone() {
      if (!hearsRealAudio()) return permissions.microphone()
      const stream = await navigator.mediaDevices
        .getUserMedia({ audio: true })
        .catch(() => null)
      stream?.getTracks().forEach((track) => track.stop())
      return stream ? 'granted' : 'denied'
    },
    // The panel's switches are this phone's system settings.
    openSettings: async () => void dispatchEvent(new Event('open-panel')),
  }

  return {
    services: { recorder, speech, permissions },
    fake,
    present,
    model,
    hearsRealAudio,
    hearsRealWords,
  }
}
