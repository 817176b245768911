import { sectionOf, type TaskSection } from '@voice-do-diary/core/matrix'
import type { Entry } from '@voice-do-diary/core/model'

/** Puts each section's name before its first task. The tasks come in order. */
export function withSections<T extends Entry>(
  tasks: T[],
  now: number
): (T | TaskSection)[] {
  const sections = new Map<TaskSection, T[]>()
  const seen = new Set<string>()
  for (const task of tasks) {
    // Open and completed tasks are read apart, so one may briefly be in both.
    if (seen.has(task.id)) continue
    seen.add(task.id)
    const name = sectionOf(task, now)
    const section = sections.get(name) ?? []
    section.push(task)
    sections.set(name, section)
  }
  return [...sections].flat(2)
}
