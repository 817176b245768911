import { expect, test } from '../support/fixtures'
import {
  chooseReminder,
  draftReminder,
  notificationsOn,
} from '../support/notifications'
import { at, holdClock } from '../support/wallClock'

const IN_TWO_HOURS = { time: '12:00', reminder: '1 hour before' }

async function logInAtTen(phone) {
  await holdClock(phone.page, '10:00')
  return phone.logIn()
}

test('Acceptance 7: a reminder fires an hour before its deadline, unless the task is done first', async ({
  phone,
  page,
}) => {
  const { popup, read, times } = notificationsOn(page)
  await logInAtTen(phone)
  expect(await read('permission')).toBe('undetermined')
  for (const title of ['Call Dana', 'Post the parcel']) {
    await draftReminder(phone, title, IN_TWO_HOURS)
    await phone.save()
  }
  await expect
    .poll(() => times('scheduled'))
    .toEqual([at('11:00'), at('11:00')])

  await phone.button(/^Post the parcel/).click()
  await phone.checkbox('Completed').click()
  await phone.button('Back').click()
  await expect.poll(() => times('scheduled')).toEqual([at('11:00')])
  await holdClock(page, '10:59')
  expect(await read('shown')).toEqual([])

  await holdClock(page, '11:00')
  await expect(popup).toContainText('Call Dana Due today, 12:00')
  expect(await read('shown')).toHaveLength(1)
  await popup.getByText('Call Dana').tap()
  await expect(phone.field('Title')).toHaveValue('Call Dana')
})

test('a past time gets a note, a refusal a banner, and a tap opens the task on a cold start', async ({
  phone,
  page,
}) => {
  const { press, read, times } = notificationsOn(page)
  const banner = page.getByRole('alert')
  await logInAtTen(phone)
  await press('Block')
  await draftReminder(phone, 'Call Dana', {
    time: '10:30',
    reminder: '1 hour before',
  })
  await expect(phone.text(/\(today, 09:30\) has passed/)).toBeVisible()
  await phone.save()
  await phone.button(/^Call Dana/).click()
  await expect(phone.text(/has passed/)).toBeVisible()
  expect(await read('permission')).toBe('undetermined')

  await chooseReminder(phone, '10 minutes before')
  await expect(banner).toContainText('Notifications are off')
  await expect(phone.button('Deadline: Today, 10:30')).toBeVisible()
  expect(await read('scheduled')).toEqual([])

  await phone.button('Open settings').click()
  await phone.button('Granted').click()
  await phone.button('Inexact').click()
  await expect(banner).toContainText('may come late')
  await expect.poll(() => times('scheduled')).toEqual([at('10:20')])

  await phone.button('Fire now').click()
  await Promise.all([
    page.waitForEvent('load'),
    phone.button('Cold start').click(),
  ])
  await expect(phone.field('Title')).toHaveValue('Call Dana')
  await phone.button('Back').click()
  await expect(phone.heading('Capture')).toBeVisible()
})

test("Settings asks for permission, and a day's reminder follows a journey and a sign-out", async ({
  browser,
  baseURL,
  watch,
}) => {
  // A context that names its time zone cannot change it.
  const context = await browser.newContext({ baseURL, timezoneId: '' })
  const page = await context.newPage()
  const devtools = await context.newCDPSession(page)
  const travelTo = (timezoneId) =>
    devtools.send('Emulation.setTimezoneOverride', { timezoneId })
  const expectScheduled = (...times) =>
    expect
      .poll(() => notificationsOn(page).times('scheduled'))
      .toEqual(times.map(at))
  const phone = watch(page)
  await travelTo('Europe/London')
  const account = await logInAtTen(phone)

  await phone.button('Settings').click()
  await phone.button('Notifications Not asked yet').click()
  await expect(phone.button('Notifications Allowed')).toBeVisible()
  await phone.button('Back').click()
  await draftReminder(phone, 'Call Dana', {
    day: 'Tomorrow',
    reminder: '10 minutes before',
  })
  await expect(phone.text(/set for tomorrow, 08:50/)).toBeVisible()
  await chooseReminder(phone, '1 day before')
  await phone.save()
  await expectScheduled()

  // It is only 05:00 there, so 09:00 has yet to come.
  await travelTo('America/New_York')
  await holdClock(page, '10:01')
  await expectScheduled('14:00')

  await phone.button('Settings').click()
  await phone.button('Sign out').click()
  await page.getByRole('dialog').getByText('Sign out', { exact: true }).click()
  await expectScheduled()
  await phone.logIn('new', account)
  await expectScheduled('14:00')
  await context.close()
})
