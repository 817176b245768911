import { mkdtemp, readdir, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { memoryMedia } from '../../../dev/server/memory/media'
import { memoryStores } from '../../../dev/server/memory/stores'
import { createThrowawayDatabase } from '../../../dev/server/postgresServer'
import { openStorage } from '../../../dev/server/storage'

export const STORAGE_KINDS = ['memory', 'PostgreSQL']

/** An empty database and media folder, and the way to be rid of them. */
async function createThrowawayPlaces() {
  const database = await createThrowawayDatabase()
  const mediaFolder = await mkdtemp(join(tmpdir(), 'voice-do-diary-media-'))
  return {
    databaseUrl: database.url,
    mediaFolder,
    async remove() {
      await database.drop()
      await rm(mediaFolder, { recursive: true })
    },
  }
}

const under = (userId, names) =>
  names.filter((name) => name.startsWith(`${userId}/`))

export async function openTestStorage(kind) {
  if (kind === 'memory') {
    const files = new Map()
    return {
      stores: memoryStores(),
      media: memoryMedia(files),
      filesOf: async ({ id }) => under(id, [...files.keys()]),
      async close() {},
    }
  }
  const places = await createThrowawayPlaces()
  const storage = await openStorage(places)
  return {
    ...places,
    ...storage,
    filesOf: async ({ id }) =>
      under(id, await readdir(places.mediaFolder, { recursive: true })),
    async close() {
      await storage.close()
      await places.remove()
    },
  }
}
