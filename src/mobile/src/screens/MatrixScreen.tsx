import { Screen } from '@/components'
import { MicButton, TypeButton } from '@/features/capture'
import { Board } from '@/features/matrix'
import { ProjectSwitcher, taskTarget, useScope } from '@/features/tasks'
import { TabHeader } from './TabHeader'

const PLAIN = { backgroundColor: 'transparent' }

export function MatrixScreen() {
  const scope = useScope()
  const target = taskTarget(scope)
  return (
    <Screen
      header={
        <TabHeader tab="Matrix">
          <TypeButton target={target} style={PLAIN} />
        </TabHeader>
      }
      floating={<MicButton target={target} />}
    >
      <ProjectSwitcher />
      <Board scope={scope} />
    </Screen>
  )
}
