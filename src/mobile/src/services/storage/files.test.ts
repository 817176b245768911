import { expect, it } from 'vitest'
import { fsDouble } from '../../../../../test/doubles/fs'
import { createFiles } from './files'

it('keeps every byte, outside backups, until its folder is removed', async () => {
  const fs = fsDouble()
  const files = createFiles(fs)
  const bytes = Uint8Array.from({ length: 256 }, (_, byte) => byte)
  await files.makeFolder('audio/ana')
  await files.append('audio/ana/a.wav', bytes.subarray(0, 100))
  await files.append('audio/ana/a.wav', bytes.subarray(100))

  expect(await files.read('audio/ana/a.wav')).toEqual(bytes)
  expect(await files.size('audio/ana/a.wav')).toBe(256)
  expect(await files.list('audio/ana')).toEqual(['a.wav'])
  expect(await files.freeBytes()).toBe(4000)
  expect(fs.notBackedUp).toEqual([`${fs.DocumentDirectoryPath}/audio/ana`])

  await files.remove('audio')
  await files.remove('audio')
  expect(await files.list('audio/ana')).toEqual([])
  expect(await files.size('audio/ana/a.wav')).toBeNull()
})

it('puts only cache/ in the folder that the system may empty', () => {
  const fs = fsDouble()
  const isTemporary = (path) =>
    createFiles(fs).locate(path).startsWith(`${fs.CachesDirectoryPath}/`)
  expect(['cache', 'cache/a.zip', 'cached/a'].map(isTemporary)).toEqual([
    true,
    true,
    false,
  ])
})

it('reports a file that could not be removed', async () => {
  const unlink = () => Promise.reject(new Error('Not permitted'))
  const files = createFiles({ ...fsDouble(), unlink })
  await files.makeFolder('audio')
  await expect(files.remove('audio')).rejects.toThrow('Not permitted')
})
