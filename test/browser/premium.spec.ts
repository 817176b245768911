import { expect, test } from '../support/fixtures'
import { useUpRecordings } from '../support/usedRecordings'

const storeWill = (page, outcome) =>
  page.evaluate(
    (next) => window.preview.billing.outcome.setState(next, true),
    outcome
  )

test('Acceptance 11: with 20 recordings this month, starting a 21st opens the paywall', async ({
  phone,
  page,
}) => {
  await phone.logIn()
  await useUpRecordings(phone, 19)
  await phone.say('Not worth keeping')
  await phone.button('Discard').click()
  await expect(phone.text('1 free recording left this month')).toBeVisible()
  await phone.say('Call Dana')
  await phone.save()
  await expect(phone.text(/^No free recordings until 1 /)).toBeVisible()

  await phone.mic.tap()
  await expect(
    phone.text(/used this month's 20 free recordings. They renew on 1 /)
  ).toBeVisible()
  expect(
    await page.evaluate(
      () => performance.getEntriesByName('recorder start').length
    )
  ).toBe(2)
  await expect(phone.radio(/^Yearly/)).toBeChecked()
  await phone.button('Type instead').click()
  await phone.field('Your words').fill('Book the dentist')
  await phone.save()
  await expect(phone.button(/^Book the dentist/)).toBeVisible()

  const today = new Date()
  await page.clock.setSystemTime(
    new Date(today.getFullYear(), today.getMonth() + 2, 2)
  )
  await phone.mic.tap()
  await expect(phone.button('Stop')).toBeVisible()
})

test('a tap that opens the paywall presses nothing on it', async ({
  phone,
  page,
}) => {
  await phone.logIn()
  await useUpRecordings(phone, 20)
  await phone.openTab('Notes')
  await phone.mic.tap()
  await expect(phone.button('Buy')).toBeEnabled()
  expect(
    await page.evaluate(() => window.preview.billing.getStatus())
  ).toMatchObject({ isPremium: false })
})

test('a cancelled or failed purchase changes nothing, and a slow one still arrives', async ({
  phone,
  page,
}) => {
  await phone.logIn()
  await phone.button('Settings').click()
  await phone.button('Restore purchases').click()
  await expect(phone.toast).toContainText('no active purchase')
  for (const [outcome, message] of [
    ['cancel', 'Purchase cancelled'],
    ['failure', 'nothing has changed'],
  ]) {
    await storeWill(page, outcome)
    await phone.button('Upgrade').click()
    await phone.button('Buy').click()
    await expect(phone.toast).toContainText(message)
    await phone.button('Close').click()
    await expect(phone.text('Free plan')).toBeVisible()
  }
  await storeWill(page, 'slow')
  await phone.button('Upgrade').click()
  await phone.button('Buy').click()
  await expect(phone.button('Buy')).toBeDisabled()
  await expect(phone.text(/^Active until/)).toBeVisible()
})

test('a purchase backs up earlier audio, works offline and reaches a second phone', async ({
  phone,
  otherPhone,
}) => {
  const account = await phone.logIn('free')
  await phone.button('Settings').click()
  await phone.button('Upgrade').click()
  await phone.radio(/^Monthly/).click()
  await phone.button('Buy').click()
  await expect(phone.toast).toContainText('Premium is on')
  await phone.button('Back').click()
  await phone.button(/^Podcast idea/).click()
  await expect(phone.text('Uploaded')).toBeVisible()

  await phone.set({ offline: true })
  await phone.restart()
  await otherPhone.logIn('new', account)
  for (const device of [phone, otherPhone]) {
    await device.button('Settings').click()
    await expect(device.text(/^Active until/)).toBeVisible()
  }
})
