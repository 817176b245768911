import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { startTake } from '@/features/capture/machine/take'
import { createDraftStore } from '@/features/drafts'
import { nitroSoundDouble } from '../../../../../test/doubles/nitroSound'
import { voiceDouble } from '../../../../../test/doubles/voice'
import { voiceCaptureDouble } from '../../../../../test/doubles/voiceCapture'
import {
  fakeServices,
  fakeSession,
} from '../../../../../test/fakes/fakeSession'
import { createAacRecorder } from './aacRecorder'
import { createAndroidListening } from './androidListening'
import { createIosSpeech } from './iosSpeech'
import { chooseSpeechModel } from './speechModel'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

const files = { locate: (path) => `/app/${path}` }
const wait = (ms) => vi.advanceTimersByTimeAsync(ms)

/** Drives the adapters through the app's own take, and so in its order. */
async function record({ recorder, speech }) {
  const session = await fakeSession(fakeServices({ recorder, speech }))
  const drafts = createDraftStore(session)
  const onInterrupted = vi.fn()
  const take = startTake(session, drafts, {
    target: { kind: 'auto' },
    after: Promise.resolve(),
    onInterrupted,
  })
  await wait(500)
  return {
    live: take.live.getState,
    onInterrupted,
    async stop() {
      take.end({ tailMs: 0, waitForWords: true })
      await wait(5000)
      const { transcript, audio } = drafts.find(take.draftId)
      return {
        recorded: await take.recorded,
        transcript,
        type: audio.mediaType,
      }
    },
  }
}

describe('on iOS', () => {
  function iPhone() {
    const sound = nitroSoundDouble()
    const voice = voiceDouble()
    const recorder = createAacRecorder(sound, 'ios', files)
    return { sound, voice, recorder, speech: createIosSpeech(voice) }
  }

  it('records with levels and words, twice, and frees the microphone', async () => {
    const { sound, voice, ...services } = iPhone()
    for (const transcript of ['Buy milk', 'Buy bread']) {
      const take = await record(services)
      expect(sound.state.recording).toEqual({
        path: expect.stringMatching(/^\/app\/audio\/.*\.aac$/),
        settings: undefined,
      })
      expect(take.live()).toEqual({ listening: true, levels: [50, 50, 50, 50] })
      voice.hear('Buy')
      voice.finalText = transcript
      expect(await take.stop()).toMatchObject({ recorded: true, transcript })
      expect([sound.state.recording, voice.isListening()]).toEqual([
        null,
        false,
      ])
      expect(take.onInterrupted).not.toHaveBeenCalled()
    }
  })

  it.each([
    ['a silence', (voice) => voice.fail('1110/No speech detected')],
    ['a change of headset', (voice) => voice.changeHeadset()],
  ])('listens again after %s', async (_, mishap) => {
    const { voice, ...services } = iPhone()
    const take = await record(services)
    voice.hear('Call Ana')
    mishap(voice)
    await wait(2500)
    expect(voice.isListening()).toBe(true)
    voice.hear('about the lease')
    expect((await take.stop()).transcript).toBe('Call Ana about the lease')
  })

  it('keeps recording when dictation is turned off', async () => {
    const { voice, sound, ...services } = iPhone()
    const take = await record(services)
    voice.fail('201/Siri and Dictation are disabled')
    await wait(5000)
    expect([take.live().listening, voice.isListening()]).toEqual([false, false])
    expect(sound.state.recording).not.toBeNull()
  })

  it('keeps the audio when speech recognition is refused', async () => {
    const phone = iPhone()
    phone.voice.allowed = false
    expect(await phone.speech.availability()).toBe('unavailable')
    const take = await record(phone)
    expect(await take.stop()).toMatchObject({ recorded: true, transcript: '' })
  })

  it('notices a call by the ticks ceasing', async () => {
    const phone = iPhone()
    const take = await record(phone)
    await wait(10_000)
    expect(take.onInterrupted).not.toHaveBeenCalled()
    phone.sound.takeCall()
    await wait(2000)
    expect(take.onInterrupted).toHaveBeenCalledOnce()
  })

  it('does not let a stop overtake its start', async () => {
    const { recorder, sound } = iPhone()
    void recorder.start('a.aac', { onLevel() {}, onInterrupted() {} })
    void recorder.stop()
    await wait(500)
    expect(sound.state.recording).toBeNull()
  })

  it('frees a recorder that failed to start', async () => {
    const phone = iPhone()
    phone.sound.state.failing = true
    const take = await record(phone)
    expect(phone.sound.state.recording).toBeNull()
    expect((await take.stop()).recorded).toBe(false)
  })
})

