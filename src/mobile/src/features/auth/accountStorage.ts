import { v4 as uuid } from 'uuid'
import { type Database, openDatabase } from '@/db'
import type { Services } from '@/ports'

// Each account has its own database and audio folder, so none sees another's.
export const databaseName = (userId: string) => `account-${userId}.db`
export const audioFolder = (userId: string) => `audio/${userId}`

/** Flags that belong to one account, and are erased with it. */
export const ACCOUNT_FLAGS = ['passkeyOffer', 'purchaser'] as const
export const accountFlag = (
  name: (typeof ACCOUNT_FLAGS)[number],
  userId: string
) => `${name}.${userId}`

export const DEVICE_ID_FLAG = 'deviceId'

export async function deviceId({
  flags,
}: Pick<Services, 'flags'>): Promise<string> {
  const stored = await flags.get(DEVICE_ID_FLAG)
  if (stored) return stored
  const id = uuid().slice(0, 8)
  await flags.set(DEVICE_ID_FLAG, id)
  return id
}

export async function openAccountStorage(
  services: Services,
  userId: string
): Promise<Database> {
  const [id] = await Promise.all([
    deviceId(services),
    services.files.makeFolder(audioFolder(userId)),
  ])
  return openDatabase(services.sql, databaseName(userId), {
    deviceId: id,
    now: () => Date.now(),
  })
}
