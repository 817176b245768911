import { isNewTask } from '@voice-do-diary/core/matrix'
import type { ComponentProps, ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components'
import type { EntrySummary } from '@/features/entries'
import { NewBadge, TaskFacts } from '@/features/tasks'
import { useTheme } from '@/theme'
import { useCardStyles } from './cardStyles'

interface Props extends Pick<ComponentProps<typeof TaskFacts>, 'facts'> {
  task: EntrySummary
  urgentHint: ReactNode
}

/** Lies over the card's own button, and lets every touch but "urgent?" through to it. */
export function CardWords({ task, facts, urgentHint }: Props) {
  const styles = useCardStyles()
  const { largeText } = useTheme()
  const isNew = isNewTask(task)
  return (
    <View style={[styles.words, largeText && styles.roomyWords]}>
      <View aria-hidden style={[styles.title, largeText && styles.roomyTitle]}>
        <Text
          variant={largeText ? 'secondary' : 'chip'}
          weight="medium"
          numberOfLines={2}
        >
          {task.title}
        </Text>
      </View>
      {(facts.length > 0 || isNew) && (
        <TaskFacts
          facts={facts.filter(({ key }) => key !== 'reminder')}
          variant={largeText ? 'meta' : 'badge'}
        >
          {isNew && <NewBadge />}
          {urgentHint}
        </TaskFacts>
      )}
    </View>
  )
}
