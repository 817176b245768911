import { PHONE } from '../support/chromium'
import { expectListed } from '../support/entryList'
import { expect, test } from '../support/fixtures'

const WEDNESDAY_NOON = new Date('2027-01-20T12:00Z')

async function openDreams(phone) {
  await phone.openTab('Journal')
  await phone.radio('Dreams').click()
}

test('Acceptance 5: offline and on Auto, "I dreamt I was flying" is saved under Journal › Dreams', async ({
  phone,
}) => {
  await phone.logIn()
  await phone.set({ offline: true })
  await expect(phone.radio('Auto')).toBeChecked()
  await phone.say('I dreamt I was flying')
  await phone.save()
  await phone.openTab('Journal')
  await expect(phone.radio('Dreams')).toBeChecked()
  await expect(phone.button(/I dreamt I was flying/)).toBeVisible()
  await phone.radio('Diary').click()
  await expect(phone.text('No diary entries yet')).toBeVisible()
})

test('an entry made at 07:10 in Shanghai on 20 January stays there in Los Angeles', async ({
  browser,
  baseURL,
  watch,
}) => {
  const page = await browser.newPage({ ...PHONE, timezoneId: '', baseURL })
  const phone = watch(page)
  const devtools = await page.context().newCDPSession(page)
  const flyTo = (timezoneId) =>
    devtools.send('Emulation.setTimezoneOverride', { timezoneId })
  await flyTo('Asia/Shanghai')
  await page.clock.setFixedTime('2027-01-20T07:10+08:00')
  await phone.logIn()
  await phone.openTab('Journal')
  await phone.type('Dumplings by the river')
  await phone.radio('Great').click()
  await phone.save()
  await expectListed(page).toEqual(['Today', 'Dumplings by the river'])

  await flyTo('America/Los_Angeles')
  await page.clock.setFixedTime('2027-01-25T09:00-08:00')
  await phone.restart()
  expect(await page.evaluate(() => new Date().getHours())).toBe(9)
  await phone.openTab('Journal')
  await expect(phone.heading('Wednesday 20 January')).toBeVisible()
  await expect(phone.button(/^Dumplings/)).toContainText('07:10 · Great')
  await page.close()
})

test('a diary entry is edited, given a memo, moved to another date and deleted with Undo', async ({
  phone,
  page,
}) => {
  await page.clock.setSystemTime(WEDNESDAY_NOON)
  await phone.logIn()
  await phone.openTab('Journal')
  for (const words of ['A quiet lunch', 'A long walk']) {
    await phone.type(words)
    await phone.save()
  }
  await expectListed(page).toEqual(['Today', 'A long walk', 'A quiet lunch'])

  await phone.button(/^A long walk/).click()
  await phone.field('Title').fill('The canal')
  await phone.radio('Good').click()
  await phone.say('We saw a heron', { mic: phone.button('Add voice memo') })
  await expect(phone.button('Delete voice memo')).toBeVisible()
  await phone.button('Date: Today').click()
  await phone.radio('Sunday 17 January').click()
  await phone.button('Back').click()
  const moved = ['Today', 'A quiet lunch', 'Sunday 17 January', 'The canal']
  await expectListed(page).toEqual(moved)
  await expect(phone.button(/^The canal/)).toContainText(/· Good.*0:0\d/)

  await phone.button(/^The canal/).click()
  await phone.button('Delete diary entry').click()
  await expectListed(page).toEqual(['Today', 'A quiet lunch'])
  await phone.button('Undo').click()
  await expectListed(page).toEqual(moved)

  await phone.button('Search journal').press('Enter')
  await page.keyboard.type('heron')
  await expectListed(page).toEqual(['1 diary entry', 'The canal'])
  await page.keyboard.press('Escape')
  await expect(phone.radio('Diary')).toBeChecked()
  await expectListed(page).toEqual(moved)
})

