import { isNewTask, looksUrgent, quadrantOf } from '@voice-do-diary/core/matrix'
import { memo, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import { Icon, Touchable } from '@/components'
import type { EntrySummary } from '@/features/entries'
import {
  equalProps,
  spokenTask,
  type TaskActions,
  TaskCheck,
  unlessDragged,
  UrgentHint,
  useTaskFacts,
} from '@/features/tasks'
import { useDrag } from '../drag/createDrag'
import { useCardPan } from '../drag/useCardPan'
import { useCardControls, useCardStyles } from './cardStyles'
import { CardWords } from './CardWords'

/** What every card on the board shares. */
export interface CardProps {
  now: number
  actions: TaskActions
  onMove: (task: EntrySummary) => void
}

export const TaskCard = memo(function TaskCard({
  task,
  now,
  actions,
  onMove,
}: CardProps & { task: EntrySummary }) {
  const { t } = useTranslation()
  const styles = useCardStyles()
  const controls = useCardControls()
  const facts = useTaskFacts(task, now)
  const { title } = task

  const { lifted, abandon } = useDrag()
  const card = useRef<View>(null)
  const grip = useRef<View>(null)
  const cardPan = useCardPan(task, card)
  const gripPan = useCardPan(task, card, grip)
  const leftBehind = useStore(
    lifted,
    (held) =>
      held?.task.id === task.id && quadrantOf(held.task) === quadrantOf(task)
  )
  useEffect(() => {
    const view = card.current
    return () => abandon(view)
  }, [abandon])

  const badges = isNewTask(task) ? [t('matrix.new')] : []
  return (
    <GestureDetector gesture={cardPan} touchAction="pan-y">
      <View
        ref={card}
        collapsable={false}
        aria-disabled={leftBehind}
        style={[styles.cell, leftBehind && styles.leftBehind]}
      >
        <Touchable
          aria-label={spokenTask(title, facts, ...badges)}
          onPress={() => unlessDragged(() => actions.open(task))}
          style={styles.surface}
        />
        <TaskCheck
          {...controls.check}
          task={task}
          onToggle={actions.toggleDone}
        />
        <View style={controls.grip.style}>
          <GestureDetector gesture={gripPan}>
            <Touchable
              ref={grip}
              aria-label={t('matrix.moveTask', { title })}
              onPress={() => unlessDragged(() => onMove(task))}
              style={styles.gripFace}
            >
              <Icon name="grip-vertical" size={controls.grip.size} />
            </Touchable>
          </GestureDetector>
        </View>
        <CardWords
          task={task}
          facts={facts}
          urgentHint={
            looksUrgent(task, now) && (
              <UrgentHint
                title={title}
                onPress={() => actions.markUrgent(task)}
                style={styles.urgent}
              />
            )
          }
        />
      </View>
    </GestureDetector>
  )
}, equalProps)
