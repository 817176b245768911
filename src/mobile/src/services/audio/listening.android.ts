import VoiceCapture from '../../../specs/NativeVoiceCapture'
import { createAndroidListening } from './androidListening'
import type * as shared from './listening'

export const createListening: typeof shared.createListening = (...parts) =>
  createAndroidListening(VoiceCapture, ...parts)
