import { DAY } from '@voice-do-diary/core/time'
import { expect, test } from 'vitest'
import {
  readCommand,
  runCommand,
} from '../../../src/backend/src/app/operatorCommands'
import { made, pull, push } from '../support/rows'
import { newAddress, testServer } from '../support/testServer'

export function accountContract(storage) {
  const operate = (...words) => runCommand(storage.stores, readCommand(words))

  test('a receipt grants premium and never shortens it', async () => {
    const { signUp, clock } = testServer(storage)
    const ana = await signUp()
    const submit = async (receipt) =>
      (await ana.call('POST', '/account/receipt', { receipt })).body
    const premium = { isPremium: true, premiumExpiresAt: clock.time + 30 * DAY }
    expect((await submit('forged')).error).toBe('receipt_invalid')
    expect(
      await submit(`fake-receipt:${premium.premiumExpiresAt}`)
    ).toMatchObject(premium)
    expect(await submit(`fake-receipt:${clock.time}`)).toMatchObject(premium)
  })

  test('an operator grants and revokes premium, and changes the epoch', async () => {
    const ana = await testServer(storage).signUp()
    const account = async () => (await ana.call('GET', '/account')).body
    await operate('grant-premium', ana.email.toUpperCase(), '2027-12-31')
    expect(await account()).toMatchObject({
      isPremium: true,
      premiumExpiresAt: Date.UTC(2028, 0),
    })
    await operate('grant-premium', ana.email)
    expect(await account()).toMatchObject({
      isPremium: true,
      premiumExpiresAt: null,
    })
    await operate('revoke-premium', ana.email)
    expect((await account()).isPremium).toBe(false)
    await expect(operate('grant-premium', newAddress())).rejects.toThrow(
      'Nobody'
    )
    expect(() => operate('grant-premium', ana.email, 'soon')).toThrow('Usage')

    const { epoch } = await pull(ana)
    await operate('change-epoch')
    expect((await pull(ana)).epoch).not.toBe(epoch)
  })

  test("deleting answers every token with that, beats pushes in flight, and spares others' rows", async () => {
    const { signUp } = testServer(storage)
    const ana = await signUp()
    const [tablet, ben] = [await signUp(ana), await signUp()]
    await push(ben, made('entries'))
    const pushes = () => [1, 2, 3].map(() => push(tablet, made('entries')))
    await Promise.all([
      ...pushes(),
      ana.call('DELETE', '/account'),
      ...pushes(),
    ])

    expect((await pull(tablet)).error).toBe('account_deleted')
    expect((await pull(ben)).changes).toHaveLength(1)
    const again = await signUp(ana)
    expect(again.id).not.toBe(ana.id)
    expect((await pull(again)).changes).toEqual([])
    expect((await pull(ana)).error).toBe('account_deleted')
  })
}
