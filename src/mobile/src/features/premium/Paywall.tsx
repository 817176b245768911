import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { LIMITS } from '@voice-do-diary/core/model'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import {
  Banner,
  Button,
  Logo,
  Screen,
  ScreenScroll,
  StackHeader,
  Text,
  Tile,
} from '@/components'
import { useServices } from '@/ports'
import { EDGE, useTheme } from '@/theme'
import { PlanChoice } from './PlanChoice'
import type { PurchaseResult } from './subscription'
import { usePlan, useSubscription } from './SubscriptionProvider'
import { usePurchase } from './usePurchase'

const BENEFITS = [
  ['recordings', 'infinity'],
  ['backup', 'cloud-upload'],
  ['sorting', 'sparkles'],
] as const
const SHORT_SCREEN = 760

/** `onTypeInstead` is given when the monthly limit stopped a recording. */
export function Paywall({ onTypeInstead }: { onTypeInstead?: () => void }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { colors, largeText } = useTheme()
  const { billing } = useServices()
  const { renewsOn } = usePlan()
  const subscription = useSubscription()
  const buy = usePurchase(subscription.buy)
  const restore = usePurchase(subscription.restore)
  const plans = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing?.getPlans() ?? [],
  })
  const [chosenId, setChosenId] = useState<string>()
  const planId = chosenId ?? plans.data?.[0]?.id
  const busy = buy.isPending || restore.isPending
  const thenClose = {
    onSuccess: (result: PurchaseResult) =>
      result === 'premium' && navigation.goBack(),
  }
  // Buy is always in sight, so where the page must scroll the prices come first.
  const cramped = useWindowDimensions().height < SHORT_SCREEN || largeText

  const offer = (
    <View style={!cramped && styles.offer}>
      {!billing && <Banner icon="info" message={t('premium.noStore')} />}
      {plans.isPending && (
        <ActivityIndicator
          aria-label={t('premium.loadingPlans')}
          color={colors.brand}
        />
      )}
      {plans.isError && (
        <Banner
          icon="cloud-off"
          message={t('premium.plansFailed')}
          action={{
            label: t('common.tryAgain'),
            onPress: () => void plans.refetch(),
          }}
        />
      )}
      {!!planId && (
        <PlanChoice
          plans={plans.data ?? []}
          value={planId}
          onChange={setChosenId}
        />
      )}
    </View>
  )

  return (
    <Screen
      header={<StackHeader leave="close" />}
      footer={
        <View style={styles.buttons}>
          {!!planId && (
            <Button
              label={t('premium.buy')}
              busy={buy.isPending}
              disabled={busy}
              onPress={() => buy.mutate(planId, thenClose)}
            />
          )}
          <View style={styles.links}>
            {onTypeInstead && (
              <Button
                look="link"
                label={t('premium.typeInstead')}
                onPress={onTypeInstead}
                style={styles.link}
              />
            )}
            {billing && (
              <Button
                look="link"
                label={t('premium.restore')}
                busy={restore.isPending}
                disabled={busy}
                onPress={() => restore.mutate(undefined, thenClose)}
                style={styles.link}
              />
            )}
          </View>
        </View>
      }
    >
      <ScreenScroll contentContainerStyle={styles.content}>
        {!cramped && <Logo size={56} />}
        <View style={styles.pitch}>
          <Text role="heading" variant={cramped ? 'heading' : 'title'}>
            {t('premium.pitch')}
          </Text>
          <Text color="inkSoft">
            {t(onTypeInstead ? 'premium.limitReached' : 'premium.freeTier', {
              limit: LIMITS.freeRecordingsAMonth,
              renewsOn,
            })}
          </Text>
        </View>
        {cramped && offer}
        {BENEFITS.map(([benefit, icon]) => (
          <View key={benefit} style={styles.benefit}>
            <Tile icon={icon} tone="brand" />
            <View style={styles.words}>
              <Text weight="semibold">
                {t(`premium.benefits.${benefit}.title`)}
              </Text>
              <Text variant="secondary" color="inkSoft">
                {t(`premium.benefits.${benefit}.hint`)}
              </Text>
            </View>
          </View>
        ))}
        {!cramped && offer}
      </ScreenScroll>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingBottom: 4 },
  pitch: { gap: 8 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1 },
  offer: { marginTop: 'auto' },
  buttons: { paddingHorizontal: EDGE, paddingVertical: 12, gap: 6 },
  links: { flexDirection: 'row' },
  link: { flexGrow: 1, flexShrink: 1 },
})
