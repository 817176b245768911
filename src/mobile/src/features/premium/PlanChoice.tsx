import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CheckMark, Text, Touchable } from '@/components'
import type { Plan } from '@/ports'
import { radius, themedStyles } from '@/theme'

interface Props {
  plans: Plan[]
  value: string
  onChange: (planId: string) => void
}

export function PlanChoice({ plans, value, onChange }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View
      role="radiogroup"
      aria-label={t('premium.plans')}
      style={styles.plans}
    >
      {plans.map(({ id, period, price }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === value}
          onPress={() => onChange(id)}
          style={[styles.plan, id === value && styles.chosen]}
        >
          <CheckMark round checked={id === value} />
          <View style={styles.words}>
            <Text variant="button">{t(`premium.periods.${period}.name`)}</Text>
            <Text variant="button" weight="regular">
              {t(`premium.periods.${period}.price`, { price })}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  plans: { gap: 10 },
  plan: {
    minHeight: 60,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
}))
