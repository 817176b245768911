import type { View } from 'react-native'
import type { StoreApi } from 'zustand'
import type { CaptureTarget } from '@/navigation'
import { requiredContext } from '@/ports'
import type { CaptureMachine } from './machine/captureMachine'

export interface Capture {
  machine: CaptureMachine
  /** The control last pressed, over which the recording mic is drawn. */
  pressed: StoreApi<{ view: View | null }>
  /** Opens Review with the keyboard, in place of recording. */
  type(target: CaptureTarget): void
  /** Takes a draft on to Review, or onto its entry if it is a memo. */
  finish(draftId: string): Promise<void>
}

export const [CaptureContext, useCapture] = requiredContext<Capture>('Capture')
