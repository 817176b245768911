import { wrap } from 'comlink'
import type { Files } from '@/ports'
import { switches } from '../switches'
import FilesWorker from './files.worker?worker'

export function createFiles(): Files {
  const { makeFolder, list, size, read, append, remove, freeBytes } =
    wrap<Files>(new FilesWorker())
  return {
    makeFolder,
    list,
    size,
    read,
    append,
    remove,
    freeBytes: async () => (switches.getState().diskFull ? 0 : freeBytes()),
  }
}
