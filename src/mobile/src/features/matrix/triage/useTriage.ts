import { placementIn, type Quadrant } from '@voice-do-diary/core/matrix'
import type { Entry } from '@voice-do-diary/core/model'
import { useId, useState } from 'react'
import { ignoreSecondTap, type Undo, useAttempt } from '@/components'
import { useDatabase, useLiveQuery } from '@/db'
import { changeEntry, completion, readSummaries } from '@/features/entries'
import {
  countTasks,
  newTasksAfter,
  type Scope,
  TASK_TABLES,
} from '@/features/tasks'
import { useServices } from '@/ports'

interface Step {
  task: Entry
  /** Absent for a skipped task. */
  saving?: Promise<Undo>
}

/** Walks the new tasks, oldest first, and can walk back over every answer. */
export function useTriage(scope: Scope) {
  const database = useDatabase()
  const { haptics } = useServices()
  const attempt = useAttempt()
  const visit = useId()
  const [steps, setSteps] = useState<Step[]>([])
  const last = steps.at(-1)

  const turn = useLiveQuery({
    key: ['triage', visit, scope, steps.length, last?.task.id],
    tables: TASK_TABLES,
    keepPrevious: true,
    async read() {
      const [waiting, params] = newTasksAfter(scope, last?.task)
      const [[task], { left }] = await Promise.all([
        readSummaries(database, `${waiting} LIMIT 1`, params),
        countTasks(database, { left: [waiting, params] }),
      ])
      return { task, position: steps.length + 1, total: steps.length + left }
    },
  })

  const forget = (step: Step) =>
    setSteps((all) => all.filter((other) => other !== step))

  async function answer(patch?: Partial<Entry>) {
    // Until the next task shows, a second tap has nothing to answer.
    if (!turn?.task || turn.position !== steps.length + 1) return
    ignoreSecondTap()
    haptics.play(patch ? 'medium' : 'light')
    const saving = patch && changeEntry(database, turn.task.id, patch)
    const step = { task: turn.task, saving }
    setSteps([...steps, step])
    if (saving && !(await attempt(() => saving))) forget(step)
  }

  async function undo() {
    if (last && (await attempt(async () => (await last.saving)?.())))
      forget(last)
  }

  return {
    turn,
    skipped: steps.filter(({ saving }) => !saving).length,
    canUndo: last !== undefined,
    undo,
    place: (quadrant: Quadrant) => answer(placementIn(quadrant)),
    complete: () => answer(completion(true)),
    skip: () => answer(),
  }
}

export type TriageState = ReturnType<typeof useTriage>
