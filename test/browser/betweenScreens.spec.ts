import { expect, test } from '../support/fixtures'
import { centreOf, POINTERS } from '../support/pointers'

const closeSheet = ({ page }) =>
  page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()

for (const [name, pointerOn] of Object.entries(POINTERS)) {
  test(`a double tap by ${name} does not press what the first tap uncovers`, async ({
    phone,
    page,
  }) => {
    const pointer = await pointerOn(page)
    await page.clock.install()
    await phone.logIn()

    /** The clock stands still between the taps, however slow the machine. */
    async function doubleTap(control, uncovered) {
      const spot = await centreOf(control)
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000)
      for (let taps = 0; taps < 2; taps++) {
        await pointer.down(spot)
        await pointer.up()
        await uncovered.waitFor()
        await page.waitForTimeout(100)
      }
      await page.clock.resume()
      await expect(uncovered).toBeVisible()
    }

    await phone.type('Water the ferns')
    await doubleTap(phone.button('Save'), phone.heading('Capture'))
    await phone.toast.getByText('Task saved to Inbox').click()
    await expect(phone.toast).toBeEmpty({ timeout: 1000 })

    await phone.button('Settings').click()
    await doubleTap(phone.button(/^Default entry type/), phone.radio('Dream'))
  })
}

test('a word typed in a sheet is kept when the sheet is closed', async ({
  phone,
}) => {
  await phone.logIn()
  await phone.type('I dreamt of a beach')
  await phone.button('Add a tag').click()
  await phone.field('Tag').fill('sand')
  await closeSheet(phone)
  await expect(phone.button('Remove sand')).toBeVisible()
  await phone.save()

  await phone.openTab('Tasks')
  await phone.button('Projects').click()
  await phone.button('New project').click()
  await phone.field('Name').fill('Thesis')
  await closeSheet(phone)
  await expect(phone.button(/^Thesis/)).toBeVisible()
})

test('a new entry is never hidden by a search, a filter or the other half of the journal', async ({
  phone,
  page,
}) => {
  await phone.logIn('free')
  await phone.openTab('Notes')
  await page.getByRole('searchbox').fill('podcast')
  await phone.type('The gate code is 4711')
  await phone.save()
  await expect(phone.button(/The gate code/)).toBeVisible()

  await phone.openTab('Journal')
  await phone.type('A lift that went sideways')
  await phone.radio('Dream').click()
  await phone.save()
  await expect(phone.button(/A lift that went sideways/)).toBeVisible()
  await phone.text(/^school \d/).click()
  await phone.type('A staircase of books')
  await phone.save()
  await expect(phone.button(/A staircase of books/)).toBeVisible()

  await phone.type('Something about a fox')
  await phone.button('Close').click()
  await expect(phone.toast).toHaveText('Draft kept on Capture')
})
