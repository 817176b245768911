import { addressOf, codesFor, freshName } from '../../support/account'

export async function tour(phone, shot) {
  const email = addressOf(freshName())
  await phone.page.goto('/')
  await phone.field('E-mail').waitFor()
  await shot('start')
  await phone.field('E-mail').fill(email)
  await phone.set({ offline: true })
  await phone.button('Send code').click()
  await phone.text(/can't reach/).waitFor()
  await shot('offline')
  await phone.set({ offline: false })
  await phone.button('Send code').click()
  await phone.field('Code').fill('123')
  await shot('code')
  const [code] = await codesFor(phone, email)
  await phone.field('Code').fill(code === '123456' ? '123457' : '123456')
  await phone.text(/Code invalid/).waitFor()
  await shot('code-invalid')
  await phone.field('Code').fill(code)
  await phone.button('Add a passkey').waitFor()
  await shot('passkey-offer')
}
