import { expect, it, vi } from 'vitest'
import { createFlags, createSecrets } from './keyValues'

function keychainDouble(items = new Map()) {
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device' },
    setGenericPassword: vi.fn(async (username, password, { service }) => {
      items.set(service, { username, password })
      return { service }
    }),
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    resetGenericPassword: async ({ service }) => items.delete(service),
  }
}

const asyncStorageDouble = (items = new Map()) => ({
  getItem: async (key) => items.get(key) ?? null,
  setItem: async (key, value) => void items.set(key, value),
  removeItem: async (key) => void items.delete(key),
})

it.each([
  ['secrets', createSecrets(keychainDouble())],
  ['flags', createFlags(asyncStorageDouble())],
])('keeps %s apart by key', async (_, store) => {
  await store.set('a', '1')
  await store.set('b', '2')
  await store.remove('a')
  expect([await store.get('a'), await store.get('b')]).toEqual([null, '2'])
})

it('keeps secrets on this device, and says when one was not stored', async () => {
  const keychain = keychainDouble()
  keychain.setGenericPassword.mockResolvedValue(false)
  await expect(createSecrets(keychain).set('a', '1')).rejects.toThrow(
    'keychain'
  )
  expect(keychain.setGenericPassword.mock.lastCall[2].accessible).toBe(
    'this device'
  )
})
