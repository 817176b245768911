import { useUpRecordings } from '../../support/usedRecordings'

export async function tour(phone, shot) {
  await phone.logIn('free')
  await useUpRecordings(phone, 20)
  await shot('none-left')
  await phone.mic.click()
  await phone.button('Buy').waitFor()
  await shot('paywall')
  await phone.page.evaluate(() =>
    window.preview.billing.outcome.setState('failure', true)
  )
  await phone.button('Buy').click()
  await phone.text(/nothing has changed/).waitFor()
  await shot('failure')
  await phone.button('Close').click()

  await phone.page.evaluate(() => (window.preview.services.billing = null))
  await phone.mic.click()
  await phone.text(/not available yet/).waitFor()
  await phone.button('Buy').waitFor({ state: 'hidden' })
  await shot('no-store')
}
