import Voice from '@react-native-voice/voice'
import { createIosSpeech } from './iosSpeech'
import type * as shared from './listening'

export const createListening: typeof shared.createListening = (recorder) => ({
  recorder,
  speech: createIosSpeech(Voice),
})
