import { constants, createWriteStream } from 'node:fs'
import { access, mkdir, open, rename, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import type { MediaStore } from '../ports'

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 }
const unfinished = (path: string) => `${path}.part`

export async function openMediaFolder(folder: string): Promise<MediaStore> {
  await mkdir(folder, PRIVATE_FOLDER)
  return {
    async write(name, content) {
      const path = join(folder, name)
      await mkdir(dirname(path), PRIVATE_FOLDER)
      // Opened first, so that the file cannot appear after a failure was cleaned up.
      const fd = await open(unfinished(path), 'w', 0o600)
      await pipeline(content, createWriteStream('', { fd, flush: true }))
      await rename(unfinished(path), path)
    },
    async read(name) {
      try {
        return (await open(join(folder, name))).createReadStream()
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null
        throw error
      }
    },
    async remove(name) {
      const path = join(folder, name)
      await rm(unfinished(path), { force: true })
      await rm(path, { force: true, recursive: true })
    },
    check: () => access(folder, constants.W_OK),
  }
}
