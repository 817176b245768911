import { useNavigation } from '@react-navigation/native'
import { LIMITS } from '@voice-do-diary/core/model'
import { dayOf } from '@voice-do-diary/core/time'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, Card, ProgressBar, Text, Tile, useNow } from '@/components'
import { useFormat } from '@/i18n'
import { usePlan } from './SubscriptionProvider'

const limit = LIMITS.freeRecordingsAMonth

export function PlanCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const now = useNow()
  const { premium, premiumUntil, left } = usePlan()
  const usage = t('premium.used', { used: limit - left, limit })
  const term = premiumUntil
    ? t('premium.until', {
        day: format.day(dayOf(premiumUntil), now, 'inSentence'),
      })
    : t('premium.benefits.recordings.title')

  return (
    <Card>
      <View style={styles.row}>
        {premium && <Tile icon="sparkles" tone="brand" />}
        <View style={styles.words}>
          <Text weight="semibold">
            {t(premium ? 'premium.premium' : 'premium.free')}
          </Text>
          <Text variant="meta" color="inkSoft">
            {premium ? term : usage}
          </Text>
        </View>
        {!premium && (
          <Button
            compact
            label={t('premium.upgrade')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </View>
      {!premium && <ProgressBar label={usage} fraction={1 - left / limit} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
})
