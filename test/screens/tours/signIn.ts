import { randomUUID } from 'node:crypto'

export async function tour(phone, shot) {
  await phone.page.goto('/')
  await phone.field('E-mail').waitFor()
  await shot('start')
  await phone
    .field('E-mail')
    .fill(`ana.${randomUUID().slice(0, 6)}@example.com`)
  await phone.button('Send code').click()
  await phone.field('Code').fill('123')
  await shot('code')
  await phone.field('Code').fill('123456')
  await phone.text(/Code invalid/).waitFor()
  await shot('code-invalid')
}
