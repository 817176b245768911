import type { Entry } from '@voice-do-diary/core/model'
import { reminderTime } from '@voice-do-diary/core/reminders'
import { deadlineAt, hasTime } from '@voice-do-diary/core/time'
import { useTranslation } from 'react-i18next'
import { LiveText, Text, useNow } from '@/components'
import { useFormat } from '@/i18n'
import { useServices } from '@/ports'
import { useNotificationAccess } from './access'
import { NotificationBanner } from './NotificationBanner'

/** What there is to know about an open task's reminder; usually nothing. */
export function ReminderNotice({
  deadline,
  reminderOffsetMin,
}: Pick<Entry, 'deadline' | 'reminderOffsetMin'>) {
  const { t } = useTranslation()
  const format = useFormat()
  const { locale } = useServices()
  const now = useNow()
  const denied = useNotificationAccess(
    ({ permission }) => permission === 'denied'
  )
  if (deadline === null || reminderOffsetMin === null) return null

  const fireAt = reminderTime(deadline, reminderOffsetMin, locale.timeZone())
  const when = format.deadline(deadlineAt(fireAt), now, 'inSentence')
  if (fireAt <= now) {
    return (
      <LiveText variant="meta" color="amber">
        {t('reminders.passed', { when })}
      </LiveText>
    )
  }
  return (
    <>
      {!hasTime(deadline) && !denied && (
        <Text variant="meta" color="inkSoft">
          {t('reminders.comes', { when })}
        </Text>
      )}
      <NotificationBanner topic="task" />
    </>
  )
}
