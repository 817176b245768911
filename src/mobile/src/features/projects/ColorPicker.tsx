import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, Touchable } from '@/components'
import { lightColors, radius, TOUCH, useTheme } from '@/theme'
import { PROJECT_TONES, toneOfProject } from './ProjectMark'

interface Props {
  value: string
  onChange: (color: string) => void
}

export function ColorPicker({ value, onChange }: Props) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const chosen = toneOfProject({ color: value })
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="meta" weight="semibold" color="inkSoft">
        {t('projects.color')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('projects.color')}
        style={styles.row}
      >
        {PROJECT_TONES.map((tone) => (
          <Touchable
            key={tone}
            role="radio"
            aria-label={t(`projects.colors.${tone}`)}
            aria-checked={tone === chosen}
            onPress={() => onChange(lightColors[tone])}
            style={[
              styles.ring,
              { borderColor: colors[tone === chosen ? tone : 'canvas'] },
            ]}
          >
            <View style={[styles.swatch, { backgroundColor: colors[tone] }]}>
              {tone === chosen && (
                <Icon name="check" size={18} color="onBrand" />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6, marginTop: 4, marginBottom: 10 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: {
    width: TOUCH,
    height: TOUCH,
    padding: 3,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  swatch: {
    flex: 1,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
