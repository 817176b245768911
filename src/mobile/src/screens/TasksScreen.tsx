import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton, Screen } from '@/components'
import { FloatingCapture } from '@/features/capture'
import {
  ProjectSwitcher,
  TaskList,
  taskTarget,
  useScope,
} from '@/features/tasks'
import { TabHeader } from './TabHeader'

export function TasksScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const scope = useScope()
  const [showCompleted, setShowCompleted] = useState(false)
  return (
    <Screen
      header={
        <TabHeader tab="Tasks">
          <IconButton
            icon={showCompleted ? 'eye' : 'eye-off'}
            color={showCompleted ? 'brand' : undefined}
            label={t(showCompleted ? 'tasks.hideDone' : 'tasks.showDone')}
            onPress={() => setShowCompleted(!showCompleted)}
          />
          <IconButton
            icon="folder-cog"
            label={t('tasks.projects')}
            onPress={() => navigation.navigate('Projects')}
          />
        </TabHeader>
      }
      floating={<FloatingCapture target={taskTarget(scope)} />}
    >
      <ProjectSwitcher />
      <TaskList
        scope={scope}
        showCompleted={showCompleted}
        onShowCompleted={() => setShowCompleted(true)}
      />
    </Screen>
  )
}
