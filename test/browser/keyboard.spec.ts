import { addressOf, codesFor, freshName } from '../support/account'
import { expect, test } from '../support/fixtures'

const MOST_TABS = 60

function keysOn(page) {
  const { keyboard } = page
  async function tabTo(control) {
    for (let tabs = 0; tabs < MOST_TABS; tabs++) {
      if (await control.evaluate((node) => node === document.activeElement))
        break
      await keyboard.press('Tab')
    }
    await expect(control).toBeFocused()
  }
  return {
    tabTo,
    async closeSheet() {
      await page.getByRole('dialog').waitFor()
      await keyboard.press('Escape')
    },
    async press(control, key = 'Enter') {
      await tabTo(control)
      await keyboard.press(key)
    },
  }
}

test('the keyboard alone signs in, records, corrects and saves, and each step is announced', async ({
  phone,
  page,
}) => {
  const keys = keysOn(page)
  const announced = page.getByRole('log')
  const email = addressOf(freshName())
  await page.goto('/')
  await keys.tabTo(phone.field('E-mail'))
  await page.keyboard.type(email)
  await keys.press(phone.button('Send code'))
  await expect(phone.field('Code')).toBeFocused()
  await page.keyboard.type((await codesFor(phone, email))[0])

  await phone.set({ heard: 'Call the bank' })
  await keys.press(phone.mic, 'Space')
  await expect(announced).toHaveText('Recording')
  await expect(phone.button('Stop')).toBeFocused()
  await phone.text(/^0:0[1-9]$/).waitFor()
  await keys.press(phone.button('Cancel'))
  await expect(announced).toHaveText('Recording stopped')
  await expect(phone.toast).toContainText('Recording cancelled')
  await expect(phone.mic).toBeFocused()

  await page.keyboard.press('Enter')
  await phone.text(/^0:0[1-9]$/).waitFor()
  await page.keyboard.press('Space')
  await phone.heading('Review').waitFor()
  await page.keyboard.press('Tab')
  await expect(phone.button('Close')).toBeFocused()

  await keys.press(phone.button('Deadline'))
  await keys.press(phone.button('Tomorrow'), 'Space')
  await keys.closeSheet()
  await expect(phone.button('Deadline: Tomorrow')).toBeFocused()
  await keys.press(phone.button(/^Reminder/))
  await keys.press(phone.radio('1 hour before'), 'Space')
  await expect(phone.button('Reminder: 1 hour before')).toBeFocused()
  await keys.press(page.getByRole('switch', { name: 'Urgent' }), 'Space')
  await keys.press(phone.button('Save'))

  await expect(phone.toast).toHaveText('Task saved to Inbox')
  await expect(phone.mic).toBeFocused()
  expect(
    await phone.sql('SELECT title, urgent, reminderOffsetMin FROM entries')
  ).toEqual([{ title: 'Call the bank', urgent: 1, reminderOffsetMin: 60 }])
})

test('the keyboard keeps its place through Settings, its sheets and the paywall', async ({
  phone,
  page,
}) => {
  const keys = keysOn(page)
  await phone.logIn()
  await keys.press(phone.button('Settings'))
  await keys.press(phone.button(/^Work/))
  await keys.press(phone.button('More'), 'Space')
  await expect(page.getByRole('log')).toHaveText('26 min')
  await keys.closeSheet()
  await expect(phone.button(/^Work.*26 min/)).toBeFocused()

  await keys.press(phone.button('Delete account'))
  await keys.closeSheet()
  await expect(phone.button('Delete account')).toBeFocused()

  await keys.press(phone.button('Upgrade'))
  await keys.press(phone.button('Close'))
  await expect(phone.button('Upgrade')).toBeFocused()
  await page.keyboard.press('Enter')
  await keys.press(phone.radio(/^Monthly/), 'Space')
  await keys.press(phone.button('Buy'))
  await expect(phone.toast).toHaveText('Premium is on. Thank you.')

  await keys.press(phone.button('Back'))
  await expect(phone.button('Settings')).toBeFocused()
})
