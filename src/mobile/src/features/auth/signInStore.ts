import { type SignIn, signInSchema } from '@voice-do-diary/core/api'
import type { User } from '@voice-do-diary/core/model'
import { createStore } from 'zustand'
import { requiredContext, type Services } from '@/ports'
import { DEVICE_ID_FLAG, deviceId } from './accountStorage'

const SIGN_IN_KEY = 'signIn'

interface SignInState {
  signIn: SignIn | null
  /** The server no longer takes the token. Everything local carries on. */
  expired: boolean
}

/** Who is signed in, remembered in the keychain so that launch needs no network. */
export function createSignInStore(
  services: Pick<Services, 'secrets' | 'flags'>
) {
  const { secrets, flags } = services
  const state = createStore<SignInState>(() => ({
    signIn: null,
    expired: false,
  }))

  async function accept(signIn: SignIn) {
    await deviceId(services)
    await secrets.set(SIGN_IN_KEY, JSON.stringify(signIn))
    state.setState({ signIn, expired: false })
  }

  async function forget() {
    await secrets.remove(SIGN_IN_KEY)
    state.setState({ signIn: null, expired: false })
  }

  return {
    state,
    accept,
    forget,
    async restore() {
      // iOS keeps keychain items after the app is deleted, but not its flags.
      if (!(await flags.get(DEVICE_ID_FLAG))) return forget()
      const stored: unknown = JSON.parse(
        (await secrets.get(SIGN_IN_KEY)) ?? 'null'
      )
      state.setState({ signIn: signInSchema.safeParse(stored).data ?? null })
    },
    async updateUser(user: User) {
      const { signIn } = state.getState()
      if (signIn?.user.id === user.id) await accept({ ...signIn, user })
    },
  }
}

export type SignInStore = ReturnType<typeof createSignInStore>

export const [SignInContext, useSignInStore] =
  requiredContext<SignInStore>('SignIn')
