import {
  chooseReminder,
  draftReminder,
  notificationsOn,
} from '../../support/notifications'
import { holdClock } from '../../support/wallClock'

export async function tour(phone, shot) {
  const { press } = notificationsOn(phone.page)
  async function shotOf(state, words) {
    await phone.text(words).scrollIntoViewIfNeeded()
    await shot(state)
  }
  await holdClock(phone.page, '10:00')
  await phone.logIn('new')
  await draftReminder(phone, 'Call Dana', {
    day: 'Tomorrow',
    reminder: '1 day before',
  })
  await shotOf('passed', /has passed/)
  await chooseReminder(phone, 'At deadline')
  await press('Blocked')
  await shotOf('denied', 'Open settings')
  await phone.save()
  await phone.button(/^Call Dana/).click()
  await press('Granted')
  await press('Inexact')
  await holdClock(phone.page, '10:01')
  await shotOf('late', /may come late/)
}
