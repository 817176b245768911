import {
  expireSignIn,
  freshName,
  openSetting,
  signInByMail,
} from '../../support/account'

export async function tour(phone, shot) {
  const name = await phone.logIn(
    'premium',
    freshName('an.address.that.is.rather.too.long.for.one.line')
  )
  await expireSignIn(phone)
  await phone.say('The spare key is in the blue pot')
  await phone.save()
  await phone.type('Half a thought')
  await phone.button('Close').click()
  await openSetting(phone, 'Sign out')
  await phone.text(/not synced/).waitFor()
  await shot('sign-out')
  await phone.button('Remove from this phone').click()
  await shot('remove')
  await phone.button('Cancel').click()
  await phone.button('Sign in again').scrollIntoViewIfNeeded()
  await shot('expired')
  await phone.button('Sign in again').click()
  await phone.field('E-mail').waitFor()
  await shot('renew')
  await signInByMail(phone, name)

  await phone.set({ offline: true })
  await phone.button('Delete account').click()
  await phone.field(/^Type DELETE/).fill('delete')
  await phone.button('Delete everything').click()
  await phone.text(/nothing was erased/).waitFor()
  await shot('delete-offline')
  await phone.set({ offline: false })
  await phone.button('Delete everything').click()
  await phone.text(/Your account was deleted/).waitFor()
  await shot('deleted')
}
