import { Mutex } from 'async-mutex'
import { expose } from 'comlink'
import type { Files } from '@/ports'
import { fileAt, folderAt, locate } from './privateFolder'

// A file takes one writer at a time, and only a worker can append in place.
const writer = new Mutex()

const ifMissing =
  <T>(value: T) =>
  (error: DOMException) => {
    if (error.name === 'NotFoundError') return value
    throw error
  }

const files: Files = {
  makeFolder: async (path) => void (await folderAt(path.split('/'), true)),
  list: (path) =>
    folderAt(path.split('/')).then(
      (folder) => Array.fromAsync(folder.keys()),
      ifMissing([])
    ),
  size: (path) => fileAt(path).then(({ size }) => size, ifMissing(null)),
  read: async (path) =>
    new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  append: (path, bytes) =>
    writer.runExclusive(async () => {
      const { folder, name } = await locate(path)
      const handle = await folder.getFileHandle(name, { create: true })
      const file = await handle.createSyncAccessHandle()
      try {
        file.write(bytes, { at: file.getSize() })
      } finally {
        file.close()
      }
    }),
  remove: (path) =>
    writer.runExclusive(() =>
      locate(path)
        .then(({ folder, name }) =>
          folder.removeEntry(name, { recursive: true })
        )
        .catch(ifMissing(undefined))
    ),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate()
    return quota - usage
  },
}

expose(files)
