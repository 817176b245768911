import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { EmptyState, Icon, QUADRANT_EMBLEMS, Text, useNow } from '@/components'
import type { EntrySummary } from '@/features/entries'
import { TaskRows, useOpenTasks } from '@/features/tasks'
import { EDGE, radius, tintOf, useTheme } from '@/theme'
import type { Place } from './AddToQuadrant'
import { MoveSheet } from './MoveSheet'

/** One quadrant at full width. */
export function QuadrantList({ scope, quadrant }: Place) {
  const { t } = useTranslation()
  const now = useNow()
  const { rows, loadMore } = useOpenTasks(scope, now, quadrant)
  const [moving, setMoving] = useState<EntrySummary | null>(null)
  const advice = <Advice quadrant={quadrant} />
  if (!rows) return advice
  if (rows.length === 0) {
    return (
      <EmptyState
        {...QUADRANT_EMBLEMS[quadrant]}
        title={t(`matrix.empty.${quadrant}`)}
        hint={t('matrix.addHint')}
      />
    )
  }
  return (
    <>
      <TaskRows
        scope={scope}
        lines={rows}
        now={now}
        header={advice}
        onEndReached={loadMore}
        onMove={setMoving}
      />
      {moving && <MoveSheet task={moving} onClose={() => setMoving(null)} />}
    </>
  )
}

function Advice({ quadrant }: Pick<Place, 'quadrant'>) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { icon, tone } = QUADRANT_EMBLEMS[quadrant]
  return (
    <View style={[styles.advice, { backgroundColor: colors[tintOf(tone)] }]}>
      <Icon name={icon} size={24} color={tone} />
      <View style={styles.words}>
        <Text variant="button" color={tone}>
          {t(
            quadrant === 'drop'
              ? 'matrix.dropInFull'
              : `matrix.meanings.${quadrant}`
          )}
        </Text>
        <Text variant="chip" weight="regular" color={tone}>
          {t(`matrix.advice.${quadrant}`)}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  advice: {
    marginHorizontal: EDGE,
    marginBottom: 8,
    padding: 14,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  words: { flex: 1, gap: 2 },
})
