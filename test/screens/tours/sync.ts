import { pushLibrary } from '../../../bench/support/serverLibrary'
import { accountOf, reconnect } from '../../support/sync'

export async function tour(phone, shot) {
  await phone.logIn('free')
  const account = await accountOf(phone)
  await phone.set({ offline: true })
  await phone.type('Water the ferns')
  await phone.save()
  await phone.text(/^Offline/).waitFor()
  await shot('offline')

  await pushLibrary(account, 600)
  await account.setFault({ mode: 'fail' })
  await phone.set({ offline: false })
  await phone.text(/^Can’t sync/).waitFor()
  await shot('failing')

  // The second page never comes, so the progress stays to be looked at.
  let pages = 0
  await phone.set({ offline: true })
  await account.setFault({ mode: 'normal' })
  await phone.page.route(/sync\/pull/, (route) => pages++ || route.continue())
  await reconnect(phone)
  await phone.text(/^Syncing, /).waitFor()
  await shot('first-sync')
}
