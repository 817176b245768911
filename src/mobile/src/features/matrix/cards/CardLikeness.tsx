import { looksUrgent } from '@voice-do-diary/core/matrix'
import { View } from 'react-native'
import { CheckMark } from '@/components'
import type { EntrySummary } from '@/features/entries'
import { UrgentBadge, useTaskFacts } from '@/features/tasks'
import { useCardStyles } from './cardStyles'
import { CardWords, GripIcon, useCheckLook } from './CardWords'

interface Props {
  task: EntrySummary
  now: number
}

/** A card with no controls, to carry about. */
export function CardLikeness({ task, now }: Props) {
  const styles = useCardStyles()
  const check = useCheckLook()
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
      <View style={[styles.grip, styles.gripFace]}>
        <GripIcon />
      </View>
    </View>
  )
}
