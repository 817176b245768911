import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { QUADRANT_EMBLEMS, Text } from '@/components'
import type { EntrySummary } from '@/features/entries'
import { ScopedList } from '@/features/tasks'
import { useTheme } from '@/theme'
import type { Place } from '../AddToQuadrant'
import { type CardProps, TaskCard } from '../cards/TaskCard'
import { useDrag } from '../drag/createDrag'

/** Stacked quadrants scroll as one, so each shows only its first few cards. */
export const STACKED_CARDS = 3

export interface PanelCardsProps extends Place, CardProps {
  tasks: EntrySummary[] | undefined
  loadMore: () => void
}

const keyOf = ({ id }: EntrySummary) => id

export const PanelCards = memo(function PanelCards({
  scope,
  quadrant,
  tasks,
  loadMore,
  ...card
}: PanelCardsProps) {
  const { t } = useTranslation()
  const { largeText } = useTheme()
  const { scrolledAt } = useDrag().motion
  if (!tasks) return null
  if (tasks.length === 0) {
    const { tone } = QUADRANT_EMBLEMS[quadrant]
    return (
      <View style={styles.empty}>
        <Text variant="meta" weight="semibold" color={tone} centered>
          {t(`matrix.empty.${quadrant}`)}
        </Text>
        <Text variant="badge" weight="regular" color={tone} centered>
          {t('matrix.dragHere')}
        </Text>
      </View>
    )
  }
  if (largeText) {
    return tasks
      .slice(0, STACKED_CARDS)
      .map((task) => <TaskCard key={task.id} task={task} {...card} />)
  }
  return (
    <ScopedList
      scope={scope}
      data={tasks}
      keyExtractor={keyOf}
      onScroll={() => scrolledAt.set(Date.now())}
      onEndReached={loadMore}
      renderItem={({ item }) => <TaskCard task={item} {...card} />}
      contentContainerStyle={styles.list}
    />
  )
})

const styles = StyleSheet.create({
  list: { paddingBottom: 2 },
  empty: {
    flexGrow: 1,
    paddingHorizontal: 6,
    paddingTop: 8,
    paddingBottom: 24,
    justifyContent: 'center',
  },
})
