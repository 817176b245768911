import { httpClient } from '../server/support/production'
import { storedSignIn } from './account'

/** The account that a phone is signed in to, as the server sees it. */
export async function accountOf({ page }) {
  const { token } = await storedSignIn({ page })
  const call = httpClient(`${new URL(page.url()).origin}/api`, token)
  return {
    call,
    /** Makes the server delay, fail or refuse, for this phone alone. */
    setFault: (fault) => call('PUT', '/dev/fault', { ...fault, token }),
  }
}

/** Losing and regaining the connection makes a phone sync at once. */
export async function reconnect(phone) {
  await phone.set({ offline: true })
  await phone.set({ offline: false })
}