test('"Water " joins the tag water, and dreams filter by tag and by Lucid', async ({
  phone,
  page,
}) => {
  await page.clock.setSystemTime(WEDNESDAY_NOON)
  await phone.logIn('free')
  await openDreams(phone)
  await phone.type('The sea came indoors')
  for (const tag of ['Water ', 'salt']) {
    await phone.button('Add a tag').click()
    await phone.field('Tag').fill(tag)
    await phone.button('Done').click()
  }
  await phone.save()

  await phone.checkbox('water 3').tap()
  await expectListed(page).toEqual([
    'Today',
    'The sea came indoors',
    'Flying over a flooded library',
    'Thursday 14 January',
    'A house with one more room',
  ])
  await phone.checkbox('Lucid').press('Space')
  await expectListed(page).toEqual(['Today', 'Flying over a flooded library'])
  await phone.checkbox('salt 1').click()
  await expect(phone.text('No lucid dreams tagged “salt”')).toBeVisible()

  await phone.checkbox('Lucid').click()
  await phone.button(/^The sea/).click()
  await phone.button('Remove salt').click()
  await phone.button('Back').click()
  await expect(phone.button(/^The exam/)).toBeVisible()
  await expect(phone.checkbox('salt 1')).toBeHidden()
})

function listenForSounds() {
  window.sounds = []
  for (const [{ prototype, name }, method] of [
    [HTMLMediaElement, 'play'],
    [AudioNode, 'connect'],
    [SpeechSynthesis, 'speak'],
  ]) {
    const original = prototype[method]
    prototype[method] = function (...values) {
      if (method !== 'connect' || values[0] instanceof AudioDestinationNode)
        window.sounds.push(name)
      return original.apply(this, values)
    }
  }
}

/** The largest share of near-white pixels in any of the frames. */
async function whitestOf(frames) {
  let whitest = 0
  for (const frame of frames) {
    const response = await fetch(`data:image/jpeg;base64,${frame}`)
    const picture = await createImageBitmap(await response.blob())
    const { width, height } = picture
    const canvas = new OffscreenCanvas(width, height).getContext('2d')
    canvas.drawImage(picture, 0, 0)
    const { data } = canvas.getImageData(0, 0, width, height)
    const greens = data.filter((level, index) => index % 4 === 1 && level > 200)
    whitest = Math.max(whitest, greens.length / (width * height))
  }
  return whitest
}

test('at 3 a.m. in the dark theme nothing is white or makes a sound, from launch to Save', async ({
  phone,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' })
  await page.clock.setSystemTime('2027-01-20T03:00Z')
  await page.addInitScript(listenForSounds)
  await phone.logIn()
  const frames = []
  const devtools = await page.context().newCDPSession(page)
  devtools.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.push(data)
    // The last frame can arrive as the page closes.
    devtools.send('Page.screencastFrameAck', { sessionId }).catch(() => {})
  })
  await devtools.send('Page.startScreencast', {
    format: 'jpeg',
    maxWidth: 98,
    maxHeight: 211,
  })

  await page.reload()
  await phone.mic.waitFor()
  await phone.say('I dreamt I was flying over a flooded library')
  await phone.button('Add a tag').click()
  await phone.button('Done').click()
  await phone.save()
  await openDreams(phone)
  await phone.button(/flooded library/).click()
  await phone.button('Play').waitFor()
  expect(frames.length).toBeGreaterThan(10)
  expect(await page.evaluate(whitestOf, frames.splice(0))).toBeLessThan(0.01)
  expect(await page.evaluate(() => window.sounds)).toEqual([])

  // Both checks can fail: Play is heard, and the light theme is seen.
  await phone.button('Play').click()
  await expect.poll(() => page.evaluate(() => window.sounds)).toHaveLength(1)
  await page.emulateMedia({ colorScheme: 'light' })
  await expect
    .poll(() => page.evaluate(whitestOf, frames.slice(-1)))
    .toBeGreaterThan(0.5)
})
