import { type Quadrant, QUADRANTS } from '@voice-do-diary/core/matrix'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, QUADRANT_EMBLEMS, Text, Touchable } from '@/components'
import { radius, tintOf, useTheme } from '@/theme'

interface Props {
  /** Outlines one quadrant, and says this in place of its meaning. */
  current?: { quadrant: Quadrant; note: string }
  /** Names only, where height is short. */
  compact?: boolean
  onPick: (quadrant: Quadrant) => void
}

/** Four buttons, laid out as the matrix is. */
export function QuadrantPicker({ current, compact, onPick }: Props) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View style={styles.grid}>
      {QUADRANTS.map((quadrant) => {
        const { icon, tone } = QUADRANT_EMBLEMS[quadrant]
        const here = current?.quadrant === quadrant
        const name = t(`common.quadrants.${quadrant}`)
        const note = here ? current.note : t(`matrix.meanings.${quadrant}`)
        const look = {
          backgroundColor: colors[tintOf(tone)],
          borderColor: colors[here ? tone : tintOf(tone)],
        }
        return (
          <Touchable
            key={quadrant}
            aria-label={`${name}, ${note}`}
            onPress={() => onPick(quadrant)}
            style={[styles.tile, compact ? styles.flat : styles.tall, look]}
          >
            <Icon name={icon} size={compact ? 20 : 24} color={tone} />
            <Text
              variant="subheading"
              weight="bold"
              color={tone}
              style={styles.name}
            >
              {name}
            </Text>
            {!compact && (
              <Text variant="chip" weight="regular" color={tone} centered>
                {note}
              </Text>
            )}
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: radius.card,
    alignItems: 'center',
  },
  name: { flexShrink: 1 },
  tall: { paddingVertical: 26, gap: 3 },
  flat: {
    minHeight: 56,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
  },
})
