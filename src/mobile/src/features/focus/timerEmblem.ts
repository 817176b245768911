import type { FocusTimer } from '@voice-do-diary/core/focus'
import type { FocusPhase } from '@voice-do-diary/core/model'
import type { Emblem } from '@/components'

const EMBLEMS: Record<FocusPhase | 'paused', Emblem> = {
  work: { icon: 'timer', tone: 'brand' },
  shortBreak: { icon: 'coffee', tone: 'green' },
  longBreak: { icon: 'armchair', tone: 'green' },
  paused: { icon: 'pause', tone: 'slate' },
}

export function emblemOf({ status, phase }: FocusTimer): Emblem {
  return EMBLEMS[status === 'paused' ? status : phase]
}
