import { type Mood, MOODS } from '@voice-do-diary/core/model'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, MOOD_EMBLEMS, Text, Touchable } from '@/components'
import { radius, tintOf, useTheme } from '@/theme'

/** Tapping the chosen face again clears it. */
export function MoodPicker({
  value,
  onChange,
}: {
  value: Mood | null
  onChange: (mood: Mood | null) => void
}) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View role="radiogroup" aria-label={t('journal.mood')} style={styles.row}>
      {MOODS.map((mood) => {
        const { icon, tone } = MOOD_EMBLEMS[mood]
        const chosen = mood === value
        const color = chosen ? tone : 'inkSoft'
        const look = {
          backgroundColor: colors[chosen ? tintOf(tone) : 'panel'],
          borderColor: colors[chosen ? tone : 'panel'],
        }
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(chosen ? null : mood)}
            style={[styles.face, look]}
          >
            <Icon name={icon} size={26} color={color} />
            <Text variant="tab" weight="semibold" color={color}>
              {t(`journal.moods.${mood}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  face: {
    flex: 1,
    paddingVertical: 8,
    borderWidth: 1.5,
    borderRadius: radius.control,
    alignItems: 'center',
    gap: 4,
  },
})
