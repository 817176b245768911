import { readdirSync } from 'node:fs'
import pg from 'pg'
import {
  addressOf,
  bearing,
  expireSignIn,
  freshName,
  openSetting,
  pendingNotifications,
  sheetButton,
  signInByMail,
  signOut,
  storedSignIn,
  tracesOnDevice,
} from '../support/account'
import { expect, test } from '../support/fixtures'

const REMINDER = 'Remind me to call the locksmith tomorrow at 3 pm'

/** The tables in which any row holds any of `words`. */
async function tracesInPostgres({ databaseUrl }, words) {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  try {
    const { rows: tables } = await client.query(
      "SELECT format('%I.%I', schemaname, relname) AS name FROM pg_stat_user_tables"
    )
    const traces = []
    for (const { name } of tables) {
      const { rowCount } = await client.query(
        `SELECT FROM ${name} whole WHERE whole::text LIKE ANY ($1) LIMIT 1`,
        [words.map((word) => `%${word}%`)]
      )
      if (rowCount) traces.push(name)
    }
    return traces
  } finally {
    await client.end()
  }
}

const mediaOf = ({ mediaFolder }, user) =>
  readdirSync(mediaFolder, { recursive: true }).filter((path) =>
    path.includes(user.id)
  )

test('signing out syncs, revokes the token and ends reminders, and a second account sees nothing of the first', async ({
  phone,
  page,
}) => {
  const first = await phone.logIn()
  const signIn = await storedSignIn(phone)
  await phone.type(REMINDER)
  await phone.save()
  await expect.poll(() => pendingNotifications(phone)).toHaveLength(1)
  await phone.type('A draft about the locksmith')
  await phone.button('Close').click()
  await openSetting(phone, 'Sign out')
  await expect(phone.text('All your changes are synced.')).toBeVisible()
  await sheetButton(phone, 'Sign out').click()
  await expect(phone.field('E-mail')).toHaveValue('')
  expect(await pendingNotifications(phone)).toEqual([])
  expect(
    (await page.request.get('/api/account', bearing(signIn))).status()
  ).toBe(401)

  await signInByMail(phone, freshName('ben'))
  await expect(phone.heading('Try saying')).toBeVisible()
  await expect(phone.text(/locksmith/)).toHaveCount(0)
  await phone.button('Settings').click()
  await signOut(phone)

  await signInByMail(phone, first)
  await expect(phone.text(/locksmith/)).toHaveCount(2)
  await expect.poll(() => pendingNotifications(phone)).toHaveLength(1)
})

test('"Remove from this phone" says what exists nowhere else, then leaves no trace', async ({
  phone,
}) => {
  await phone.logIn()
  const { user } = await storedSignIn(phone)
  await phone.set({ offline: true })
  await phone.say('The spare key is in the blue pot')
  await phone.save()
  await phone.set({ heard: '' })
  await phone.type('The blue pot is by the door')
  await phone.button('Close').click()
  await openSetting(phone, 'Sign out')
  await expect(phone.text(/changes? ha(s|ve) not synced/)).toBeVisible()
  await phone.button('Remove from this phone').click()
  await expect(phone.text(/nowhere else/)).toHaveText(
    /not synced\s+• The audio of 1 recording\s+• 1 unfinished draft/
  )
  expect(await tracesOnDevice(phone, ['blue pot'])).not.toEqual([])
  await phone.button('Remove and sign out').click()
  await expect(
    phone.text('Your data was removed from this phone.')
  ).toBeVisible()
  expect(
    await tracesOnDevice(phone, ['blue pot', user.id, user.email])
  ).toEqual([])
})

test('an expired sign-in never blocks the mic, and renewing it syncs what was said meanwhile', async ({
  phone,
  stack,
}) => {
  const name = await phone.logIn()
  const password = freshName('heron')
  await expireSignIn(phone)
  await expect(phone.text(/sign-in has expired/)).toBeVisible()
  await phone.say(`The wifi password is ${password}`)
  await phone.save()

  await phone.button('Sign in again').click()
  await phone.button('Close').click()
  await phone.button('Sign in again').click()
  await expect(phone.field('E-mail')).toHaveValue(addressOf(name))
  expect(await tracesInPostgres(stack, [password])).toEqual([])
  await signInByMail(phone, name)
  await expect(phone.mic).toBeVisible()
  await expect(phone.text(/sign-in has expired/)).toBeHidden()
  await expect.poll(() => tracesInPostgres(stack, [password])).not.toEqual([])
})

test('deleting the account leaves no content in PostgreSQL, the media folder or either device', async ({
  phone,
  otherPhone,
  stack,
}) => {
  const name = await phone.logIn('premium')
  const { user } = await storedSignIn(phone)
  const secret = freshName('otter').replace('.', '')
  const content = [secret, user.email]
  await phone.type(REMINDER.replace('locksmith', secret))
  await phone.save()
  await expect.poll(() => tracesInPostgres(stack, [secret])).not.toEqual([])
  await expect.poll(() => mediaOf(stack, user).length).toBeGreaterThan(2)
  await otherPhone.logIn('new', name)
  await expect(otherPhone.text(new RegExp(secret))).toBeVisible()
  await otherPhone.set({ offline: true })
  await openSetting(phone, 'Export data')
  await phone.button('Export').click()
  await phone.button('Done').click()

  await phone.button('Delete account').click()
  const word = phone.field('Type DELETE to confirm')
  await word.fill('delet')
  await word.press('Enter')
  await expect(phone.text('Type the word DELETE first.')).toBeVisible()
  await phone.set({ offline: true })
  await word.fill(' De lete ')
  await phone.button('Delete everything').click()
  await expect(
    phone.text(/can't reach the server, so nothing was erased/)
  ).toBeVisible()
  expect(await tracesOnDevice(phone, [secret])).not.toEqual([])
  expect(await pendingNotifications(phone)).not.toEqual([])

  await phone.set({ offline: false })
  await phone.button('Delete everything').click()
  for (const device of [phone, otherPhone]) {
    await device.set({ offline: false })
    await expect(device.text(/Your account was deleted/)).toBeVisible()
    expect(await tracesOnDevice(device, [...content, user.id, '.zip'])).toEqual(
      []
    )
    expect(await pendingNotifications(device)).toEqual([])
  }
  expect(await tracesInPostgres(stack, content)).toEqual([])
  await expect.poll(() => mediaOf(stack, user)).toEqual([])
})
