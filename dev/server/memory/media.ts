import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import type { MediaStore } from '../../../src/backend/src/ports'

export function memoryMedia(files = new Map<string, Buffer>()): MediaStore {
  return {
    async write(name, content) {
      files.set(name, await buffer(content))
    },
    async read(name) {
      const content = files.get(name)
      return content ? Readable.from(content) : null
    },
    async remove(name) {
      for (const file of files.keys())
        if (`${file}/`.startsWith(`${name}/`)) files.delete(file)
    },
    async check() {},
  }
}
