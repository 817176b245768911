import { existsSync, mkdtempSync } from 'node:fs'
import * as disk from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished } from 'vitest'

/** react-native-fs, on a real folder and the real network. */
export function fsDouble(os = 'android') {
  const root = mkdtempSync(join(tmpdir(), 'phone files '))
  onTestFinished(() => disk.rm(root, { recursive: true }))
  const jobs = []
  const withoutCode = (work) =>
    work.catch(({ message }) => Promise.reject(new Error(message)))

  async function download({ fromUrl, toFile, headers, resumable }, signal) {
    const response = await fetch(fromUrl, { headers, signal })
    try {
      // Android writes as bytes arrive, so a failure leaves part of a file.
      if (response.ok) await disk.writeFile(toFile, response.body)
    } catch (error) {
      if (os === 'android') throw error
      resumable?.()
      await new Promise(() => {})
    }
    return { statusCode: response.status }
  }

  const fs = {
    notBackedUp: [],
    DocumentDirectoryPath: join(root, 'Documents'),
    CachesDirectoryPath: join(root, 'Caches'),
    async mkdir(path, options) {
      await disk.mkdir(path, { recursive: true })
      if (options?.NSURLIsExcludedFromBackupKey) fs.notBackedUp.push(path)
    },
    exists: async (path) => existsSync(path),
    readdir: (path) => withoutCode(disk.readdir(path)),
    stat: (path) => withoutCode(disk.stat(path)),
    unlink: (path) => withoutCode(disk.rm(path, { recursive: true })),
    readFile: (path, encoding = 'utf8') => disk.readFile(path, encoding),
    appendFile: disk.appendFile,
    async moveFile(from, to) {
      if (os === 'ios' && existsSync(to)) throw new Error('File exists')
      await disk.rename(from, to)
    },
    getFSInfo: async () => ({ totalSpace: 9000, freeSpace: 4000 }),
    downloadFile(options) {
      const job = new AbortController()
      return { jobId: jobs.push(job), promise: download(options, job.signal) }
    },
    stopDownload: (jobId) => jobs[jobId - 1].abort(),
  }
  return fs
}
