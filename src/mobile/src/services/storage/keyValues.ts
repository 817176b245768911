import type { AsyncStorage } from '@react-native-async-storage/async-storage'
import type * as Keychain from 'react-native-keychain'
import type { KeyValueStore } from '@/ports'

export const createFlags = (storage: AsyncStorage): KeyValueStore => ({
  get: (key) => storage.getItem(key),
  set: (key, value) => storage.setItem(key, value),
  remove: (key) => storage.removeItem(key),
})

export const createSecrets = (keychain: typeof Keychain): KeyValueStore => ({
  async get(service) {
    const stored = await keychain.getGenericPassword({ service })
    return stored ? stored.password : null
  },
  async set(service, value) {
    const stored = await keychain.setGenericPassword(service, value, {
      service,
      // Uploads carry on behind the lock screen, and the token never leaves this phone.
      accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    })
    if (!stored) throw new Error('The keychain did not store the item')
  },
  async remove(service) {
    await keychain.resetGenericPassword({ service })
  },
})
