import type { Quadrant } from '@voice-do-diary/core/matrix'
import { create } from 'zustand'
import { useProjects } from '@/features/projects'
import type { CaptureTarget } from '@/navigation'
import type { Scope } from './taskClauses'

const useChoice = create<Scope>(() => null)

export function chooseScope(scope: Scope) {
  useChoice.setState(scope, true)
}

/** What Tasks and Matrix both show. A project that is gone gives way to all. */
export function useScope(): Scope {
  const chosen = useChoice()
  return useProjects().some(({ id }) => id === chosen) ? chosen : null
}

export function taskTarget(scope: Scope, quadrant?: Quadrant): CaptureTarget {
  return { as: 'task', projectId: scope ?? undefined, quadrant }
}
