import { describe, expect, it } from 'vitest'
import { permissionsDouble } from '../../../../../test/doubles/permissions'
import { memoryStore } from '../../../../../test/fakes/memoryStorage'
import { createPermissions } from './permissions'

function setUp(os, refusing) {
  const system = permissionsDouble(os, refusing)
  const { permissions, notificationAccess } = createPermissions(system, {
    os,
    flags: memoryStore(),
    whilePrompting: (prompt) => prompt(),
  })
  return { ...permissions, ...notificationAccess, answers: system.answers }
}

describe.each(['android', 'ios'])('on %s', (os) => {
  it.each([
    ['mic', 'microphone', 'requestMicrophone'],
    ['alerts', 'permission', 'requestPermission'],
  ])(
    'tells unasked, refused and allowed %s apart',
    async (name, state, ask) => {
      const phone = setUp(os, [name])
      expect(await phone[state]()).toBe('undetermined')
      expect(await phone[ask]()).toBe('denied')
      expect(await phone[state]()).toBe('denied')
      expect([...phone.answers.keys()]).toEqual([name])

      phone.answers.set(name, 'granted').set('speech', 'granted')
      expect(await phone[state]()).toBe('granted')
    }
  )

  it('is late only where exact alarms are withheld', async () => {
    expect(await setUp(os).isPunctual()).toBe(true)
    expect(await setUp(os, ['alarms']).isPunctual()).toBe(os === 'ios')
  })
})

it('asks iOS about speech even if the mic was allowed first, and records without it', async () => {
  const phone = setUp('ios', ['speech'])
  phone.answers.set('mic', 'granted')
  expect(await phone.microphone()).toBe('undetermined')
  expect(await phone.requestMicrophone()).toBe('granted')
  expect(phone.answers.get('speech')).toBe('blocked')
  expect(await phone.microphone()).toBe('granted')
})
