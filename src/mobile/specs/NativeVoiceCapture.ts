import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native'

export type Languages = {
  installed: string[]
  pending: string[]
  downloadable: string[]
}

export type CaptureEvent = {
  /** The id that its recording or recognition was started with. */
  id: number
  /**
   * From a recording: `level` (decibels), `silenced` (1 or 0) and `stopped`.
   * From a recognition: `partial`, `segment` and `speechEnd` (an error number or 0).
   */
  type: string
  value: number
  text: string
}

export interface Spec extends TurboModule {
  /** Rejects if the recogniser will not say. */
  getLanguages(language: string): Promise<Languages>
  downloadModel(language: string): Promise<void>
  startRecording(id: number, path: string, maxMs: number): Promise<void>
  /** Resolves once the file is closed. Recognition then ends by itself. */
  stopRecording(): Promise<void>
  startRecognition(id: number, language: string): Promise<void>
  cancelRecognition(): void
  readonly onEvent: CodegenTypes.EventEmitter<CaptureEvent>
}

/** Null before Android 13. */
export default TurboModuleRegistry.get<Spec>('VoiceCaptureAndroid')
