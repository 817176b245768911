import { afterAll, beforeAll, describe } from 'vitest'
import { accountContract } from './contract/account'
import { carelessContract } from './contract/careless'
import { emailContract } from './contract/email'
import { guardContract } from './contract/guards'
import { mediaContract } from './contract/media'
import { passkeyContract } from './contract/passkeys'
import { syncContract } from './contract/sync'
import { openTestStorage, STORAGE_KINDS } from './support/storage'

describe.each(STORAGE_KINDS)('on %s', (kind) => {
  const storage = {}
  beforeAll(
    async () => void Object.assign(storage, await openTestStorage(kind))
  )
  afterAll(() => storage.close())

  describe('e-mail sign-in', () => emailContract(storage))
  describe('passkeys', () => passkeyContract(storage))
  describe('sync', () => syncContract(storage))
  describe('media', () => mediaContract(storage))
  describe('account', () => accountContract(storage))
  describe('every route', () => guardContract(storage))
  describe('a careless client', () => carelessContract(storage))
})
