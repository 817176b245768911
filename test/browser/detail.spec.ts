import { expect, test } from '../support/fixtures'
import { centreOf, POINTERS } from '../support/pointers'

const itemsOf = (phone) => phone.field(/^Item \d/)
const audioOf = (page) => (read) => page.locator('audio').evaluate(read)

async function openBudgetTask(phone) {
  await phone.logIn('free')
  await phone.button(/^Send the budget draft/).click()
}

const untilStored = (phone, rows) =>
  expect.poll(() => phone.sql(`SELECT 1 FROM ${rows}`)).not.toEqual([])

async function pick(phone, row, option) {
  await phone.button(row).click()
  await phone.radio(option).click()
}

test('Acceptance 6: a voice memo added to a note replays its audio and shows its transcript', async ({
  phone,
  page,
}) => {
  await phone.logIn('free')
  await phone.button(/^Podcast idea/).click()
  await phone.say('Ask Sam to be the first guest', {
    mic: phone.button('Add voice memo'),
    holdMs: 2000,
  })
  await expect(phone.toast).toHaveText('Voice memo added')
  await phone.restart()
  await phone.button(/^Podcast idea/).click()

  const [first, added] = [1, 2].map((number) =>
    page.getByRole('group', { name: `Voice memo ${number}` })
  )
  await expect(added).toContainText('Ask Sam to be the first guest')
  await first.getByLabel('Play').click()
  await expect(first.getByLabel('Pause')).toBeVisible()
  await added.getByLabel('Play').click()
  await expect(first.getByLabel('Play')).toBeVisible()
  await expect
    .poll(() => audioOf(page)(({ ended, duration }) => ended && duration < 6))
    .toBe(true)

  await added.getByLabel('Delete voice memo').click()
  await expect(added).toBeHidden()
  await phone.button('Undo').click()
  await expect(added).toContainText('Ask Sam')
})

test("a task's edits save themselves, and outlast a change of type and a restart", async ({
  phone,
  page,
}) => {
  const urgent = page.getByRole('switch', { name: 'Urgent' })
  await openBudgetTask(phone)
  await urgent.click()
  await phone.button(/^Deadline/).click()
  await phone.button('Tomorrow').click()
  await phone.button('Any time').click()
  await phone.button('Done').click()
  await pick(phone, /^Reminder/, 'At deadline')
  await pick(phone, /^Project/, 'Personal')
  await pick(phone, /^Entry type/, 'Note')
  await expect(phone.heading('Note')).toBeVisible()
  await expect(phone.button(/^Deadline/)).toBeHidden()
  await expect(urgent).toBeHidden()
  await pick(phone, /^Entry type/, 'Diary')
  await phone.radio('Good').click()
  await phone.field('Title').fill('Send the final budget')
  await phone.button('Back').click()

  await phone.button(/^Send the final budget/).click()
  await phone.field('Details').fill('Typed just before the app was kil')
  await untilStored(
    phone,
    "entries LEFT JOIN unsavedEdits WHERE ifnull(content, body) LIKE '%was kil%'"
  )
  await phone.restart()
  await phone.button(/^Send the final budget/).click()
  await expect(phone.field('Details')).toHaveValue(/was kil$/)
  await expect(phone.radio('Good')).toBeChecked()
  await pick(phone, /^Entry type/, 'Task')
  for (const row of [
    'Deadline: Tomorrow',
    'Reminder: At deadline',
    'Project: Personal',
  ])
    await expect(phone.button(row)).toBeVisible()
  await expect(urgent).not.toBeChecked()
  await expect(page.getByRole('switch', { name: 'Important' })).toBeChecked()
  await expect(itemsOf(phone)).toHaveCount(2)
  await phone.button('Focus').click()
  await expect(phone.heading('Focus')).toBeVisible()
  await expect(phone.text('Send the final budget')).toBeVisible()
})

test('a blank title, too much text and a failed save lose nothing', async ({
  phone,
  page,
  complaints,
}) => {
  await openBudgetTask(phone)
  await phone.field('Title').fill('')
  await phone.button('Back').click()
  await phone.button(/^Send the budget draft/).click()

  await phone.field('Title').fill('x'.repeat(123))
  await expect(phone.text('3 characters over the limit of 120')).toBeVisible()
  await phone.button('Back').click()
  await expect(phone.toast).toContainText('too long to save')
  await phone.button('Open').click()
  await expect(phone.field('Title')).toHaveValue('x'.repeat(123))

  // Every write now fails, as on a full disk.
  await phone.sql('PRAGMA query_only = 1')
  await phone.field('Title').fill('Short enough')
  await expect(page.getByRole('alert')).toContainText('not saved yet')
  await phone.button('Back').click()
  await phone.button('Open').click()
  await expect(phone.field('Title')).toHaveValue('Short enough')
  await phone.sql('PRAGMA query_only = 0')
  await phone.button('Back').click()
  await expect(phone.button(/^Short enough/)).toBeVisible()
  for (const complaint of complaints.splice(0))
    expect(complaint).toMatch(/sqlite/i)
})

