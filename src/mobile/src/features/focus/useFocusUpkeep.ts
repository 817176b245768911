import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSession } from '@/features/auth'
import { keepScheduled } from '@/features/reminders'
import { phaseAlerts } from './phaseAlerts'

export function useFocusUpkeep() {
  const { t } = useTranslation()
  const session = useSession()
  useEffect(
    () => keepScheduled(session, phaseAlerts(session.database, t)),
    [session, t]
  )
}
