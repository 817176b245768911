import { TABLE_NAMES } from '@voice-do-diary/core/model'
import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'
import {
  openSetting,
  signOut,
  stallDisk,
  storedSignIn,
} from '../support/account'
import { expect, test } from '../support/fixtures'

const DOCUMENTS = {
  task: 'tasks.md',
  note: 'notes.md',
  diary: 'diary.md',
  dream: 'dreams.md',
}

const digestOnDevice = (page, path) =>
  page.evaluate(async (file) => {
    const bytes = await window.preview.services.files.read(file)
    return [...new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))]
  }, path)

const exportsOnDevice = (page) =>
  page.evaluate(() => window.preview.services.files.list('cache/export'))

test('an offline export opens with unzip, holds every row and file, and is gone after sign-out', async ({
  phone,
  page,
}, info) => {
  await phone.logIn('free')
  await phone.set({ offline: true })
  await phone.say('half a thought')
  await phone.button('Close').click()
  await openSetting(phone, 'Export data')
  const shared = page.waitForEvent('download')
  await phone.button('Export').click()
  const zip = await shared
  expect(zip.suggestedFilename()).toMatch(/^voice-do-diary-[\d-]+\.zip$/)
  await expect(phone.text(/^Ready/)).toBeVisible()

  // unzip checks each file's CRC, and fails on any that is wrong.
  execFileSync('unzip', ['-q', await zip.path(), '-d', info.outputPath()])
  const unzipped = (name) => readFileSync(info.outputPath(name))
  const data = JSON.parse(unzipped('data.json'))
  const { user } = await storedSignIn(phone)
  const stored = (table) =>
    page.evaluate(
      (query) => window.preview.sqlHost.query(...query),
      [`account-${user.id}.db`, `SELECT * FROM ${table}`]
    )
  const ids = (rows) => rows.map(({ id }) => id).sort()
  for (const table of TABLE_NAMES)
    expect(ids(data[table]), table).toEqual(ids(await stored(table)))
  expect(data.entries.length).toBeGreaterThan(10)
  for (const { id, kind, title, body } of await stored('entries')) {
    expect(data.entries).toContainEqual(
      expect.objectContaining({ id, title, body })
    )
    expect(String(unzipped(DOCUMENTS[kind]))).toContain(`### ${title}\n`)
  }

  const audioFiles = await stored('audioFiles')
  expect(audioFiles.length).toBeGreaterThan(5)
  for (const { recordingId, localPath } of audioFiles) {
    const { file } = data.recordings.find(({ id }) => id === recordingId)
    expect([...createHash('sha256').update(unzipped(file)).digest()]).toEqual(
      await digestOnDevice(page, localPath)
    )
  }
  expect(String(unzipped('drafts.md'))).toMatch(/half a thought/i)
  expect(unzipped(data.drafts[0].audio.file).length).toBeGreaterThan(1000)
  expect(readdirSync(info.outputPath('audio'))).toHaveLength(
    audioFiles.length + 1
  )

  await phone.button('Done').click()
  expect(await exportsOnDevice(page)).toHaveLength(1)
  await signOut(phone)
  expect(await exportsOnDevice(page)).toEqual([])
})

test('a full phone refuses the export, and a cancelled one shares and leaves nothing', async ({
  phone,
  page,
}) => {
  const downloads = []
  page.on('download', (download) => downloads.push(download))
  await phone.logIn('free')
  await phone.set({ diskFull: true })
  await openSetting(phone, 'Export data')
  await phone.button('Export').click()
  await expect(phone.text(/isn't room.*Free up \d+\sMB/)).toBeVisible()

  await phone.set({ diskFull: false })
  const resume = await stallDisk(phone)
  await phone.button('Try again').click()
  await expect(phone.text(/^Exporting… [1-9]\d?%/)).toBeVisible()
  await expect.poll(() => exportsOnDevice(page)).toHaveLength(1)
  await phone.button('Cancel').click()
  await resume()
  await expect.poll(() => exportsOnDevice(page)).toEqual([])
  expect(downloads).toEqual([])
})
