import { pushLibrary } from '../../bench/support/serverLibrary'
import { pull } from '../server/support/rows'
import { accountOf, reconnect } from '../support/sync'
import { expect, test } from '../support/fixtures'

const onServer = (account) =>
  expect.poll(async () => JSON.stringify(await pull(account)))

test('two browser profiles sync, and keep both texts of a conflict', async ({
  phone,
  otherPhone,
}) => {
  const name = await phone.logIn('free')
  const account = await accountOf(phone)
  await phone.set({ offline: true })
  await phone.type('The spare key is under the blue pot')
  await phone.save()
  await expect(phone.text(/^Offline · \d+ waiting$/)).toBeVisible()
  await phone.set({ offline: false })
  await expect(phone.text(/Offline/)).toBeHidden()

  await otherPhone.logIn('free', name)
  for (const each of [phone, otherPhone])
    await each
      .text(/spare key/)
      .first()
      .click()
  await otherPhone.set({ offline: true })
  await phone.field('Details').fill('Moved it to the shed')
  await onServer(account).toContain('Moved it to the shed')
  await otherPhone.field('Details').fill('Gave it to the neighbour')
  await otherPhone.set({ offline: false })
  await onServer(account).toContain('Gave it to the neighbour')

  await reconnect(phone)
  for (const each of [phone, otherPhone])
    await expect(each.field('Details')).toHaveValue('Gave it to the neighbour')
  const { changes } = await pull(account)
  expect(
    changes.filter(({ row }) => row.conflictOf).map(({ row }) => row.body)
  ).toEqual(['Moved it to the shed'])
  await phone.button('Back').click()
  await expect(phone.text(/spare key/)).toHaveCount(2)
})

test('a first sync shows its progress, and a failing server holds nothing up', async ({
  phone,
}) => {
  await phone.logIn()
  const account = await accountOf(phone)
  await phone.set({ offline: true })
  await pushLibrary(account, 600)

  await account.setFault({ mode: 'fail' })
  await phone.set({ offline: false })
  await phone.type('Water the ferns')
  await phone.save()
  await expect(phone.text('Can’t sync right now · 1 waiting')).toBeVisible()

  await account.setFault({ mode: 'delay', ms: 1500, path: '/sync/pull' })
  await reconnect(phone)
  await expect(phone.text(/^Syncing, \d+%$/)).toBeVisible()
  await expect(phone.text(/\D 0$/).first()).toBeVisible()
  await phone.button('Settings').click()
  await expect(phone.text(/Synced just now/)).toBeVisible()
})
