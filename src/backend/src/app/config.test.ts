import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { readConfig, serverConfigSchema, settingsFrom } from './config'

const settingsWith = (settings) =>
  settingsFrom(
    readConfig(serverConfigSchema, {
      DATABASE_URL: 'postgres://localhost/diary',
      SMTP_URL: 'smtp://localhost',
      MAIL_FROM: 'hello@localhost',
      SECRET_KEY: 'k'.repeat(32),
      MEDIA_FOLDER: 'media',
      ...settings,
    })
  )

test('by default trusts no proxy and offers no passkeys', () => {
  expect(settingsWith({ PASSKEY_DOMAIN: '' })).toMatchObject({
    trustedProxies: [],
    relyingParty: null,
  })
})

test('reads lists, and refuses half of the Android settings', () => {
  expect(
    settingsWith({
      TRUSTED_PROXIES: '192.0.2.0/24, ::1',
      PASSKEY_DOMAIN: 'Diary.example',
    })
  ).toMatchObject({
    trustedProxies: ['192.0.2.0/24', '::1'],
    relyingParty: { webOrigin: 'https://diary.example' },
  })
  expect(() => settingsWith({ ANDROID_PACKAGE: 'example.diary' })).toThrow(
    'together'
  )
  expect(() => settingsWith({ TRUSTED_PROXIES: 'true' })).toThrow(
    'TRUSTED_PROXIES'
  )
})

test('reads a secret from a file', () => {
  const folder = mkdtempSync(join(tmpdir(), 'voice-do-diary-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const file = join(folder, 'key')
  writeFileSync(file, `${'f'.repeat(32)}\n`)
  expect(settingsWith({ SECRET_KEY_FILE: file }).secret).toBe('f'.repeat(32))
})

test.each(['.env.example', 'docs/server.md'])(
  '%s names every setting',
  (file) => {
    const text = readFileSync(file, 'utf8')
    expect(
      Object.keys(serverConfigSchema.shape).filter(
        (name) => !text.includes(name)
      )
    ).toEqual([])
  }
)
