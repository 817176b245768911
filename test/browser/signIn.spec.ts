import { addressOf, codesFor, freshName } from '../support/account'
import { expect, test } from '../support/fixtures'

test('an address and a code are taken as people type them, by keyboard alone', async ({
  phone,
  page,
}) => {
  const name = freshName('Ana')
  const email = addressOf(name).toLowerCase()
  await page.goto('/')
  await phone.field('E-mail').fill('ana@example')
  await page.keyboard.press('Enter')
  await expect(phone.text(/Enter an address like/)).toBeVisible()
  await phone.field('E-mail').fill(` ${name}@Example.com `)
  await page.keyboard.press('Enter')

  await expect(phone.text(new RegExp(`code to ${email}`))).toBeVisible()
  await expect(phone.field('Code')).toBeFocused()
  await expect(phone.field('Code')).toHaveAttribute(
    'autocomplete',
    'one-time-code'
  )
  const [code] = await codesFor(phone, email)
  await page.keyboard.type(`${code.slice(0, 3)} ${code.slice(3)}`)
  await expect(phone.mic).toBeVisible()

  await phone.set({ offline: true })
  await phone.restart()
  await phone.button('Settings').click()
  await expect(phone.heading(new RegExp(email))).toBeVisible()
})

test('a wrong address is changed, a new code ends the old one, and a pasted code signs in', async ({
  phone,
  page,
  context,
}) => {
  const email = addressOf(freshName())
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await page.clock.install()
  await page.goto('/')
  await phone.field('E-mail').fill(`x${email}`)
  await phone.button('Send code').click()
  await phone.button('Change address').click()
  await expect(phone.field('E-mail')).toHaveValue(`x${email}`)
  await phone.field('E-mail').fill(email)
  await phone.button('Send code').dblclick()

  await expect(phone.button(/^Send a new code in/)).toBeDisabled()
  await page.clock.fastForward('00:21')
  await phone.button('Send a new code').click()
  await expect(phone.toast).toHaveText('A new code is on its way')
  const [fresh, stale, ...others] = await codesFor(phone, email)
  expect(others).toEqual([])
  await phone.field('Code').fill(stale)
  await expect(phone.text(/^Code invalid/)).toBeVisible()

  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    `Your code is ${fresh}\n`
  )
  await phone.field('Code').press('ControlOrMeta+v')
  await expect(phone.mic).toBeVisible()
})

test('an unreachable server says so at each step, and trying again needs no retyping', async ({
  phone,
  page,
}) => {
  const email = addressOf(freshName())
  const unreachable = phone.text(/can't reach the server.*try again/)
  await page.goto('/')
  await phone.field('E-mail').fill(email)
  await phone.set({ offline: true })
  await phone.button('Send code').click()
  await expect(unreachable).toBeVisible()
  await phone.set({ offline: false })
  await phone.button('Send code').click()

  await phone.field('Code').fill('12')
  await phone.button('Sign in').click()
  await expect(phone.text('Enter all 6 digits.')).toBeVisible()
  await phone.set({ offline: true })
  await phone.field('Code').fill((await codesFor(phone, email))[0])
  await expect(unreachable).toBeVisible()
  await phone.set({ offline: false })
  await phone.button('Sign in').click()
  await expect(phone.mic).toBeVisible()
})
