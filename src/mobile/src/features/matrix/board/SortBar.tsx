import { useNavigation } from '@react-navigation/native'
import { QUADRANTS } from '@voice-do-diary/core/matrix'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, Icon, Text, useToast } from '@/components'
import type { TaskCounts } from '@/features/tasks'
import { EDGE, useTheme } from '@/theme'

const HEIGHT = 84

/** The strip beside the mic. A toast takes its place, and so covers no card. */
export function SortBar({ counts }: { counts: TaskCounts | undefined }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { largeText, textScale } = useTheme()
  const covered = useToast(({ toast }) => toast !== null)
  if (covered || !counts) {
    // In large text a toast runs to two tall lines.
    const grown = covered &&
      largeText && { height: (HEIGHT * (1 + textScale)) / 2 }
    return <View style={[styles.bar, grown]} />
  }
  const hasCards = QUADRANTS.some((quadrant) => counts[quadrant] > 0)
  return (
    <View style={styles.bar}>
      {counts.new > 0 ? (
        <Button
          look="tinted"
          icon="layout-grid"
          label={t('matrix.sortNew', { count: counts.new })}
          onPress={() => navigation.navigate('Triage')}
          style={styles.button}
        />
      ) : (
        <View style={styles.hint}>
          {hasCards && <Icon name="grip-vertical" size={16} />}
          <Text
            variant="chip"
            weight="regular"
            color="inkSoft"
            style={styles.words}
          >
            {t(hasCards ? 'matrix.hint' : 'matrix.firstHint')}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    height: HEIGHT,
    paddingLeft: EDGE,
    paddingRight: 88,
    justifyContent: 'center',
  },
  button: { paddingHorizontal: 10, paddingVertical: 4 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  words: { flexShrink: 1 },
})
