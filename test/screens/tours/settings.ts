import {
  addAuthenticator,
  openSetting,
  stallReading,
} from '../../support/account'

export async function tour(phone, shot) {
  await addAuthenticator(phone)
  await phone.logIn('free')
  await openSetting(phone, 'Passkeys None')
  await phone.text('No passkeys yet').waitFor()
  await shot('passkeys-empty')
  await phone.button('Add a passkey').click()
  await phone.button(/^Remove/).waitFor()
  await shot('passkeys')
  await phone.button(/^Remove/).click()
  await shot('passkey-remove')

  await phone.restart()
  await phone.button('Settings').click()
  await phone.button('Passkeys 1').waitFor()
  await shot('home')
  await phone.button(/^Default entry type/).click()
  await shot('default-type')
  await phone.button('Close').click()
  await phone.button(/^Long break after/).click()
  await shot('number')
  await phone.button('Done').click()

  await phone.set({ diskFull: true })
  await phone.button('Export data').click()
  await phone.button('Export').click()
  await phone.text(/isn't room/).waitFor()
  await shot('export-no-room')
  await phone.set({ diskFull: false })
  const resume = await stallReading(phone)
  await phone.button('Try again').click()
  await phone.text(/^Exporting… \d\d%/).waitFor()
  await shot('exporting')
  await resume()
  await phone.text(/^Ready/).waitFor()
  await shot('exported')

  await phone.set({ offline: true })
  await phone.restart()
  await openSetting(phone, 'Passkeys')
  await phone.button('Try again').waitFor()
  await shot('passkeys-offline')
}
