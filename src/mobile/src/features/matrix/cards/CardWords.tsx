import { isNewTask } from '@voice-do-diary/core/matrix'
import type { ComponentProps, ReactNode } from 'react'
import { View } from 'react-native'
import { Icon, Text } from '@/components'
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
      <View aria-hidden style={styles.inert}>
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

export function GripIcon() {
  return <Icon name="grip-vertical" size={useTheme().largeText ? 24 : 15} />
}

/** The size and place of a card's tick. */
export function useCheckLook() {
  const styles = useCardStyles()
  return useTheme().largeText
    ? { size: 24, style: [styles.check, styles.roomyCheck] }
    : { size: 18, style: styles.check }
}
