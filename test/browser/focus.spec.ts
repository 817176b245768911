import { expect, test } from '../support/fixtures'
import { notificationsOn } from '../support/notifications'
import { at, holdClock } from '../support/wallClock'

test.beforeEach(({ page }) => holdClock(page, '10:00'))

const face = (page) => page.getByRole('timer')

/** The share of the ring that is still drawn. */
async function arc(page) {
  const dashes = await face(page)
    .locator('circle[stroke-dasharray]')
    .getAttribute('stroke-dasharray')
  const [drawn, whole] = dashes.split(/[ ,]+/).map(Number)
  return drawn / whole
}

const setLocked = (page, locked) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }, locked)

test('Acceptance 10: four completed work phases earn a 15-minute long break', async ({
  phone,
  page,
}) => {
  await phone.logIn()
  await phone.button('Focus').tap()
  for (const hour of [10, 11, 12]) {
    await phone.button('Start').tap()
    await phone.button('Pause').waitFor()
    await holdClock(page, `${hour}:25`)
    await expect(face(page)).toHaveText(/^Short break5:00/)
    await holdClock(page, `${hour + 1}:00`)
  }
  await expect(face(page)).toHaveText('Work25:00Long break next')
  await phone.button('Start').tap()
  await phone.button('Pause').waitFor()
  await holdClock(page, '13:25')
  await expect(face(page)).toHaveText(/^Long break15:00/)
  await expect(phone.text('4 sessions today')).toBeVisible()
})

test('started at 10:00, it keeps time through a locked phone and a killed app', async ({
  phone,
  page,
}) => {
  const { press, read, times } = notificationsOn(page)
  await phone.logIn()
  await phone.button('Focus').click()
  await phone.button('Start').click()
  await expect
    .poll(() => times('scheduled'))
    .toEqual([at('10:25'), at('10:30')])

  await setLocked(page, true)
  await holdClock(page, '10:18')
  await setLocked(page, false)
  await expect(face(page)).toHaveText(/^Work7:00/)
  expect(await arc(page)).toBeCloseTo(7 / 25, 3)
  await phone.button('Back').click()
  for (const tab of ['Tasks', 'Matrix', 'Notes', 'Journal', 'Capture']) {
    await phone.openTab(tab)
    await expect(phone.button('Focus: Work, 7:00 left')).toContainText('7:00')
  }

  await page.goto('about:blank')
  await holdClock(page, '10:27')
  await page.goto('/')
  await phone.mic.waitFor()
  expect(await read('shown')).toMatchObject([
    { fireAt: at('10:25'), body: 'Your 5-minute break has begun.' },
  ])
  await press('Tap')
  await expect(face(page)).toHaveText(/^Short break3:00/)
  await expect(phone.text('1 session today')).toBeVisible()

  await holdClock(page, '13:00')
  await expect(phone.button('Start')).toBeVisible()
  await expect(phone.text('1 session today')).toBeVisible()
})

test('pausing and skipping work by keyboard, and the screen stays awake only while it is watched', async ({
  phone,
  page,
}) => {
  const { times } = notificationsOn(page)
  await phone.logIn()
  await page.evaluate(() => {
    window.locks = 0
    navigator.wakeLock.request = async () => {
      window.locks++
      return { release: () => window.locks-- }
    }
  })
  const expectAwake = (count) =>
    expect.poll(() => page.evaluate(() => window.locks)).toBe(count)

  await phone.button('Focus').press('Enter')
  await expect(phone.button('Skip')).toBeDisabled()
  await expectAwake(0)
  await phone.button('Start').press('Enter')
  await expectAwake(1)
  await holdClock(page, '10:10')
  await page.keyboard.press('Space')
  await expectAwake(0)
  await expect.poll(() => times('scheduled')).toEqual([])
  await holdClock(page, '11:00')
  await expect(face(page)).toHaveText('Work15:00Paused')
  await page.keyboard.press('Enter')
  await expectAwake(1)

  await page.keyboard.press('Tab')
  await page.keyboard.press('Enter')
  await expect(face(page)).toHaveText(/^Short break5:00/)
  await expect(phone.text('No sessions yet today')).toBeVisible()
  await phone.button('Undo').press('Enter')
  await expect(face(page)).toHaveText(/^Work15:00/)
  await expect
    .poll(() => times('scheduled'))
    .toEqual([at('11:15'), at('11:20')])

  await setLocked(page, true)
  await expectAwake(0)
  await setLocked(page, false)
  await expectAwake(1)
  await phone.button('Back').press('Enter')
  await expectAwake(0)
})

test('a task is linked from its detail or by search, and ticked without stopping the timer', async ({
  phone,
  page,
}) => {
  await phone.logIn('free')
  await phone.button(/^Send the budget draft/).click()
  await phone.button('Focus').click()
  await phone.button('Start').click()
  await phone.button('Working on Send the budget draft to Priya').click()
  await page.getByRole('searchbox').fill(' DENTIST book')
  await expect(phone.button(/^Call the plumber/)).toBeHidden()
  await phone.button(/^Book the dentist/).click()

  await phone.checkbox('Book the dentist').click()
  await expect(phone.toast).toContainText('Task done')
  await expect(phone.button('Pause')).toBeVisible()
  await phone.button('Done Book the dentist').click()
  await expect(phone.button(/^Call the plumber/)).toBeVisible()
  await expect(phone.button(/^Book the dentist/)).toBeHidden()
  await phone.button('No task').click()
  await expect(phone.button(/Link a task/)).toBeVisible()
})

test('two phones that both see a phase end count it once, and share its break', async ({
  phone,
  otherPhone,
}) => {
  const account = await phone.logIn()
  await phone.button('Focus').click()
  await phone.button('Start').click()
  await holdClock(otherPhone.page, '10:00')
  await otherPhone.logIn('new', account)
  await otherPhone.button(/^Focus/).click()
  /** Returning to the app syncs it. */
  const comeBackTo = ({ page }, text) =>
    expect(async () => {
      await setLocked(page, true)
      await setLocked(page, false)
      await expect(face(page)).toHaveText(text, { timeout: 1000 })
    }).toPass()
  await holdClock(otherPhone.page, '10:05')
  await comeBackTo(otherPhone, /^Work20:00/)

  for (const { page } of [phone, otherPhone]) await holdClock(page, '10:26')
  await expect(face(otherPhone.page)).toHaveText(/^Short break4:00/)
  await otherPhone.button('Pause').click()
  await comeBackTo(phone, 'Short break4:00Paused')
  for (const each of [phone, otherPhone])
    await expect(each.text('1 session today')).toBeVisible()
  await expect
    .poll(() => notificationsOn(phone.page).times('scheduled'))
    .toEqual([])
})
