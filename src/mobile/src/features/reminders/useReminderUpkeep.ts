import {
  type NavigationContainerRef,
  useNavigation,
} from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components'
import { useSession } from '@/features/auth'
import { useFormat } from '@/i18n'
import type { Routes } from '@/navigation'
import { followTaps } from './followTaps'
import { keepScheduled } from './keepScheduled'
import { taskReminders } from './taskReminders'

export function useReminderUpkeep() {
  const { t } = useTranslation()
  const format = useFormat()
  const session = useSession()
  const navigation = useNavigation<NavigationContainerRef<Routes>>()

  useEffect(
    () => keepScheduled(session, taskReminders(session, t, format)),
    [session, t, format]
  )
  useEffect(
    () =>
      followTaps(session, navigation, () => showToast(t('reminders.taskGone'))),
    [session, navigation, t]
  )
}
