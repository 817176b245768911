import { notificationsOn } from '../../support/notifications'
import { holdClock } from '../../support/wallClock'

const LONG_TITLE =
  'Rewrite the methods chapter so that the sampling, the interviews and the coding scheme are all explained in one long go'

export async function tour(phone, shot) {
  const { page } = phone
  const { popup, press } = notificationsOn(page)
  await holdClock(page, '10:00')
  await phone.logIn('free')
  await phone.type('Rewrite')
  await phone.radio('Task').click()
  await phone.field('Title').fill(LONG_TITLE)
  await phone.save()
  await holdClock(page, '10:00')
  await phone.button('Focus').click()
  await phone.button(/Link a task/).waitFor()
  await shot('waiting')

  await phone.button(/Link a task/).click()
  await phone.button(/^Send the budget/).click()
  await phone.button('Start').click()
  await phone.button('Pause').waitFor()
  await holdClock(page, '10:07:15')
  await shot('work')
  await phone.button(/^Working on/).click()
  await phone.button('No task').waitFor()
  await shot('picker')
  await page.getByRole('searchbox').fill('zebra')
  await phone.text(/^No open task/).waitFor()
  await shot('picker-no-match')
  await page.getByRole('searchbox').fill('methods')
  await phone.button(/^Rewrite/).click()

  await holdClock(page, '10:26')
  await popup.waitFor()
  await shot('break')
  await holdClock(page, '10:27')
  await phone.button('Back').click()
  await phone.openTab('Tasks')
  await shot('header')

  await phone.button(/^Focus:/).click()
  await press('Blocked')
  await phone.button('Pause').click()
  await phone.checkbox(LONG_TITLE).click()
  await phone.button(/^Done/).waitFor()
  await holdClock(page, '10:28')
  await shot('paused-done-denied')
}
