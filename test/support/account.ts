import { expect } from '@playwright/test'
import { randomUUID } from 'node:crypto'

export const freshName = (name = 'ana') => `${name}.${randomUUID().slice(0, 6)}`
export const addressOf = (name) => `${name}@example.com`

/** The codes in the development mailbox for an address, newest first. */
export async function codesFor({ page }, email) {
  const mails = await (await page.request.get('/api/dev/mailbox')).json()
  return mails
    .filter(({ to }) => to === email)
    .map(({ text }) => text.match(/\d{6}/)[0])
}

/** From the sign-in screen. */
export async function signInByMail(phone, name) {
  await phone.field('E-mail').fill(addressOf(name))
  await phone.button('Send code').click()
  await phone.field('Code').waitFor()
  await phone.field('Code').fill((await codesFor(phone, addressOf(name)))[0])
  await phone.field('Code').waitFor({ state: 'detached' })
}

/** From Capture. */
export async function openSetting(phone, name) {
  await phone.button('Settings').click()
  await phone.button(name).click()
}

export const sheetButton = ({ page }, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true })

/** From Settings. */
export async function signOut(phone) {
  await phone.button('Sign out').click()
  await sheetButton(phone, 'Sign out').click()
  await phone.field('E-mail').waitFor()
}

export const storedSignIn = ({ page }) =>
  page.evaluate(async () =>
    JSON.parse(await window.preview.services.secrets.get('signIn'))
  )

export const bearing = ({ token }) => ({
  headers: { Authorization: `Bearer ${token}` },
})

/** Ends the phone's session behind its back, and lets it find out. */
export async function expireSignIn(phone) {
  const signIn = await storedSignIn(phone)
  await expect(
    await phone.page.request.delete('/api/auth/session', bearing(signIn))
  ).toBeOK()
  await phone.restart()
}

/** Gives the browser a fingerprint reader of Chromium's own making. */
export async function addAuthenticator({ page }) {
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('WebAuthn.enable')
  const { authenticatorId } = await devtools.send(
    'WebAuthn.addVirtualAuthenticator',
    {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    }
  )
  return {
    recognisesUser: (isUserVerified) =>
      devtools.send('WebAuthn.setUserVerified', {
        authenticatorId,
        isUserVerified,
      }),
  }
}

/** The device's files and stored values whose name or raw bytes hold any of `words`. */
export const tracesOnDevice = ({ page }, words) =>
  page.evaluate(async (wanted) => {
    const stored = Object.entries(localStorage)
    async function walk(folder, path) {
      for await (const [name, handle] of folder) {
        if (handle.kind === 'directory') await walk(handle, `${path}${name}/`)
        else stored.push([path + name, await (await handle.getFile()).text()])
      }
    }
    await walk(await navigator.storage.getDirectory(), '')
    return stored
      .filter((pair) => wanted.some((word) => pair.join().includes(word)))
      .map(([name]) => name)
  }, words)

export const pendingNotifications = ({ page }) =>
  page.evaluate(() => window.preview.services.notifier.pending())

/** Makes the disk stall after its next write, until what this returns is called. */
export async function stallDisk({ page }) {
  await page.evaluate(() => {
    const { files } = window.preview.services
    const { append } = files
    const resumed = new Promise((resolve) => (window.resumeDisk = resolve))
    files.append = (path, bytes) => append(path, bytes).then(() => resumed)
  })
  return () => page.evaluate(() => window.resumeDisk())
}
