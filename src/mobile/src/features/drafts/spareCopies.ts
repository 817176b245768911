import { Mutex } from 'async-mutex'
import { strFromU8, strToU8 } from 'fflate'
import type { Files } from '@/ports'

/**
 * Files for the drafts that the database would not take, so that a kill leaves
 * no audio without its draft. The folder is nearly always missing or empty.
 */
export function createSpareCopies(files: Files, audioFolder: string) {
  const folder = `${audioFolder}/drafts`
  const held = new Set<string>()
  const turns = new Mutex()
  return {
    put: (id: string, json: string) =>
      turns.runExclusive(async () => {
        held.add(id)
        await files.makeFolder(folder)
        await files.remove(`${folder}/${id}`)
        await files.append(`${folder}/${id}`, strToU8(json))
      }),
    drop: (id: string) =>
      turns.runExclusive(async () => {
        if (held.has(id)) await files.remove(`${folder}/${id}`)
        held.delete(id)
      }),
    list: () => files.list(folder),
    async read(id: string) {
      held.add(id)
      return strFromU8(await files.read(`${folder}/${id}`))
    },
  }
}
