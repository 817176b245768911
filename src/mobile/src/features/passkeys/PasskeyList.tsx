import type { Passkey } from '@voice-do-diary/core/api'
import { dayOf } from '@voice-do-diary/core/time'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  ScreenScroll,
  Sheet,
  Text,
  Tile,
  useNow,
} from '@/components'
import { useFormat } from '@/i18n'
import { useTheme } from '@/theme'
import {
  usePasskeyFailure,
  usePasskeyList,
  useRemovePasskey,
} from './usePasskeys'

function PasskeyItem({ id, createdAt, lastUsedAt }: Passkey) {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const remove = useRemovePasskey()
  const [asking, setAsking] = useState(false)
  const close = () => setAsking(false)
  const when = (moment: number) =>
    t('time.dayAndTime', {
      day: format.day(dayOf(moment), now, 'inSentence'),
      time: format.time(moment),
    })
  const added = { when: when(createdAt) }
  return (
    <>
      <ListRow
        leading={<Tile icon="key-round" tone="brand" />}
        title={t('passkeys.addedOn', added)}
        meta={
          lastUsedAt
            ? t('passkeys.lastUsed', { when: when(lastUsedAt) })
            : t('passkeys.neverUsed')
        }
        action={
          <IconButton
            icon="trash-2"
            size={20}
            label={t('passkeys.removeNamed', added)}
            disabled={remove.isPending}
            onPress={() => setAsking(true)}
          />
        }
      />
      {/* Asks first, because the server cannot undo this. */}
      {asking && (
        <Sheet
          title={t('passkeys.removeTitle')}
          message={t('passkeys.removeMessage')}
          onClose={close}
        >
          <Button
            look="danger"
            label={t('passkeys.remove')}
            onPress={() => {
              close()
              remove.mutate(id)
            }}
          />
          <Button look="quiet" label={t('common.cancel')} onPress={close} />
        </Sheet>
      )}
    </>
  )
}

export function PasskeyList({ canAdd }: { canAdd: boolean }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { data, error, refetch } = usePasskeyList()
  const explain = usePasskeyFailure()
  const hint = t(canAdd ? 'passkeys.about' : 'passkeys.impossible')

  if (!data) {
    return error ? (
      <EmptyState
        icon="cloud-off"
        tone="slate"
        title={t('passkeys.notLoaded')}
        hint={explain(error)}
        action={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
      />
    ) : (
      <ActivityIndicator
        aria-label={t('passkeys.loading')}
        color={colors.brand}
        style={styles.loading}
      />
    )
  }
  if (data.length === 0)
    return (
      <EmptyState icon="key-round" title={t('passkeys.none')} hint={hint} />
    )
  return (
    <ScreenScroll>
      {data.map((passkey) => (
        <PasskeyItem key={passkey.id} {...passkey} />
      ))}
      <Text variant="meta" color="inkSoft" style={styles.hint}>
        {hint}
      </Text>
    </ScreenScroll>
  )
}

const styles = StyleSheet.create({
  loading: { flex: 1 },
  hint: { marginTop: 12 },
})
