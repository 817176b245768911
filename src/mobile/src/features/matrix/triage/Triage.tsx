import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import Animated, { FadeInRight } from 'react-native-reanimated'
import { announce, Button, EmptyState, Text } from '@/components'
import { EDGE, MOTION_MS, useTheme } from '@/theme'
import { QuadrantPicker } from '../QuadrantPicker'
import { TriageCard } from './TriageCard'
import type { TriageState } from './useTriage'

/** With less height than this, at normal text size, the buttons leave the card no room. */
const ROOMY = 540

export function Triage({ turn, skipped, place, complete, skip }: TriageState) {
  const { t } = useTranslation()
  const { textScale } = useTheme()
  const [height, setHeight] = useState<number>()
  const title = turn?.task?.title
  const position = turn && t('matrix.triage.position', turn)
  // Focus stays on the buttons, so a screen reader is told of each next task.
  useEffect(() => {
    if (title) announce(`${position}: ${title}`)
  }, [position, title])

  if (turn && !turn.task) return <Finished skipped={skipped} />
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.frame}
    >
      {turn?.task && height !== undefined && (
        <>
          <ScrollView
            key={turn.task.id}
            tabIndex={0}
            contentContainerStyle={styles.stage}
          >
            <Text variant="meta" color="inkSoft" centered tabular>
              {position}
            </Text>
            <Animated.View entering={FadeInRight.duration(MOTION_MS)}>
              <TriageCard task={turn.task} />
            </Animated.View>
          </ScrollView>
          <View style={styles.answers}>
            <QuadrantPicker
              compact={height < ROOMY * textScale}
              onPick={place}
            />
            <View style={styles.others}>
              <Button
                look="quiet"
                label={t('matrix.triage.alreadyDone')}
                onPress={complete}
                style={styles.other}
              />
              <Button
                look="quiet"
                label={t('matrix.triage.skip')}
                onPress={skip}
                style={styles.other}
              />
            </View>
          </View>
        </>
      )}
    </View>
  )
}

function Finished({ skipped }: { skipped: number }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const title = t(skipped > 0 ? 'matrix.triage.ended' : 'matrix.triage.sorted')
  useEffect(() => announce(title), [title])
  return (
    <EmptyState
      icon="check-check"
      tone="green"
      title={title}
      hint={t('matrix.triage.skipped', { count: skipped })}
      action={{
        label: t('matrix.triage.back'),
        onPress: () => navigation.goBack(),
      }}
    />
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  stage: { flexGrow: 1, padding: EDGE, justifyContent: 'center', gap: 12 },
  answers: { paddingHorizontal: EDGE, paddingVertical: 8, gap: 8 },
  others: { flexDirection: 'row', gap: 8 },
  other: { flex: 1, paddingHorizontal: 0 },
})
