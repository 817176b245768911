import { fromByteArray, toByteArray } from 'base64-js'
import type RNFS from 'react-native-fs'
import type { Files } from '@/ports'

export interface PhoneFiles extends Files {
  /** The absolute path, which holds only until the app is next updated. */
  locate(path: string): string
  uriOf(path: string): string
}

export function createFiles(fs: typeof RNFS): PhoneFiles {
  function locate(path: string) {
    const temporary = `${path}/`.startsWith('cache/')
    return `${temporary ? fs.CachesDirectoryPath : fs.DocumentDirectoryPath}/${path}`
  }
  // Android reports a missing file with no error code, so that takes its own question.
  const exists = (path: string) => fs.exists(locate(path))

  return {
    locate,
    uriOf: (path) => encodeURI(`file://${locate(path)}`),
    makeFolder: (path) =>
      fs.mkdir(locate(path), { NSURLIsExcludedFromBackupKey: true }),
    list: async (path) =>
      (await exists(path)) ? fs.readdir(locate(path)) : [],
    size: async (path) =>
      (await exists(path)) ? (await fs.stat(locate(path))).size : null,
    async read(path) {
      const encoded = await fs.readFile(locate(path), 'base64')
      return toByteArray(encoded) as Uint8Array<ArrayBuffer>
    },
    append: (path, bytes) =>
      fs.appendFile(locate(path), fromByteArray(bytes), 'base64'),
    remove: (path) =>
      fs.unlink(locate(path)).catch(async (error: unknown) => {
        if (await exists(path)) throw error
      }),
    freeBytes: async () => (await fs.getFSInfo()).freeSpace,
  }
}
