import { describe, expect, it, vi } from 'vitest'
import { createStore } from 'zustand'
import { createFiles } from '../storage/files'
import { createHaptics, createKeepAwake } from './feedback'
import { createForeground } from './foreground'
import { createPasskeys } from './passkeys'
import { createLocale, createTextScale } from './preferences'
import { createShare } from './share'

it('stays in the foreground under a prompt, unless the user left meanwhile', async () => {
  const appState = { currentState: 'active', addEventListener: vi.fn() }
  const { foreground, whilePrompting } = createForeground(appState)
  const seen = []
  foreground.subscribe((inFront) => seen.push(inFront))
  async function enter(...states) {
    for (appState.currentState of states)
      appState.addEventListener.mock.lastCall[1]()
  }

  await enter('inactive', 'active')
  await whilePrompting(() => enter('background', 'active'))
  expect(seen).toEqual([])
  await whilePrompting(() => enter('background'))
  await enter('active', 'background')
  expect(seen).toEqual([false, true, false])
})

it('keeps the screen on until the last holder lets go', () => {
  let awake = false
  const { hold } = createKeepAwake({
    activateKeepAwake: () => (awake = true),
    deactivateKeepAwake: () => (awake = false),
  })
  const [first, second] = [hold(), hold()]
  first()
  first()
  expect(awake).toBe(true)
  second()
  expect(awake).toBe(false)
})

it('plays cues as impacts and notifications', () => {
  const trigger = vi.fn()
  for (const cue of ['medium', 'success']) createHaptics({ trigger }).play(cue)
  expect(trigger.mock.calls).toEqual([
    ['impactMedium'],
    ['notificationSuccess'],
  ])
})

it('follows the text size as it changes', () => {
  const dimensions = {
    get: () => ({ fontScale: 1 }),
    addEventListener: vi.fn(),
  }
  const scale = createTextScale(dimensions)
  dimensions.addEventListener.mock.lastCall[1]({ window: { fontScale: 1.5 } })
  expect(scale.getState()).toBe(1.5)
})

it('moves dates to a new time zone when it is read, and before the app hears of a return', () => {
  let phoneZone = 'Europe/Dublin'
  let dateZone = phoneZone
  const foreground = createStore(() => false)
  const locale = createLocale(
    {
      getLocales: () => [{ languageTag: 'en-IE' }, { languageTag: 'fr-FR' }],
      uses24HourClock: () => true,
      getTimeZone: () => phoneZone,
    },
    { reset: () => (dateZone = phoneZone) },
    foreground
  )
  expect(locale.tag).toBe('en-IE')

  phoneZone = 'Asia/Tokyo'
  expect([locale.timeZone(), dateZone]).toEqual(['Asia/Tokyo', 'Asia/Tokyo'])

  const seen = []
  foreground.subscribe(() => seen.push(dateZone))
  phoneZone = 'America/Lima'
  foreground.setState(true)
  expect(seen).toEqual(['America/Lima'])
})

it('shares a file, and takes a closed sheet calmly', async () => {
  const open = vi.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share')
  })
  const files = createFiles({ CachesDirectoryPath: '/Caches' })
  await createShare({ open }, files).file(
    'cache/My diary.zip',
    'application/zip'
  )
  expect(open.mock.lastCall[0]).toMatchObject({
    url: 'file:///Caches/cache/My%20diary.zip',
    type: 'application/zip',
  })
})

describe('passkeys', () => {
  const refusing = (error) => () => Promise.reject({ error, message: '' })
  const passkeys = (library, domain = 'example.com') =>
    createPasskeys({ isSupported: () => true, ...library }, domain)

  it('need both a domain and a system that has them', () => {
    expect(passkeys({}).isSupported()).toBe(true)
    expect(passkeys({}, '').isSupported()).toBe(false)
    expect(passkeys({ isSupported: () => false }).isSupported()).toBe(false)
  })

  it('give whole WebAuthn JSON', async () => {
    const get = async ({ challenge }) => ({ id: 'k', response: { challenge } })
    expect(await passkeys({ get }).get({ challenge: 'c' })).toEqual({
      id: 'k',
      rawId: 'k',
      type: 'public-key',
      clientExtensionResults: {},
      response: { challenge: 'c' },
    })
  })

  it('tell a closed prompt from a failure', async () => {
    const { create, get } = passkeys({
      create: refusing('UserCancelled'),
      get: refusing('BadConfiguration'),
    })
    expect(await create({})).toBe('cancelled')
    await expect(get({})).rejects.toThrow('BadConfiguration')
  })
})
