import { useDeletedAudioUpkeep, useUnsavedEditUpkeep } from '@/features/detail'
import { useFocusUpkeep } from '@/features/focus'
import { useReminderUpkeep } from '@/features/reminders'
import { useSearchUpkeep } from '@/features/search'

/** The work that goes on behind every screen while an account is open. */
export function Upkeep() {
  useReminderUpkeep()
  useFocusUpkeep()
  useSearchUpkeep()
  useDeletedAudioUpkeep()
  useUnsavedEditUpkeep()
  return null
}
