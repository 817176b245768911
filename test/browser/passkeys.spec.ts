import {
  addAuthenticator,
  expireSignIn,
  freshName,
  openSetting,
  signInByMail,
  signOut,
} from '../support/account'
import { expect, test } from '../support/fixtures'

const OFFER = /Skip the e-mail code/

test('a passkey is offered after the first e-mail sign-in, signs in, and stops working once removed', async ({
  phone,
  page,
}) => {
  const authenticator = await addAuthenticator(phone)
  await page.goto('/')
  await signInByMail(phone, freshName())
  await expect(phone.text(OFFER)).toBeVisible()
  await phone.type('The spare key is in the blue pot')
  await phone.save()
  await phone.button('Add a passkey').click()
  await expect(phone.toast).toHaveText('Passkey added')
  await expect(phone.text(OFFER)).toBeHidden()
  await phone.button('Settings').click()
  await signOut(phone)

  const withPasskey = phone.button('Sign in with a passkey')
  await authenticator.recognisesUser(false)
  await Promise.all([
    page.waitForResponse(/passkey\/options/),
    withPasskey.click(),
  ])
  await expect(withPasskey).toBeEnabled()
  await expect(page.getByRole('alert')).toBeHidden()
  await authenticator.recognisesUser(true)
  await withPasskey.click()
  await expect(phone.text(/spare key/)).toBeVisible()

  await expireSignIn(phone)
  await phone.button('Sign in again').click()
  await withPasskey.click()
  await openSetting(phone, 'Passkeys 1')
  await phone.button('Add a passkey').click()
  await expect(phone.toast).toContainText('may already have one')
  await phone.button(/^Remove/).click()
  await phone.button('Remove passkey').click()
  await expect(phone.text('No passkeys yet')).toBeVisible()
  await phone.button('Back').click()
  await signOut(phone)
  await withPasskey.click()
  await expect(phone.text(/passkey wasn't accepted/)).toBeVisible()
})

test('the offer is made once, and a passkey can still be added in Settings', async ({
  phone,
}) => {
  await addAuthenticator(phone)
  async function expectNoOffer() {
    // Once Settings has the count, the offer has all that it waits for.
    await phone.button('Settings').click()
    await phone.button('Passkeys None').waitFor()
    await expect(phone.page.getByText(OFFER)).toHaveCount(0)
  }
  const name = await phone.logIn()
  await expectNoOffer()
  await signOut(phone)
  await signInByMail(phone, name)
  await phone.button('No passkey for now').click()
  await expectNoOffer()
  await signOut(phone)
  await signInByMail(phone, name)
  await expectNoOffer()

  await phone.set({ offline: true })
  await phone.restart()
  await openSetting(phone, 'Passkeys')
  await expect(phone.text(/can't reach the server/)).toBeVisible()
  await phone.set({ offline: false })
  await phone.button('Try again').click()
  await phone.button('Add a passkey').click()
  await expect(phone.button(/^Remove/)).toHaveCount(1)
})
