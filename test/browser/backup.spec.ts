import { expect, test } from '../support/fixtures'

async function audioBytes(phone) {
  const [{ localPath }] = await phone.sql('SELECT localPath FROM audioFiles')
  return phone.page.evaluate(
    async (path) => (await window.preview.services.files.read(path)).toHex(),
    localPath
  )
}

async function recordAndOpen(phone) {
  await phone.say('The spare key is in the blue pot')
  await phone.save()
  await phone.button(/^The spare key/).click()
}

test('Acceptance 12: offline, an upload fails after its retries; online, Retry uploads it', async ({
  phone,
  page,
}) => {
  await page.clock.install()
  await phone.logIn('premium')
  await phone.set({ offline: true })
  await recordAndOpen(phone)
  await expect(phone.text('Uploading…')).toBeVisible()
  await expect(async () => {
    await page.clock.fastForward(8000)
    await expect(phone.text('Failed')).toBeVisible({ timeout: 200 })
  }).toPass()
  await phone.set({ offline: false })
  await phone.button('Retry').click()
  await expect(phone.text('Uploaded')).toBeVisible()
})

test('backed-up audio arrives byte for byte on a second phone when played', async ({
  phone,
  otherPhone,
}) => {
  const account = await phone.logIn()
  await phone.page.request.post('/api/dev/login', {
    data: { email: `${account}@example.com`, premium: true },
  })
  await phone.restart()
  await recordAndOpen(phone)
  await expect(phone.text('Uploaded')).toBeVisible()

  await otherPhone.logIn('new', account)
  await otherPhone.button(/^The spare key/).click()
  await otherPhone.button('Play').click()
  await expect
    .poll(() =>
      otherPhone.page.locator('audio').evaluate((audio) => audio.ended)
    )
    .toBe(true)
  expect(await audioBytes(otherPhone)).toBe(await audioBytes(phone))
})

test("a free account's audio stays on its phone, and another shows the transcript", async ({
  phone,
  page,
  otherPhone,
}) => {
  const requests = []
  page.on('request', (request) => requests.push(request.url()))
  const account = await phone.logIn()
  await recordAndOpen(phone)
  await expect(phone.text('On this phone only')).toBeVisible()
  await expect
    .poll(() => phone.sql('SELECT dirty FROM recordings'))
    .toEqual([{ dirty: 0 }])

  await otherPhone.logIn('new', account)
  await otherPhone.button(/^The spare key/).click()
  await expect(otherPhone.text(/other device/)).toBeVisible()
  await expect(otherPhone.button('Play')).toBeHidden()
  expect(requests.filter((url) => /\/(media|sort)\b/.test(url))).toEqual([])
})
