import { useMutation } from '@tanstack/react-query'
import type { Project } from '@voice-do-diary/core/model'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDatabase } from '@/db'
import { useServices } from '@/ports'
import { saveProject } from './projectChanges'
import { leastUsedColor } from './ProjectMark'
import { useProjects } from './useProjects'

export function useProjectForm(
  project: Project | undefined,
  onDone: () => void
) {
  const { t } = useTranslation()
  const database = useDatabase()
  const { log } = useServices()
  const projects = useProjects()
  const [name, setName] = useState(project?.name ?? '')
  const [picked, setColor] = useState(project?.color)
  const color = picked ?? leastUsedColor(projects)
  const saving = useMutation({
    mutationFn: () => saveProject(database, { name, color }, project),
    onSuccess: (refused) => refused ?? onDone(),
    onError: (error) => log.failure('save project', error),
  })
  const problem = saving.data

  function save() {
    setColor(color)
    if (!saving.isPending) saving.mutate()
  }

  // Shown in the form because a toast would be behind the sheet.
  function error() {
    if (saving.isError) return t('common.saveFailed')
    if (problem?.reason === 'blank') return t('projects.nameBlank')
    if (problem?.reason === 'taken')
      return t('projects.nameTaken', { name: problem.name })
  }

  return {
    name,
    color,
    error: error(),
    setColor,
    setName(typed: string) {
      setName(typed)
      saving.reset()
    },
    save,
    /** Closing keeps what was typed, unless it has just been refused. */
    close:
      (project || name.trim()) && !problem && !saving.isError ? save : onDone,
  }
}