test('a checklist is added to, ticked, ordered and pruned by keyboard alone', async ({
  phone,
  page,
}) => {
  const { keyboard } = page
  const press = async (...keys) => {
    for (const key of keys) await keyboard.press(key)
  }
  await openBudgetTask(phone)
  await phone.button('Add item').press('Enter')
  await keyboard.type('Print it\nSign it')
  await press('Shift+Tab', 'Space', 'Tab', 'Tab', 'Tab')
  await expect(phone.button('Move Sign it')).toBeFocused()
  await press('ArrowUp', 'ArrowUp', 'ArrowUp', 'ArrowUp', 'ArrowDown')
  await expect(page.getByRole('log')).toHaveText('Moved to 2 of 4')
  await untilStored(phone, "checklistItems WHERE text = 'Sign it'")
  await press('Enter')
  await phone.button('Delete item').press('Enter')
  await expect(itemsOf(phone)).toHaveCount(3)
  await untilStored(phone, 'checklistItems WHERE deleted')
  await phone.button('Undo').press('Enter')

  await untilStored(
    phone,
    "checklistItems WHERE text = 'Sign it' AND NOT deleted"
  )
  await phone.restart()
  await phone.button(/^Send the budget draft/).click()
  await expect(itemsOf(phone)).toHaveText([
    /travel/,
    'Sign it',
    /hiring/,
    'Print it',
  ])
  await expect(phone.checkbox('Sign it')).toBeChecked()
})

for (const [name, pointerOn] of Object.entries(POINTERS)) {
  test(`items are dragged into order by ${name}, and a long list scrolls under the drag`, async ({
    phone,
    page,
  }) => {
    await openBudgetTask(phone)
    const steps = Array.from({ length: 22 }, (_, index) => `Step ${index + 1}`)
    await phone.field('Item 1').fill(steps.join('\n'))
    const pointer = await pointerOn(page)

    const third = await centreOf(phone.button('Move Step 3'))
    await pointer.down(third)
    await pointer.up()
    await phone.button('Move to top').click()
    await expect(phone.field('Item 1')).toHaveValue('Step 3')

    await pointer.down(third)
    await pointer.move({ x: third.x - 30, y: third.y - 90 })
    await pointer.up()
    await expect(phone.field('Item 1')).toHaveValue('Step 2')
    await expect(phone.field('Item 3')).toHaveValue('Step 1')

    const { y: footer } = await phone.button('Add voice memo').boundingBox()
    await pointer.down(third)
    await pointer.move({ x: third.x, y: footer - 40 })
    await expect(phone.field('Item 23')).toBeInViewport({ ratio: 1 })
    await pointer.up()
    await expect(phone.field('Item 23')).toHaveValue('Step 1')
    await pointer.down(await centreOf(phone.button('Move Step 20')))
    await pointer.up()
    await expect(phone.heading('Item 19')).toBeVisible()
  })
}

test('a deleted entry comes back with Undo, and its audio is erased once Undo has gone', async ({
  phone,
  page,
}) => {
  const countFiles = () =>
    page.evaluate(async () => {
      const { user } = JSON.parse(localStorage['secrets.signIn'])
      return (await window.preview.services.files.list(`audio/${user.id}`))
        .length
    })
  await page.clock.install()
  await openBudgetTask(phone)
  const before = await countFiles()
  await phone.field('Details').fill('Last words')
  await phone.field('Title').clear()
  await phone.button('Delete task').click()
  await expect(phone.toast).toContainText('Task deleted')
  await phone.button('Undo').click()
  await phone.button(/^Send the budget draft/).click()
  await expect(phone.field('Details')).toHaveValue('Last words')
  await page.clock.fastForward('01:10')
  await phone.button('Play').click()
  await expect
    .poll(() => audioOf(page)(({ currentTime }) => currentTime))
    .toBeGreaterThan(0)

  await phone.button('Delete task').click()
  await expect(phone.button(/^Podcast idea/)).toBeVisible()
  await expect(phone.button(/^Send the budget draft/)).toBeHidden()
  expect(await countFiles()).toBe(before)
  await page.clock.fastForward('01:10')
  await expect.poll(countFiles).toBe(before - 1)
})

test('two devices: typing survives a pull, the other text is a marked copy, and a delete shows as gone', async ({
  phone,
  otherPhone,
}) => {
  const reconnect = async (device) => {
    await device.set({ offline: true })
    await device.set({ offline: false })
  }
  const syncUntil = (check) =>
    expect(async () => {
      await reconnect(phone)
      await reconnect(otherPhone)
      await check({ timeout: 1000 })
    }).toPass()
  const account = await phone.logIn()
  await phone.say('The spare key is in the blue pot')
  await phone.save()
  await phone.button(/spare key/).click()
  await otherPhone.logIn('new', account)
  await syncUntil((soon) => otherPhone.button(/spare key/).click(soon))
  await expect(otherPhone.text(/on your other device/)).toBeVisible()
  await expect(otherPhone.button('Play')).toBeHidden()

  await otherPhone.set({ offline: true })
  await phone.field('Title').fill('Spare key')
  await phone.field('Details').fill('Under the mat')
  await phone.button('Back').click()
  await otherPhone.field('Details').fill('With')
  await otherPhone.set({ offline: false })
  await otherPhone.page.keyboard.type(' the neighbours', { delay: 40 })
  await syncUntil((soon) =>
    expect(phone.button(/^Spare key/)).toHaveCount(2, soon)
  )
  await expect(otherPhone.field('Title')).toHaveValue('Spare key')
  await expect(otherPhone.field('Details')).toHaveValue('With the neighbours')

  for (const row of await phone.button(/^Spare key/).all()) {
    await row.click()
    if ((await phone.field('Details').inputValue()) === 'Under the mat') break
    await phone.button('Back').click()
  }
  await phone.button('Open the other').click()
  await syncUntil((soon) =>
    expect(phone.field('Details')).toHaveValue('With the neighbours', soon)
  )
  await phone.button('Delete note').click()
  await syncUntil((soon) =>
    expect(otherPhone.text('This entry is gone')).toBeVisible(soon)
  )
  await expect(phone.text(/^Conflict copy/)).toBeHidden()
  await expect(phone.field('Details')).toHaveValue('Under the mat')
})
