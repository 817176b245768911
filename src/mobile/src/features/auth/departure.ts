import type { Services } from '@/ports'
import {
  ACCOUNT_FLAGS,
  accountFlag,
  audioFolder,
  databaseName,
  storageIdOf,
} from './accountStorage'

/** Names an account from when its erasure is decided until it is complete. */
export const ERASING_FLAG = 'erasingAccount'
/** Names the account that the phone's notifications belong to. */
const NOTIFYING_FLAG = 'notifyingAccount'

async function handOverNotifications(
  { flags, notifier }: Services,
  userId: string | null
) {
  if ((await flags.get(NOTIFYING_FLAG)) === userId) return
  await notifier.cancelAll()
  await (userId
    ? flags.set(NOTIFYING_FLAG, userId)
    : flags.remove(NOTIFYING_FLAG))
}

async function finishErasing(services: Services) {
  const { flags, files, sql } = services
  const userId = await flags.get(ERASING_FLAG)
  if (!userId) return
  const storageId = await storageIdOf(services, userId)
  await sql.remove(databaseName(storageId))
  await files.remove(audioFolder(storageId))
  for (const id of new Set([storageId, userId]))
    for (const name of ACCOUNT_FLAGS) await flags.remove(accountFlag(name, id))
  await flags.remove(ERASING_FLAG)
}

/**
 * Clears what the last account left behind. It runs while none is open, also
 * at each launch, so it completes whatever a kill cut short.
 */
export async function clearDeparted(
  services: Services,
  nextUserId: string | null
): Promise<void> {
  await Promise.all([
    handOverNotifications(services, nextUserId).catch((error: unknown) =>
      services.log.failure('cancel notifications', error)
    ),
    finishErasing(services),
  ])
}