describe('on Android', () => {
  async function android(
    native = voiceCaptureDouble({ installed: ['en-US'] })
  ) {
    const sound = nitroSoundDouble()
    const aac = createAacRecorder(sound, 'android', files)
    const services = createAndroidListening(native, aac, files, 'en-IE')
    const availability = await services.speech.availability()
    return { ...services, native, sound, availability }
  }

  it('records WAV, and hears the words that follow the audio', async () => {
    const { native, ...services } = await android()
    const take = await record(services)
    expect(native.recording.maxMs).toBe(300_000)
    expect(native.recognition.language).toBe('en-US')
    for (const value of [-160, -15])
      native.emit(native.recording, 'level', { value })
    expect(take.live().levels).toEqual([0, 75])
    native.emit(native.recognition, 'segment', { text: 'I was flying.' })
    native.emit(native.recognition, 'partial', { text: 'Then' })
    native.finalText = 'Then I woke.'
    expect(await take.stop()).toEqual({
      recorded: true,
      transcript: 'I was flying. Then I woke.',
      type: 'audio/wav',
    })
    expect([native.recording, native.recognition]).toEqual([null, null])
    expect(take.onInterrupted).not.toHaveBeenCalled()
  })

  it('retries after no match, but not after a missing language', async () => {
    const { native, ...services } = await android()
    const take = await record(services)
    const first = native.recognition
    native.fail(7)
    await wait(0)
    native.emit(first, 'segment', { text: 'stale' })
    native.emit(native.recognition, 'partial', { text: 'fresh' })
    native.fail(13)
    await wait(0)
    expect(native.recognition).toBeNull()
    expect(await take.stop()).toMatchObject({
      recorded: true,
      transcript: 'fresh',
    })
  })

  it.each([
    ['the recogniser, and carries on', true, 0],
    ['a call, and stops', false, 1],
  ])('is silenced by %s', async (_, recovers, interruptions) => {
    const { native, ...services } = await android()
    const take = await record(services)
    native.emit(native.recording, 'silenced', { value: 1 })
    if (recovers) native.emit(native.recording, 'silenced', { value: 0 })
    await wait(1000)
    expect(native.recognition).toBeNull()
    expect(take.onInterrupted).toHaveBeenCalledTimes(interruptions)
  })

  it('reports a recording that ended by itself', async () => {
    const { native, ...services } = await android()
    const take = await record(services)
    native.emit(native.recording, 'stopped')
    expect(take.onInterrupted).toHaveBeenCalledOnce()
  })

  it.each([
    ['before Android 13', null, 'unavailable'],
    ['with no recogniser', voiceCaptureDouble({}), 'unavailable'],
    [
      'with no model',
      voiceCaptureDouble({ downloadable: ['en-US'] }),
      'downloadable',
    ],
  ])('keeps AAC audio %s', async (_, native, availability) => {
    const phone = await android(native)
    expect(phone.availability).toBe(availability)
    const take = await record(phone)
    expect(phone.sound.state.recording.settings.OutputFormatAndroid).toBe(6)
    expect(await take.stop()).toEqual({
      recorded: true,
      transcript: '',
      type: 'audio/aac',
    })
  })

  it('tries a recogniser that will not list its languages', async () => {
    const phone = await android(voiceCaptureDouble(null))
    await record(phone)
    expect(phone.native.recognition.language).toBe('en-IE')
  })

  it('transcribes once a download has finished', async () => {
    const { native, speech, recorder } = await android(
      voiceCaptureDouble({ downloadable: ['en-US'] })
    )
    const download = speech.downloadModel()
    await wait(20_000)
    expect(await speech.availability()).toBe('downloading')
    native.languages = { installed: native.languages.pending }
    await Promise.all([download, wait(3000)])
    expect(recorder.mediaType()).toBe('audio/wav')
  })

  it.each([
    ['en-GB', ['en-US', 'en-GB'], 'en-GB'],
    ['en-DE', ['en-AU', 'en-US'], 'en-US'],
    ['fr-LU', ['en-US', 'fr-CA', 'fr-FR'], 'fr-FR'],
    ['ja-US', ['en-US', 'ja-JP'], 'ja-JP'],
  ])('chooses a model for %s', (tag, installed, language) => {
    expect(
      chooseSpeechModel(tag, { installed, pending: [], downloadable: [tag] })
    ).toEqual({ language, availability: 'ready' })
  })
})
