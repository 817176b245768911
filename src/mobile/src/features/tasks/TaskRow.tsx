import { isNewTask, looksUrgent, quadrantOf } from '@voice-do-diary/core/matrix'
import type { Project } from '@voice-do-diary/core/model'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Icon,
  IconButton,
  QUADRANT_EMBLEMS,
  Text,
  Touchable,
} from '@/components'
import type { EntrySummary } from '@/features/entries'
import { EDGE, themedStyles, useTheme } from '@/theme'
import { equalProps } from './equalProps'
import { NewBadge } from './NewBadge'
import { type Swipe, SwipeRow } from './SwipeRow'
import { unlessDragged } from './tapGuard'
import { TaskCheck } from './TaskCheck'
import { TaskFacts, useTaskFacts } from './TaskFacts'
import { UrgentHint } from './UrgentHint'
import type { TaskActions } from './useTaskActions'

interface Props {
  task: EntrySummary
  now: number
  actions: TaskActions
  /** Named only in a list that mixes projects. */
  project?: Project
  /** Gives the row a "Move to…" button, and marks it while it is new. */
  onMove?: (task: EntrySummary) => void
}

export const TaskRow = memo(function TaskRow({
  task,
  now,
  actions,
  project,
  onMove,
}: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { largeText } = useTheme()
  const facts = useTaskFacts(task, now, project)
  const { title } = task
  const done = task.status === 'done'
  const quadrant = quadrantOf(task)
  const place = isNewTask(task)
    ? t('matrix.new')
    : t('tasks.inQuadrant', { quadrant: t(`common.quadrants.${quadrant}`) })
  // Voice control needs the visible words first. What only icons say follows.
  const name = [
    title,
    ...facts.flatMap(({ text }) => text ?? []),
    ...facts.flatMap(({ icon, spoken }) => (icon ? spoken : [])),
    done ? t('common.done') : place,
  ].join(', ')
  const toggle: Swipe = {
    label: t(done ? 'tasks.reopen' : 'common.done'),
    icon: done ? 'rotate-ccw' : 'check',
    tone: done ? 'brand' : 'green',
    run: () => actions.toggleDone(task),
  }
  const remove: Swipe = {
    label: t('tasks.delete'),
    icon: 'trash-2',
    tone: 'red',
    run: () => actions.remove(task),
  }

  return (
    <SwipeRow identity={task.id + task.status} right={toggle} left={remove}>
      <View style={styles.row}>
        <TaskCheck
          task={task}
          size={24}
          tone={done ? 'green' : QUADRANT_EMBLEMS[quadrant].tone}
          onToggle={actions.toggleDone}
          style={styles.check}
        />
        <View style={[styles.middle, !largeText && styles.abreast]}>
          <Touchable
            aria-label={name}
            accessibilityActions={[{ name: 'delete', label: remove.label }]}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') void remove.run()
            }}
            onPress={() => unlessDragged(() => actions.open(task))}
            style={[styles.target, !largeText && styles.middle]}
          >
            <View style={styles.words}>
              <Text
                weight={done ? 'regular' : 'medium'}
                color={done ? 'inkSoft' : 'ink'}
                numberOfLines={largeText ? 3 : 2}
                style={done && styles.struck}
              >
                {title}
              </Text>
              <TaskFacts facts={facts}>
                {onMove && isNewTask(task) && <NewBadge />}
              </TaskFacts>
            </View>
            {task.audioSec !== null && <Icon name="audio-lines" size={16} />}
          </Touchable>
          {looksUrgent(task, now) && (
            <UrgentHint
              title={title}
              onPress={() => actions.markUrgent(task)}
              style={largeText && styles.below}
            />
          )}
        </View>
        {onMove && (
          <IconButton
            icon="arrow-right-left"
            size={20}
            label={t('matrix.moveTask', { title })}
            onPress={() => unlessDragged(() => onMove(task))}
            style={styles.move}
          />
        )}
      </View>
    </SwipeRow>
  )
}, equalProps)

const useStyles = themedStyles((colors) => ({
  row: {
    marginHorizontal: EDGE,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
    gap: 8,
  },
  check: { marginLeft: -10, marginRight: -6 },
  middle: { flex: 1 },
  abreast: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  below: { alignSelf: 'flex-start', marginTop: -9, marginBottom: 4 },
  target: {
    minHeight: 60,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  words: { flex: 1, gap: 1 },
  struck: { textDecorationLine: 'line-through' },
  move: { marginLeft: -8, marginRight: -12 },
}))
