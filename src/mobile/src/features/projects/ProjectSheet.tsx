import { useTranslation } from 'react-i18next'
import { OptionSheet } from '@/components'
import { ProjectMark } from './ProjectMark'
import { projectOf, useProjects } from './useProjects'

interface Props {
  value: string
  onChange: (projectId: string) => void
  onClose: () => void
}

export function ProjectSheet({ value, ...props }: Props) {
  const { t } = useTranslation()
  const projects = useProjects()
  return (
    <OptionSheet
      {...props}
      title={t('projects.project')}
      value={projectOf(projects, value).id}
      options={projects.map((project) => ({
        value: project.id,
        label: project.name,
        leading: <ProjectMark project={project} size={20} />,
      }))}
    />
  )
}
