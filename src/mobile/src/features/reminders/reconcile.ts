import type { Session } from '@/features/auth'
import type { NotificationText } from '@/ports'
import { keyWithin, notificationId, type Topic } from './notificationIds'

export interface PlannedNotification extends NotificationText {
  key: string
  entryId: string | null
  fireAt: number
}

export interface NotificationSource {
  topic: Topic
  /** A commit to any of these may change the plan. */
  tables: string[]
  /** One whose time has passed is not scheduled, but may still arrive late. */
  plan(now: number): Promise<PlannedNotification[]>
}

type Scheduled = Omit<PlannedNotification, 'key'> & { osNotificationId: string }

/** Which of the planned notifications to hand to the phone. */
export type Handover = 'none' | 'changed' | 'all'

/** Makes the phone's scheduler, and our record of it, agree with a plan. */
export async function reconcile(
  { database, services: { notifier, log }, signal }: Session,
  topic: Topic,
  plan: PlannedNotification[],
  handover: Handover
): Promise<void> {
  const isOurs = (id: string) => keyWithin(topic, id) !== null
  const pending = (await notifier.pending()).filter(isOurs)
  const rows = await database.query<Scheduled>(
    'SELECT * FROM scheduledReminders'
  )
  const records = new Map(rows.map((row) => [row.osNotificationId, row]))
  const standing = new Set<string>()
  const added = new Map<string, PlannedNotification>()

  for (const planned of plan) {
    if (signal.aborted) return
    const { fireAt, title, body } = planned
    const id = notificationId(topic, planned.key)
    const record = pending.includes(id) ? records.get(id) : undefined
    const passed = fireAt <= Date.now()
    const reworded = record?.title !== title || record.body !== body
    if (record?.fireAt === fireAt) standing.add(id)
    if (passed || handover === 'none') continue
    if (handover === 'changed' && standing.has(id) && !reworded) continue
    try {
      await notifier.schedule(id, fireAt, { title, body })
      standing.add(id)
      added.set(id, planned)
    } catch (error) {
      // One refusal must not cost the others. The next pass tries it again.
      log.failure('schedule notification', error)
    }
  }

  const isStale = (id: string) => isOurs(id) && !standing.has(id)
  for (const id of pending.filter(isStale)) await notifier.cancel(id)

  const removed = [...records.keys()].filter(isStale)
  if (signal.aborted || removed.length + added.size === 0) return
  await database.write(({ run }) => {
    for (const id of removed) {
      run(
        'scheduledReminders',
        'DELETE FROM scheduledReminders WHERE osNotificationId = ?',
        [id]
      )
    }
    for (const [id, { entryId, fireAt, title, body }] of added) {
      run(
        'scheduledReminders',
        `INSERT OR REPLACE INTO scheduledReminders
         (osNotificationId, entryId, fireAt, title, body) VALUES (?, ?, ?, ?, ?)`,
        [id, entryId, fireAt, title, body]
      )
    }
  })
}
