import type { Recorder, Services } from '@/ports'
import type { PhoneFiles } from '../storage/files'

/** Each platform has its own file, so that neither bundles the other's recogniser. */
export function createListening(
  aacRecorder: Recorder,
  files: PhoneFiles,
  language: string
): Pick<Services, 'recorder' | 'speech'>
