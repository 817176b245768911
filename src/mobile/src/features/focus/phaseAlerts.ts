import { phaseEnds } from '@voice-do-diary/core/focus'
import type { TFunction } from 'i18next'
import type { Database } from '@/db'
import type { NotificationSource } from '@/features/reminders'
import { settleFocus } from './focusChanges'
import { FOCUS_TABLES } from './storedFocus'

/** The plan is made again as each phase ends, which is also when to store that. */
export function phaseAlerts(
  database: Database,
  t: TFunction
): NotificationSource {
  return {
    topic: 'focus',
    tables: FOCUS_TABLES,
    async plan() {
      const { timer, settings } = await settleFocus(database)
      return phaseEnds(timer, settings).map(({ at, next, nextMin }) => {
        const key = next === 'work' ? 'break' : 'work'
        return {
          key,
          entryId: null,
          fireAt: at,
          title: t(`focus.over.${key}`),
          body: t(`focus.timeFor.${next}`, { minutes: nextMin }),
        }
      })
    },
  }
}
