import { useTranslation } from 'react-i18next'
import { Screen, StackHeader } from '@/components'
import { AddToQuadrant, QuadrantList } from '@/features/matrix'
import { projectOf, useProjects } from '@/features/projects'
import { useScope } from '@/features/tasks'
import type { RouteProps } from '@/navigation'

export function QuadrantScreen({ route }: RouteProps<'Quadrant'>) {
  const { t } = useTranslation()
  const { quadrant } = route.params
  const scope = useScope()
  const projects = useProjects()
  const name = t(`common.quadrants.${quadrant}`)
  const title = scope ? `${name} · ${projectOf(projects, scope).name}` : name
  return (
    <Screen
      header={
        <StackHeader title={title}>
          <AddToQuadrant scope={scope} quadrant={quadrant} />
        </StackHeader>
      }
    >
      <QuadrantList scope={scope} quadrant={quadrant} />
    </Screen>
  )
}
