import { looksUrgent } from '@voice-do-diary/core/matrix'
import { View } from 'react-native'
import { CheckMark, Icon } from '@/components'
import type { EntrySummary } from '@/features/entries'
import { UrgentBadge, useTaskFacts } from '@/features/tasks'
import { useCardControls, useCardStyles } from './cardStyles'
import { CardWords } from './CardWords'

interface Props {
  task: EntrySummary
  now: number
}

/** A card with no controls, to carry about. */
export function CardLikeness({ task, now }: Props) {
  const styles = useCardStyles()
  const { check, grip } = useCardControls()
  const facts = useTaskFacts(task, now)
  return (
    <View style={styles.cell}>
      <View style={[styles.surface, styles.raised]} />
      <CardWords
        task={task}
        facts={facts}
        urgentHint={looksUrgent(task, now) && <UrgentBadge />}
      />
      <View style={check.style}>
        <CheckMark round checked={false} size={check.size} />
      </View>
      <View style={[grip.style, styles.gripFace]}>
        <Icon name="grip-vertical" size={grip.size} />
      </View>
    </View>
  )
}
