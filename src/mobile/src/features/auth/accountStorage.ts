import { v4 as uuid } from 'uuid'
import { type Database, openDatabase } from '@/db'
import type { Services } from '@/ports'

// Each account has its own database and audio folder, so none sees another's.
export const databaseName = (userId: string) => `account-${userId}.db`
export const audioFolder = (userId: string) => `audio/${userId}`

/** Flags that belong to one account, and are erased with it. */
export const ACCOUNT_FLAGS = ['passkeyOffer', 'purchaser', 'storage'] as const
export const accountFlag = (
  name: (typeof ACCOUNT_FLAGS)[number],
  userId: string
) => `${name}.${userId}`

export const DEVICE_ID_FLAG = 'deviceId'

export async function renewDeviceId({ flags }: Services): Promise<string> {
  const id = uuid().slice(0, 8)
  await flags.set(DEVICE_ID_FLAG, id)
  return id
}

/** The id that names an account's database and folder: the first it had on this phone. */
export async function storageIdOf(
  { flags }: Services,
  userId: string
): Promise<string> {
  return (await flags.get(accountFlag('storage', userId))) ?? userId
}

export async function openAccountStorage(
  services: Services,
  userId: string
): Promise<{ database: Database; audioFolder: string }> {
  const [deviceId, storageId] = await Promise.all([
    services.flags.get(DEVICE_ID_FLAG),
    storageIdOf(services, userId),
  ])
  await services.files.makeFolder(audioFolder(storageId))
  const database = await openDatabase(services.sql, databaseName(storageId), {
    deviceId: deviceId ?? (await renewDeviceId(services)),
    now: () => Date.now(),
  })
  return { database, audioFolder: audioFolder(storageId) }
}
