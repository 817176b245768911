import { openMediaFolder } from '../../src/backend/src/services/mediaFolder'
import { connectPostgres } from '../../src/backend/src/services/postgres'
import { memoryMedia } from './memory/media'
import { memoryStores } from './memory/stores'

export type StorageChoice =
  { databaseUrl: string; mediaFolder: string } | 'in-memory'

export async function openStorage(choice: StorageChoice) {
  if (choice === 'in-memory')
    return { stores: memoryStores(), media: memoryMedia(), async close() {} }
  return {
    media: await openMediaFolder(choice.mediaFolder),
    ...(await connectPostgres(choice.databaseUrl)),
  }
}
