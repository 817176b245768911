import { QUADRANTS } from '@voice-do-diary/core/matrix'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNow } from '@/components'
import type { EntrySummary } from '@/features/entries'
import { type Scope, useTaskActions, useTaskCounts } from '@/features/tasks'
import { useServices } from '@/ports'
import { useTheme } from '@/theme'
import { createDrag, DragContext } from '../drag/createDrag'
import { EdgeScroll } from '../drag/EdgeScroll'
import { GUTTER } from '../drag/geometry'
import { LiftedCard } from '../drag/LiftedCard'
import { useDragMotion } from '../drag/useDragMotion'
import { MoveSheet } from '../MoveSheet'
import { Panel } from './Panel'
import { SortBar } from './SortBar'
import { useBoardTasks } from './useBoardTasks'

export function Board({ scope }: { scope: Scope }) {
  const { largeText } = useTheme()
  const { haptics } = useServices()
  const now = useNow()
  const actions = useTaskActions()
  const { lists, ready, drop } = useBoardTasks(scope, now, actions.move)
  const counts = useTaskCounts(scope)
  const motion = useDragMotion(() => haptics.play('light'))
  const drag = useMemo(
    () => createDrag(motion, haptics, drop),
    [drop, haptics, motion]
  )
  const [moving, setMoving] = useState<EntrySummary | null>(null)

  const panels = QUADRANTS.map((quadrant) => (
    <Panel
      key={quadrant}
      scope={scope}
      quadrant={quadrant}
      count={counts?.[quadrant]}
      // Arriving together, the four lists share their layout passes.
      tasks={ready ? lists[quadrant].tasks : undefined}
      loadMore={lists[quadrant].loadMore}
      now={now}
      actions={actions}
      onMove={setMoving}
    />
  ))

  return (
    <DragContext value={drag}>
      <View ref={(view) => drag.register('board', view)} style={styles.board}>
        <View
          ref={(view) => drag.register('window', view)}
          style={styles.window}
        >
          {largeText ? (
            <EdgeScroll contentContainerStyle={styles.stack}>
              {panels}
            </EdgeScroll>
          ) : (
            <>
              <View style={styles.row}>{panels.slice(0, 2)}</View>
              <View style={styles.row}>{panels.slice(2)}</View>
            </>
          )}
        </View>
        <SortBar counts={counts} />
        <LiftedCard now={now} />
      </View>
      {moving && <MoveSheet task={moving} onClose={() => setMoving(null)} />}
    </DragContext>
  )
}

const MARGIN = 10

const styles = StyleSheet.create({
  board: { flex: 1, paddingTop: 6 },
  window: { flex: 1, gap: GUTTER },
  row: {
    flex: 1,
    paddingHorizontal: MARGIN,
    flexDirection: 'row',
    gap: GUTTER,
  },
  stack: { paddingHorizontal: MARGIN, gap: GUTTER },
})
