import { expect, test } from '../support/fixtures'
import { centreOf, mouse, POINTERS, touch } from '../support/pointers'

test.beforeEach(({ phone }) => phone.logIn())

const micIsOn = (page) =>
  page.evaluate(() => window.preview.microphone.fake.recorder.recording)

test('Acceptance 2: holding the mic and saying a list opens Review with a task and three items', async ({
  phone,
}) => {
  await phone.say('buy milk, eggs and bread', { holdMs: 3000 })
  await expect(phone.radio('Task')).toBeChecked()
  await expect(phone.field(/^Item \d/)).toHaveText(['Milk', 'Eggs', 'Bread'])
  await phone.button('Save').dblclick()
  await phone.openTab('Capture')
  await expect(phone.toast).toHaveText('Task saved to Inbox')
  await expect(phone.button(/^Buy milk, eggs and bread/)).toHaveCount(1)
})

test('Acceptance 3: half a second is discarded with "Hold longer to record"', async ({
  phone,
  page,
}) => {
  await phone.say('buy milk', { holdMs: 500 })
  await expect(phone.toast).toHaveText('Hold longer to record')
  expect(await micIsOn(page)).toBe(false)
  await expect(phone.heading('Try saying')).toBeVisible()
  await expect(phone.heading('To finish')).toBeHidden()
})

test('Acceptance 4: with the mic denied, a tap shows the settings banner and typing still works', async ({
  phone,
  page,
}) => {
  await phone.set({ microphone: 'denied' })
  await phone.mic.tap()
  await expect(page.getByRole('alert')).toContainText('The microphone is off')
  await expect(phone.button('Open settings')).toBeVisible()
  expect(await micIsOn(page)).toBe(false)
  await phone.type('The spare key is in the blue pot')
  await phone.save()
  await expect(phone.toast).toHaveText('Saved to Notes')
})

for (const [name, pointerOn] of Object.entries(POINTERS)) {
  test(`sliding off by ${name} cancels with Undo, and drifting does not`, async ({
    phone,
    page,
  }) => {
    await phone.set({ heard: 'Call Dana' })
    const pointer = await pointerOn(page)
    const mic = await centreOf(phone.mic)
    const { width } = await phone.mic.boundingBox()
    await pointer.down(mic)
    await pointer.move({ x: mic.x, y: mic.y - 220 })
    await expect(phone.text('Release to cancel')).toBeVisible()
    await pointer.move({ x: mic.x + width / 2 + 20, y: mic.y })
    await expect(phone.text(/^Release to finish/)).toBeVisible()
    await expect(phone.text('Call Dana')).toBeVisible()
    await pointer.move({ x: 20, y: mic.y })
    await pointer.up()
    await expect(phone.toast).toContainText('Recording cancelled')
    await phone.button('Undo').click()
    await expect(phone.field('What you said')).toHaveValue('Call Dana')
  })
}

test('a tap records hands-free until a second tap in the same place', async ({
  phone,
  page,
}) => {
  await phone.set({ heard: 'Buy tea, jam and some rice' })
  const { x, y } = await centreOf(phone.mic)
  await page.touchscreen.tap(x, y)
  await expect(phone.text('3 items')).toBeVisible()
  await expect(phone.button('Cancel')).toBeVisible()
  await page.touchscreen.tap(x, y)
  await expect(phone.field(/^Item \d/)).toHaveCount(3)
})

test('at five minutes it counts down, stops and opens Review', async ({
  phone,
  page,
}) => {
  await page.clock.install()
  await phone.mic.press('Enter')
  await expect(phone.button('Stop')).toBeFocused()
  await page.clock.fastForward('04:35')
  await expect(phone.text(/^Stops in 0:[12]\d/)).toBeVisible()
  await page.clock.fastForward('00:25')
  await expect(phone.heading('Review')).toBeVisible()
  await expect(phone.toast).toHaveText('Stopped at the 5-minute limit')
  expect(await micIsOn(page)).toBe(false)
})

test('a touch cancelled by the system stops and keeps', async ({
  phone,
  page,
}) => {
  const finger = await touch(page)
  await finger.down(await centreOf(phone.mic))
  await expect(phone.text(/bread tomorrow/)).toBeVisible()
  await finger.cancel()
  await expect(phone.field('What you said')).toHaveValue(
    /^Buy milk, eggs and bread/
  )
  await expect(phone.toast).toContainText('interrupted')
})

test('with no recognition the audio is kept under a title of its time', async ({
  phone,
}) => {
  await phone.set({ speech: 'off' })
  await phone.say('never heard')
  await expect(phone.field('Title')).toHaveValue(/^Note, \d\d:\d\d$/)
  await expect(phone.field('What you said')).toBeEmpty()
  await expect(phone.text(/^No words were recognised/)).toBeVisible()
  await phone.button('Play').click()
  await expect(phone.button('Pause')).toBeVisible()
})

test('a full disk is announced before recording', async ({ phone, page }) => {
  await phone.set({ diskFull: true })
  await expect(page.getByRole('alert')).toContainText('storage is almost full')
  await phone.mic.tap()
  await expect(phone.toast).toContainText('no room to record')
})

test('a reload mid-recording or mid-Review gives the draft back', async ({
  phone,
  page,
}) => {
  await phone.set({
    heard: 'The spare key is in the blue pot. It is by the shed.',
  })
  await mouse(page).down(await centreOf(phone.mic))
  await expect(phone.text(/by the shed/)).toBeVisible()
  await phone.restart()
  await phone.button(/^The spare key.*Draft/).click()
  await expect(phone.field('What you said')).toHaveValue(
    'The spare key is in the blue pot. It is by the shed.'
  )
  await phone.field('Title').fill('Spare key')
  await phone.restart()
  await phone.button(/^Spare key.*Draft/).click()
  await expect(phone.field('Title')).toHaveValue('Spare key')
  await phone.button('Play').click()
  await expect
    .poll(() => page.locator('audio').evaluate((audio) => audio.currentTime))
    .toBeGreaterThan(1)
})
