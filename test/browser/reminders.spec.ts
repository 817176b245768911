import { expect, test } from '../support/fixtures'
import {
  chooseReminder,
  draftReminder,
  notificationsOn,
} from '../support/notifications'
import { at, holdClock } from '../support/wallClock'

const IN_TWO_HOURS = { time: '12:00', reminder: '1 hour before' }

test.beforeEach(async ({ phone, page }) => {
  await holdClock(page, '10:00')
  await phone.logIn()
})

test('Acceptance 7: a reminder fires an hour before its deadline, unless the task is done first', async ({
  phone,
  page,
}) => {
  const { popup, read, times } = notificationsOn(page)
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
