import type { Project } from '@voice-do-diary/core/model'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Sheet, showToast, useAttempt } from '@/components'
import { useDatabase } from '@/db'
import { deleteProject } from './projectChanges'
import { ProjectForm } from './ProjectForm'
import { countTasks, type TaskCount } from './taskCounts'
import { useProjectForm } from './useProjectForm'

interface Props {
  /** None for a new one. */
  project?: Project
  onClose: () => void
}

/** One sheet holds the form and the question: iOS cannot open one as another closes. */
export function ProjectEditor({ project, onClose }: Props) {
  const { t } = useTranslation()
  const database = useDatabase()
  const attempt = useAttempt()
  const form = useProjectForm(project, onClose)
  const [atStake, setAtStake] = useState<TaskCount>()
  const [answer, setAnswer] = useState<'move' | 'delete'>()

  if (!project || !atStake)
    return (
      <Sheet
        title={t(project ? 'projects.edit' : 'projects.new')}
        onClose={form.close}
      >
        <ProjectForm form={form} isNew={!project} />
        {project && (
          <Button
            look="danger"
            icon="trash-2"
            label={t('projects.delete')}
            onPress={() =>
              void attempt(async () =>
                setAtStake(await countTasks(database, project.id))
              )
            }
          />
        )}
      </Sheet>
    )

  const { all: count, done } = atStake
  const answering = (tasks: 'move' | 'delete') => ({
    busy: answer === tasks,
    disabled: !!answer,
    async onPress() {
      setAnswer(tasks)
      const deleted = await attempt(() =>
        deleteProject(database, project.id, tasks)
      )
      if (deleted) showToast(t(`projects.deleted.${tasks}`, { count }))
      onClose()
    },
  })
  return (
    <Sheet
      title={t('projects.question', { name: project.name })}
      message={t(done > 0 ? 'projects.holdsDone' : 'projects.holds', {
        count,
        done,
      })}
      onClose={onClose}
    >
      {count > 0 && (
        <Button label={t('projects.moveTasks')} {...answering('move')} />
      )}
      <Button
        look="danger"
        label={t(count > 0 ? 'projects.deleteTasks' : 'projects.delete')}
        {...answering(count > 0 ? 'delete' : 'move')}
      />
      <Button
        look="quiet"
        label={t('common.cancel')}
        disabled={!!answer}
        onPress={onClose}
      />
    </Sheet>
  )
}
